import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

/** Tracks `{ isOnline, isForeground }` in `store`, and passes both on to TanStack Query. */
export function watchDeviceState(connectivity) {
  const store = createStore(() => ({
    isOnline: true,
    isForeground: AppState.currentState !== 'background',
  }));

  const unsubscribeFromConnectivity = connectivity.subscribe((isOnline) => {
    store.setState({ isOnline });
    onlineManager.setOnline(isOnline);
  });
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    const isForeground = appState !== 'background';
    store.setState({ isForeground });
    focusManager.setFocused(isForeground);
  });

  return {
    store,

    /** Calls `listener` when the connection returns or the app comes to the foreground. */
    subscribeToResume(listener) {
      return store.subscribe((state, previous) => {
        if (
          (state.isOnline && !previous.isOnline) ||
          (state.isForeground && !previous.isForeground)
        ) {
          listener();
        }
      });
    },

    stop() {
      unsubscribeFromConnectivity();
      appStateSubscription.remove();
    },
  };
}
