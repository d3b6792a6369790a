import { moveFile } from '@dr.pogodin/react-native-fs';
import PropTypes from 'prop-types';
import { useImperativeHandle } from 'react';
import { Platform } from 'react-native';
import { check, PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import {
  Camera,
  CommonResolutions,
  getDefaultCameraDevice,
  usePhotoOutput,
  useVideoOutput,
} from 'react-native-vision-camera';
import { describePhoto } from './mediaFiles.js';
import { createTemporaryPath } from './temporaryFiles.js';

const POSITIONS = ['back', 'front'];
const PHOTO_OPTIONS = { containerFormat: 'jpeg', targetResolution: CommonResolutions.QHD_4_3 };
const VIDEO_OPTIONS = {
  enableAudio: false,
  fileType: 'mp4',
  targetResolution: CommonResolutions.FHD_16_9,
};
// A constraint is a preference: the session selects the nearest rate that the device supports.
const VIDEO_CONSTRAINTS = [{ fps: 120 }];

const cameraViewPropTypes = {
  ref: PropTypes.shape({}).isRequired,
  position: PropTypes.oneOf(POSITIONS).isRequired,
};

async function resolvePermission(getStatus) {
  const { CAMERA } = Platform.OS === 'ios' ? PERMISSIONS.IOS : PERMISSIONS.ANDROID;
  return (await getStatus(CAMERA)) === RESULTS.GRANTED ? 'granted' : 'denied';
}

async function startRecording(videoOutput, { maxDurationMs }) {
  const recorder = await videoOutput.createRecorder({
    filePath: await createTemporaryPath('mp4'),
    maxDuration: maxDurationMs / 1000,
  });
  let resolveResult;
  let rejectResult;
  const result = new Promise((resolve, reject) => {
    resolveResult = resolve;
    rejectResult = reject;
  });
  await recorder.startRecording(
    (filePath) => resolveResult({ uri: `file://${filePath}`, mimeType: 'video/mp4' }),
    rejectResult,
  );

  // The recorder throws when it is ended twice, and calls neither callback after a cancellation.
  return {
    result,
    async stop() {
      if (recorder.isRecording) {
        await recorder.stopRecording();
      }
    },
    async cancel() {
      resolveResult(null);
      if (recorder.isRecording) {
        await recorder.cancelRecording();
      }
    },
  };
}

function PhotoCamera({ ref, position, ...props }) {
  const photoOutput = usePhotoOutput(PHOTO_OPTIONS);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photoFile = await photoOutput.capturePhotoToFile({}, {});
      const filePath = await createTemporaryPath('jpg');
      await moveFile(photoFile.filePath, filePath);
      return describePhoto(`file://${filePath}`);
    },
  }));

  return (
    <Camera
      device={position}
      outputs={[photoOutput]}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      {...props}
    />
  );
}

PhotoCamera.propTypes = cameraViewPropTypes;

function VideoCamera({ ref, position, ...props }) {
  const videoOutput = useVideoOutput(VIDEO_OPTIONS);

  useImperativeHandle(ref, () => ({
    startRecording: (options) => startRecording(videoOutput, options),
  }));

  return (
    <Camera device={position} outputs={[videoOutput]} constraints={VIDEO_CONSTRAINTS} {...props} />
  );
}

VideoCamera.propTypes = cameraViewPropTypes;

/** Both views take `ref`, `position`, `isActive`, `style`, `onStarted`, `onStopped` and `onError`. */
export const camera = {
  /** Resolves to 'granted' or 'denied' without prompting. */
  checkPermission: () => resolvePermission(check),

  requestPermission: () => resolvePermission(request),

  /** Resolves to those of 'back' and 'front' at which the phone has a camera. */
  async listPositions() {
    const devices = await Promise.all(
      POSITIONS.map((position) => getDefaultCameraDevice(position)),
    );
    return POSITIONS.filter((position, index) => devices[index]);
  },

  /** Its `ref` has `takePhoto()`, which resolves to a temporary JPEG, `{ uri, width, height }`. */
  PhotoCamera,

  /**
   * Records without sound, at 120 fps where available. Its `ref` has
   * `startRecording({ maxDurationMs })`, which resolves to `{ result, stop, cancel }` once recording
   * has begun. `result` resolves to a temporary file, `{ uri, mimeType }`, at `maxDurationMs` or
   * after `stop()`, and to null after `cancel()`.
   */
  VideoCamera,
};
