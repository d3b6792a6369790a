import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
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

/** Calls `onPosition({ lat, lng, accuracyM, timestampMs })` until the returned function is called. */
function watchPosition(onPosition, onError) {
  let watchId;
  let restartTimer;

  function handleUpdate({ coords, timestamp }) {
    // iOS may pause updates for a phone that lies still. The library neither disables the pause nor
    // resumes after it, so a silent watch is started again.
    if (Platform.OS === 'ios') {
      clearTimeout(restartTimer);
      restartTimer = setTimeout(() => {
        Geolocation.clearWatch(watchId);
        watchId = Geolocation.watchPosition(handleUpdate, onError, WATCH_OPTIONS);
      }, RESTART_TIMEOUT_MS);
    }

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

  watchId = Geolocation.watchPosition(handleUpdate, onError, WATCH_OPTIONS);
  return () => {
    clearTimeout(restartTimer);
    Geolocation.clearWatch(watchId);
  };
}

export const location = {
  /** Resolves to 'granted', 'approximate' or 'denied' without prompting. */
  checkPermission: () => resolvePermission(checkMultiple),

  requestPermission: () => resolvePermission(requestMultiple),

  watchPosition,
};
