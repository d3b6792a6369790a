import {
  sendMessage,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';

/** Fails while the watch app is not running, which the protocol tolerates. */
function sendLiveMessage(text) {
  sendMessage({ text }, undefined, () => {});
}

/** Messages travel as JSON text, because WatchConnectivity cannot carry null. */
export const appleWatch = {
  sendSnapshot(text) {
    // The context reaches a watch that is out of range now, but the system may delay it.
    updateApplicationContext({ text });
    sendLiveMessage(text);
  },

  sendPosition: sendLiveMessage,

  subscribe(listener) {
    // The library replays earlier events when its first listener is added, so 'message' is first.
    const unsubscribers = [
      watchEvents.addListener('message', ({ text }) => listener(text)),
      watchEvents.addListener('user-info', (items) => items.forEach(({ text }) => listener(text))),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  },
};
