import { EARTH_RADIUS_M, RADIANS_PER_DEGREE } from '@pipit/domain/geometry';
import PropTypes from 'prop-types';
import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE } from 'react-native-maps';
import { appConfig } from './appConfig.js';

/** At zoom 0, Google's map is this many points wide. */
const WORLD_WIDTH = 256;

function calculateZoom({ center, metersPerPoint }) {
  const parallelLengthM = 2 * Math.PI * EARTH_RADIUS_M * Math.cos(center.lat * RADIANS_PER_DEGREE);
  return Math.log2(parallelLengthM / (WORLD_WIDTH * metersPerPoint));
}

function convertCamera(camera) {
  return {
    center: { latitude: camera.center.lat, longitude: camera.center.lng },
    heading: camera.headingDeg,
    pitch: 0,
    zoom: calculateZoom(camera),
  };
}

/** Google's aerial image for `camera`. It takes no gestures, so the overlay always lines up. */
export function AerialMap({ camera, onLoaded }) {
  const mapRef = useRef(null);

  // iOS ignores a new `camera` prop until the map is idle after the last one. The command always applies.
  useEffect(() => {
    mapRef.current?.setCamera(convertCamera(camera));
  }, [camera]);

  // Google's SDK crashes without a key. `onLoaded` is then never called, so the drawn hole stays.
  if (!appConfig.hasMapsKey) {
    return null;
  }

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      mapType="satellite"
      camera={convertCamera(camera)}
      pitchEnabled={false}
      rotateEnabled={false}
      scrollEnabled={false}
      zoomEnabled={false}
      showsCompass={false}
      toolbarEnabled={false}
      onMapLoaded={onLoaded}
    />
  );
}

AerialMap.propTypes = {
  camera: PropTypes.shape({
    center: PropTypes.shape({ lat: PropTypes.number, lng: PropTypes.number }),
    headingDeg: PropTypes.number,
    metersPerPoint: PropTypes.number,
  }).isRequired,
  onLoaded: PropTypes.func.isRequired,
};
