import { deviceStore } from '../deviceStore.js';

const UPDATE_INTERVAL_MS = 1000;

async function getPermission() {
  return deviceStore.getState().locationPermission;
}

export const location = {
  checkPermission: getPermission,
  requestPermission: getPermission,

  watchPosition(onPosition) {
    function reportPosition() {
      const { position, accuracyM } = deviceStore.getState();
      if (position) {
        onPosition({ lat: position.lat, lng: position.lng, accuracyM, timestampMs: Date.now() });
      }
    }

    const timer = setInterval(reportPosition, UPDATE_INTERVAL_MS);
    const unsubscribe = deviceStore.subscribe(reportPosition);
    queueMicrotask(reportPosition);

    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  },
};
