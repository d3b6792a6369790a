import WearLink from './specs/NativeWearLink.js';

export const wearWatch = {
  sendSnapshot: (text) => WearLink.sendSnapshot(text),
  sendPosition: (text) => WearLink.sendPosition(text),

  subscribe(listener) {
    const subscription = WearLink.onReport(listener);
    WearLink.emitStoredReports();
    return () => subscription.remove();
  },
};
