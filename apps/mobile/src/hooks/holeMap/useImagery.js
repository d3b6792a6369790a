import { useState } from 'react';
import { usePlatform } from '../../context/PlatformContext.js';
import { useIsOnline } from '../useIsOnline.js';
import { useStoredValue } from '../useStoredValue.js';

/**
 * Decides whether one hole shows aerial imagery. The map also reports "loaded" when its tiles have
 * failed, so offline the image shows only after the player asks for it, in case it is cached.
 */
export function useImagery() {
  const { hasMapsKey } = usePlatform().appConfig;
  const isOnline = useIsOnline();
  const [isRequested, setIsRequested] = useStoredValue('prefersImagery', true);
  const [loadResult, setLoadResult] = useState(null);
  const [hasToggled, setHasToggled] = useState(false);
  const isShown = isRequested && loadResult !== null && (loadResult.wasOnline || hasToggled);

  return {
    isAvailable: Boolean(hasMapsKey),
    isRequested,
    isShown,
    isPending: hasToggled && isRequested && !isShown,
    handleLoaded: () =>
      setLoadResult((previous) => (previous?.wasOnline ? previous : { wasOnline: isOnline })),

    toggleImagery() {
      setIsRequested(!isShown);
      setHasToggled(true);
      if (isShown) {
        setLoadResult(null);
      }
    },
  };
}
