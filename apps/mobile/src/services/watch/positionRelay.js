import { buildPositionMessage } from '@pipit/domain/watch';

/** A watch on screen repeats its request every 20 s. */
const REQUEST_TIMEOUT_MS = 45_000;

/** Runs the phone's GPS for a watch that cannot use its own, for as long as that watch asks. */
export function createPositionRelay({ locationTracker, platformAdapters }) {
  let stopRelaying = null;
  let expiryTimer;

  function startRelaying() {
    const unsubscribe = locationTracker.store.subscribe(({ position }, previous) => {
      if (position && position !== previous.position) {
        platformAdapters.watch.sendPosition(JSON.stringify(buildPositionMessage(position)));
      }
    });
    const stopTracking = locationTracker.startTracking({ canPrompt: false });

    return () => {
      unsubscribe();
      stopTracking();
    };
  }

  function setIsRequested(isRequested) {
    clearTimeout(expiryTimer);
    if (isRequested) {
      stopRelaying ??= startRelaying();
      expiryTimer = setTimeout(() => setIsRequested(false), REQUEST_TIMEOUT_MS);
    } else {
      stopRelaying?.();
      stopRelaying = null;
    }
  }

  return { setIsRequested };
}
