import PropTypes from 'prop-types';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { Image } from 'react-native';
import { useStore } from 'zustand';
import { deviceStore } from '../deviceStore.js';
import { getFirstFrameUri, getSamplePhoto, loadSampleClip } from './sampleMedia.js';

async function getPermission() {
  return deviceStore.getState().cameraPermission;
}

async function startRecording({ maxDurationMs }) {
  const clip = loadSampleClip(deviceStore.getState().swingScene);
  const { promise: result, resolve } = Promise.withResolvers();
  setTimeout(() => resolve(clip), maxDurationMs);
  return { result, stop: async () => resolve(clip), cancel: async () => resolve(null) };
}

function Scene({ uri, isActive, onStarted, onStopped, onError, style }) {
  const isFailing = useStore(deviceStore, (state) => state.cameraState === 'failing');

  const reportSession = useEffectEvent(() => {
    if (isFailing) {
      onError(new Error('The simulated camera failed'));
    } else if (isActive) {
      onStarted();
    } else {
      onStopped();
    }
  });
  useEffect(() => reportSession(), [isActive, isFailing]);

  return <Image source={{ uri }} style={style} />;
}

Scene.propTypes = {
  uri: PropTypes.string.isRequired,
  isActive: PropTypes.bool.isRequired,
  onStarted: PropTypes.func.isRequired,
  onStopped: PropTypes.func.isRequired,
  onError: PropTypes.func.isRequired,
  style: PropTypes.shape({}),
};

function PhotoCamera({ ref, ...props }) {
  const photo = getSamplePhoto(useStore(deviceStore, (state) => state.photoScene));
  useImperativeHandle(ref, () => ({ takePhoto: async () => photo }));
  return <Scene uri={photo.uri} {...props} />;
}

PhotoCamera.propTypes = { ref: PropTypes.shape({}).isRequired };

function VideoCamera({ ref, ...props }) {
  const swingScene = useStore(deviceStore, (state) => state.swingScene);
  useImperativeHandle(ref, () => ({ startRecording }));
  return <Scene uri={getFirstFrameUri(swingScene)} {...props} />;
}

VideoCamera.propTypes = { ref: PropTypes.shape({}).isRequired };

/** Photographs the device's `photoScene` and films its `swingScene`. */
export const camera = {
  checkPermission: getPermission,
  requestPermission: getPermission,
  listPositions: async () =>
    deviceStore.getState().cameraState === 'missing' ? [] : ['back', 'front'],
  PhotoCamera,
  VideoCamera,
};
