import { createContext, use } from 'react';

export const PlatformContext = createContext(null);

/** Returns the `platformAdapters` that the entry point passed to `App`. */
export function usePlatform() {
  return use(PlatformContext);
}
