import { notifyManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { NativeModules } from 'react-native';

// The first render in a file compiles the app, which is slow on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

// The default zero timeout would deliver query updates after `act` has returned.
notifyManager.setScheduler((callback) => Promise.resolve().then(callback));

// The preset ends native animations on a timer, and the tab view then sets state outside `act`.
NativeModules.NativeAnimatedModule.startAnimatingNode.mockImplementation(() => {});

// Libraries that screens use directly. Device libraries come in through `platformAdapters` instead.
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('@react-native-vector-icons/ionicons/static', () => ({ Ionicons: 'Ionicons' }));
jest.mock('react-native-video', () => 'Video');
jest.mock('react-native-view-shot', () => ({
  captureRef: jest.fn(async () => 'file:///capture.jpg'),
  releaseCapture: jest.fn(),
}));
jest.mock('@sayem314/react-native-keep-awake', () => 'KeepAwake');
