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

export const location = {
  /** Resolves to 'granted', 'approximate' or 'denied' without prompting. */
  checkPermission: () => resolvePermission(checkMultiple),

  requestPermission: () => resolvePermission(requestMultiple),

  /** Calls `onPosition({ lat, lng, accuracyM, timestampMs })` until the returned function is called. */
  watchPosition(onPosition, onError) {
    const watchId = Geolocation.watchPosition(
      ({ coords, timestamp }) =>
        onPosition({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
          timestampMs: timestamp,
        }),
      onError,
      WATCH_OPTIONS,
    );
    return () => Geolocation.clearWatch(watchId);
  },
};
