import { deviceStore } from '../deviceStore.js';

export const connectivity = {
  subscribe(listener) {
    listener(!deviceStore.getState().isAirplaneMode);
    return deviceStore.subscribe(
      (state, previous) =>
        state.isAirplaneMode !== previous.isAirplaneMode && listener(!state.isAirplaneMode),
    );
  },
};

export const clipboard = {
  readText: async () => deviceStore.getState().clipboardText,
  writeText: (clipboardText) => deviceStore.setState({ clipboardText }),
};

export const share = {
  shareText: async (message) => deviceStore.setState({ sharedItem: { message } }),
  shareFile: async (file) => deviceStore.setState({ sharedItem: file }),
};

export const systemSettings = {
  openAppSettings: async () => deviceStore.setState({ isSettingsOpen: true }),
};

// While Settings is open the app is in the background, which the web reports as a hidden document.
Object.defineProperty(document, 'visibilityState', {
  get: () => (deviceStore.getState().isSettingsOpen ? 'hidden' : 'visible'),
});
deviceStore.subscribe(
  (state, previous) =>
    state.isSettingsOpen !== previous.isSettingsOpen &&
    document.dispatchEvent(new Event('visibilitychange')),
);
