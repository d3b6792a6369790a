import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '../context/AuthContext.js';

/** Returns `selector({ entries, notices })`, and re-renders only when that changes shallowly. */
export function useOutbox(selector) {
  return useStore(useSession().outbox.store, useShallow(selector));
}
