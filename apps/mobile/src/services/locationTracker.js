import { isWeakPosition, MAX_POSITION_AGE_MS } from '@pipit/domain/caddie';
import { createStore } from 'zustand/vanilla';

/**
 * Shares one GPS subscription, which runs only while the app is in the foreground and a caller of
 * `startTracking` needs it. `store` holds:
 * - `permission`: 'unknown', 'granted', 'approximate' or 'denied'.
 * - `position`: `{ lat, lng, accuracyM, timestampMs }`, or null before the first fix.
 * - `isWeak`: whether `position` is inaccurate or old.
 * - `isUnavailable`: whether the system reported that it cannot provide a position.
 */
export function createLocationTracker(location, deviceState) {
  const store = createStore(() => ({
    permission: 'unknown',
    position: null,
    isWeak: false,
    isUnavailable: false,
  }));
  let consumerCount = 0;
  let hasPrompted = false;
  let stopWatching = null;
  let ageTimer;

  function publishPosition(position) {
    clearTimeout(ageTimer);
    store.setState({
      position,
      isWeak: isWeakPosition(position, Date.now()),
      isUnavailable: false,
    });
    ageTimer = setTimeout(
      () => store.setState({ isWeak: true }),
      position.timestampMs + MAX_POSITION_AGE_MS - Date.now(),
    );
  }

  function updateSubscription() {
    const { permission, position } = store.getState();
    const isNeeded =
      consumerCount > 0 &&
      deviceState.store.getState().isForeground &&
      ['granted', 'approximate'].includes(permission);

    if (isNeeded && !stopWatching) {
      if (position) {
        publishPosition(position);
      }
      stopWatching = location.watchPosition(publishPosition, () =>
        store.setState({ isUnavailable: true }),
      );
    } else if (!isNeeded && stopWatching) {
      stopWatching();
      stopWatching = null;
      clearTimeout(ageTimer);
    }
  }

  async function refreshPermission(shouldPrompt) {
    const permission = await (shouldPrompt
      ? location.requestPermission()
      : location.checkPermission());
    store.setState(permission === 'denied' ? { permission, position: null } : { permission });
    updateSubscription();
  }

  // The user may have changed the permission in Settings while the app was in the background.
  deviceState.store.subscribe((state, previous) => {
    updateSubscription();
    if (consumerCount > 0 && state.isForeground && !previous.isForeground) {
      refreshPermission(false);
    }
  });

  /** Starts updates and returns the function that ends them. The system prompt shows once a launch. */
  function startTracking({ canPrompt = true } = {}) {
    consumerCount += 1;
    refreshPermission(canPrompt && !hasPrompted);
    hasPrompted ||= canPrompt;
    updateSubscription();

    return () => {
      consumerCount -= 1;
      updateSubscription();
    };
  }

  return { store, startTracking };
}
