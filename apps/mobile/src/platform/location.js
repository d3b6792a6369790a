import Geolocation from '@react-native-community/geolocation';
import { AppState, Platform } from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

// Without a distance filter, a player who stands still keeps getting fresh positions.
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 1000,
  fastestInterval: 1000,
  maximumAge: 0,
};

/** Shorter than the age at which a position counts as weak. */
const RESTART_TIMEOUT_MS = 10_000;

Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  locationProvider: 'playServices',
});

async function resolvePermission(getStatuses) {
  if (Platform.OS === 'ios') {
    const { LOCATION_WHEN_IN_USE } = PERMISSIONS.IOS;
    const statuses = await getStatuses([LOCATION_WHEN_IN_USE]);
    if (statuses[LOCATION_WHEN_IN_USE] !== RESULTS.GRANTED) {
      return 'denied';
    }
    return (await checkLocationAccuracy()) === 'full' ? 'granted' : 'approximate';
  }

  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PERMISSIONS.ANDROID;
  const statuses = await getStatuses([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
  if (statuses[ACCESS_FINE_LOCATION] === RESULTS.GRANTED) {
    return 'granted';
  }
  return statuses[ACCESS_COARSE_LOCATION] === RESULTS.GRANTED ? 'approximate' : 'denied';
}

function startUpdates(onPosition, onError) {
  function handleUpdate({ coords, timestamp }) {
    // Core Location marks invalid coordinates with a negative accuracy.
    if (coords.accuracy >= 0) {
      onPosition({
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy,
        timestampMs: Math.round(timestamp),
      });
    }
  }

  const watchId = Geolocation.watchPosition(handleUpdate, onError, WATCH_OPTIONS);
  return () => Geolocation.clearWatch(watchId);
}

/** iOS may pause updates for a phone that lies still, and the library does not resume them. */
function watchIosPosition(onPosition, onError) {
  let restartTimer;
  let stopUpdates;

  function handlePosition(position) {
    clearTimeout(restartTimer);
    restartTimer = setTimeout(() => {
      stopUpdates();
      stopUpdates = startUpdates(handlePosition, onError);
    }, RESTART_TIMEOUT_MS);
    onPosition(position);
  }

  stopUpdates = startUpdates(handlePosition, onError);
  return () => {
    clearTimeout(restartTimer);
    stopUpdates();
  };
}

/**
 * The library requests no updates if location is switched off when it starts. Switching it on in
 * Quick Settings keeps the app in the foreground, so a failed watch restarts on window focus.
 */
function watchAndroidPosition(onPosition, onError) {
  let hasFailed = false;

  function handleError(error) {
    hasFailed = true;
    onError(error);
  }

  let stopUpdates = startUpdates(onPosition, handleError);
  const subscription = AppState.addEventListener('focus', () => {
    if (hasFailed) {
      hasFailed = false;
      stopUpdates();
      stopUpdates = startUpdates(onPosition, handleError);
    }
  });
  return () => {
    subscription.remove();
    stopUpdates();
  };
}

export const location = {
  /** Resolves to 'granted', 'approximate' or 'denied' without prompting. */
  checkPermission: () => resolvePermission(checkMultiple),

  requestPermission: () => resolvePermission(requestMultiple),

  /** Calls `onPosition({ lat, lng, accuracyM, timestampMs })` until the returned function is called. */
  watchPosition: (onPosition, onError) =>
    Platform.OS === 'ios'
      ? watchIosPosition(onPosition, onError)
      : watchAndroidPosition(onPosition, onError),
};
