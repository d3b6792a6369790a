import Geolocation from '@react-native-community/geolocation';
import { AppState, Platform } from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';
import { location } from '../../src/platform/location.js';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));

const [[CONFIGURATION]] = Geolocation.setRNConfiguration.mock.calls;
const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PERMISSIONS.ANDROID;

function emitUpdate(accuracy = 4) {
  const [handleUpdate] = Geolocation.watchPosition.mock.lastCall;
  handleUpdate({ coords: { latitude: 52, longitude: -1, accuracy }, timestamp: 1500.4 });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'ios');
});

afterEach(() => jest.clearAllTimers());

describe('permission', () => {
  test('is never requested by the geolocation library', () => {
    expect(CONFIGURATION).toMatchObject({
      skipPermissionRequests: true,
      enableBackgroundLocationUpdates: false,
    });
  });

  test.each([
    ['granted', 'full', 'granted'],
    ['granted', 'reduced', 'approximate'],
    ['denied', 'full', 'denied'],
    ['blocked', 'full', 'denied'],
    ['unavailable', 'full', 'denied'],
  ])('on iOS, status %s with %s accuracy is %s', async (status, accuracy, expected) => {
    checkMultiple.mockResolvedValue({ [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]: status });
    checkLocationAccuracy.mockResolvedValue(accuracy);

    expect(await location.checkPermission()).toBe(expected);
  });

  test.each([
    ['granted', 'granted', 'granted'],
    ['blocked', 'granted', 'approximate'],
    ['denied', 'denied', 'denied'],
    ['blocked', 'blocked', 'denied'],
  ])('on Android, fine %s with coarse %s is %s', async (fineStatus, coarseStatus, expected) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    requestMultiple.mockResolvedValue({
      [ACCESS_FINE_LOCATION]: fineStatus,
      [ACCESS_COARSE_LOCATION]: coarseStatus,
    });

    expect(await location.requestPermission()).toBe(expected);
    expect(requestMultiple).toHaveBeenCalledWith([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
  });
});

describe('watchPosition', () => {
  test('asks for fresh, accurate updates every second, also without movement', () => {
    location.watchPosition(jest.fn(), jest.fn());

    expect(Geolocation.watchPosition.mock.lastCall[2]).toEqual({
      enableHighAccuracy: true,
      distanceFilter: 0,
      interval: 1000,
      fastestInterval: 1000,
      maximumAge: 0,
    });
  });

  test('reports a position with a whole timestamp', () => {
    const onPosition = jest.fn();
    location.watchPosition(onPosition, jest.fn());

    emitUpdate();

    expect(onPosition).toHaveBeenCalledWith({ lat: 52, lng: -1, accuracyM: 4, timestampMs: 1500 });
  });

  test('drops an update with a negative accuracy', () => {
    const onPosition = jest.fn();
    location.watchPosition(onPosition, jest.fn());

    emitUpdate(-1);

    expect(onPosition).not.toHaveBeenCalled();
  });

  test('starts again when iOS has been silent for 10 s', () => {
    location.watchPosition(jest.fn(), jest.fn());
    emitUpdate();

    jest.advanceTimersByTime(10_000);

    expect(Geolocation.clearWatch).toHaveBeenCalledTimes(1);
    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
  });

  test('stays off after it is stopped', () => {
    const stopWatching = location.watchPosition(jest.fn(), jest.fn());
    emitUpdate();

    stopWatching();
    jest.advanceTimersByTime(60_000);

    expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  });
});

describe('watchPosition on Android', () => {
  function emitWindowFocus() {
    const [, handleFocus] = AppState.addEventListener.mock.calls.find(([type]) => type === 'focus');
    handleFocus();
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('starts a failed watch again when Quick Settings closes', () => {
    location.watchPosition(jest.fn(), jest.fn());
    const [, handleError] = Geolocation.watchPosition.mock.lastCall;
    handleError({ code: 2, message: 'Location not available' });

    emitWindowFocus();

    expect(Geolocation.clearWatch).toHaveBeenCalledTimes(1);
    expect(Geolocation.watchPosition).toHaveBeenCalledTimes(2);
  });

  test('does not interrupt a working watch', () => {
    location.watchPosition(jest.fn(), jest.fn());

    emitWindowFocus();

    expect(Geolocation.clearWatch).not.toHaveBeenCalled();
  });

  test('removes its focus listener when it is stopped', () => {
    const stopWatching = location.watchPosition(jest.fn(), jest.fn());

    stopWatching();

    expect(AppState.addEventListener.mock.results[0].value.remove).toHaveBeenCalledTimes(1);
  });
});
