import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '../context/AuthContext.js';

/** Runs location updates while the screen is focused. It does not re-render on an update. */
export function useLocationTracking({ isEnabled = true, canPrompt = true } = {}) {
  const { locationTracker } = useSession();
  useFocusEffect(
    useCallback(
      () => (isEnabled ? locationTracker.startTracking({ canPrompt }) : undefined),
      [locationTracker, isEnabled, canPrompt],
    ),
  );
}

/** Returns `selector({ permission, position, isWeak, isUnavailable })` of the location tracker. */
export function useLocation(selector) {
  return useStore(useSession().locationTracker.store, useShallow(selector));
}
