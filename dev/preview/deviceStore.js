import { createStore } from 'zustand/vanilla';

const STORAGE_KEY = 'device';

/** The state of the simulated phone. It survives a reload, which stands for restarting the app. */
export const deviceStore = createStore(() => ({
  position: null,
  accuracyM: 4,
  movesToEachTee: true,
  locationPermission: 'granted',
  cameraPermission: 'granted',
  photoLibraryPermission: 'granted',
  cameraState: 'working',
  photoScene: 'bright-portrait',
  swingScene: 'good-face-on',
  photoLibraryState: 'filled',
  savedImageCount: 0,
  isAirplaneMode: false,
  isStorageFull: false,
  textSizePercent: 100,
  clipboardText: '',
  ...JSON.parse(localStorage.getItem(STORAGE_KEY)),
  sharedItem: null,
  isSettingsOpen: false,
}));

function applyDeviceState({ sharedItem, ...state }) {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
  document.cookie = `isAirplaneMode=${state.isAirplaneMode}; path=/`;
  document.documentElement.style.textSizeAdjust = `${state.textSizePercent}%`;
}

applyDeviceState(deviceStore.getState());
deviceStore.subscribe(applyDeviceState);
