import PropTypes from 'prop-types';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

export const CAMERA_PHOTO = { uri: 'file:///camera.jpg', width: 1944, height: 2592 };

/**
 * Returns a camera adapter with a settable `permission` and `positions`. Its `recording` is the
 * latest one, which runs until `stop()`, `cancel()` or `fail(error)`.
 */
export function createFakeCamera() {
  const camera = {
    permission: 'granted',
    positions: ['back', 'front'],
    recording: null,
    checkPermission: async () => camera.permission,
    requestPermission: async () => camera.permission,
    listPositions: async () => camera.positions,
    takePhoto: jest.fn(async () => CAMERA_PHOTO),
    startRecording: jest.fn(async () => {
      const recording = {};
      recording.result = new Promise((resolve, reject) => {
        recording.stop = async () => resolve({ uri: 'file:///clip.mp4', mimeType: 'video/mp4' });
        recording.cancel = async () => resolve(null);
        recording.fail = reject;
      });
      camera.recording = recording;
      return recording;
    }),
  };

  function CameraView({ ref, onStarted, ...props }) {
    const reportStart = useEffectEvent(onStarted);
    useImperativeHandle(ref, () => camera);
    useEffect(() => reportStart(), []);
    return <View testID="camera" {...props} />;
  }
  CameraView.propTypes = { ref: PropTypes.shape({}), onStarted: PropTypes.func };

  return Object.assign(camera, { PhotoCamera: CameraView, VideoCamera: CameraView });
}

/** Returns a photo library adapter with a settable `permission`, and `assets` by media type. */
export function createFakePhotoLibrary() {
  const photoLibrary = {
    permission: 'granted',
    assets: {
      photo: [{ id: 'photo1', uri: 'ph://photo1', durationMs: null, sizeBytes: null }],
      video: [{ id: 'video1', uri: 'ph://video1', durationMs: 4000, sizeBytes: 9_000_000 }],
    },
    checkPermission: async () => photoLibrary.permission,
    requestPermission: jest.fn(async () => photoLibrary.permission),
    requestSavePermission: async () =>
      photoLibrary.permission === 'denied' ? 'denied' : 'granted',
    changeSelection: jest.fn(async () => {}),
    listAssets: jest.fn(async ({ mediaType }) => ({
      items: photoLibrary.assets[mediaType],
      nextCursor: null,
    })),
    loadPhoto: jest.fn(async ({ id }) => ({ uri: `file:///${id}.jpg`, width: 3200, height: 2400 })),
    loadVideo: jest.fn(async ({ id }) => ({ uri: `file:///${id}.mp4`, mimeType: 'video/mp4' })),
    exportImage: jest.fn(async (source) => source.uri),

    saveImage: jest.fn(async () => {}),
  };
  return photoLibrary;
}
