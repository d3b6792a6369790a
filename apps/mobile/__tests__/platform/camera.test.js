import { moveFile } from '@dr.pogodin/react-native-fs';
import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Image, Platform } from 'react-native';
import { request } from 'react-native-permissions';
import { getDefaultCameraDevice, usePhotoOutput, useVideoOutput } from 'react-native-vision-camera';
import { camera } from '../../src/platform/camera.js';

jest.mock('nanoid', () => ({ nanoid: () => 'id' }));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  moveFile: jest.fn(),
}));
jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {},
  getDefaultCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
  useVideoOutput: jest.fn(),
}));

async function renderCamera(CameraView) {
  const ref = createRef();
  await render(<CameraView ref={ref} position="front" testID="camera" />);
  return ref.current;
}

async function startRecording() {
  const recorder = {
    isRecording: true,
    startRecording: jest.fn(),
    stopRecording: jest.fn(),
    cancelRecording: jest.fn(),
  };
  const createRecorder = jest.fn(async () => recorder);
  useVideoOutput.mockReturnValue({ createRecorder });
  const view = await renderCamera(camera.VideoCamera);
  const recording = await view.startRecording({ maxDurationMs: 5000 });
  const [finishRecording, failRecording] = recorder.startRecording.mock.calls[0];
  return { createRecorder, recorder, recording, finishRecording, failRecording };
}

afterEach(() => jest.restoreAllMocks());

describe('camera', () => {
  test.each([
    ['ios', 'ios.permission.CAMERA'],
    ['android', 'android.permission.CAMERA'],
  ])('requests only the camera permission on %s', async (platform, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await camera.requestPermission();

    expect(request.mock.calls).toEqual([[expected]]);
  });

  test.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['blocked', 'denied'],
    ['unavailable', 'denied'],
  ])('reports the status %s as %s', async (status, expected) => {
    request.mockResolvedValueOnce(status);

    expect(await camera.requestPermission()).toBe(expected);
  });

  test('lists only the positions that have a device', async () => {
    getDefaultCameraDevice.mockImplementation(async (position) => ({ front: {} })[position]);

    expect(await camera.listPositions()).toEqual(['front']);
  });
});

describe('PhotoCamera', () => {
  beforeEach(() => {
    usePhotoOutput.mockReturnValue({ capturePhotoToFile: async () => ({ filePath: '/a.jpg' }) });
    jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 1944, height: 2592 });
  });

  test('captures JPEG and not HEIC', async () => {
    await renderCamera(camera.PhotoCamera);

    expect(usePhotoOutput.mock.calls[0][0].containerFormat).toBe('jpeg');
  });

  test('resolves to the file URI and size of the photo', async () => {
    const view = await renderCamera(camera.PhotoCamera);

    expect(await view.takePhoto()).toEqual({
      uri: 'file:///cache/media/pipit-id.jpg',
      width: 1944,
      height: 2592,
    });
  });

  test("moves the photo to the app's temporary directory", async () => {
    await (await renderCamera(camera.PhotoCamera)).takePhoto();

    expect(moveFile).toHaveBeenCalledWith('/a.jpg', '/cache/media/pipit-id.jpg');
  });
});

describe('VideoCamera', () => {
  test('asks the camera at its position for 120 fps', async () => {
    await renderCamera(camera.VideoCamera);

    expect(screen.getByTestId('camera').props).toMatchObject({
      device: 'front',
      constraints: [{ fps: 120 }],
    });
  });

  test('does not use the microphone', async () => {
    await renderCamera(camera.VideoCamera);

    expect(useVideoOutput.mock.calls[0][0].enableAudio).toBe(false);
  });

  test('passes the maximum duration in seconds', async () => {
    const { createRecorder } = await startRecording();

    expect(createRecorder.mock.calls[0][0].maxDuration).toBe(5);
  });

  test('resolves to the file URI of a finished recording', async () => {
    const { recording, finishRecording } = await startRecording();

    finishRecording('/clip.mp4', 'max-duration-reached');

    expect(await recording.result).toEqual({ uri: 'file:///clip.mp4', mimeType: 'video/mp4' });
  });

  test('rejects when the recorder fails', async () => {
    const { recording, failRecording } = await startRecording();

    failRecording(new Error('Disk full'));

    await expect(recording.result).rejects.toThrow('Disk full');
  });

  test('resolves to null after a cancellation', async () => {
    const { recording } = await startRecording();

    await recording.cancel();

    expect(await recording.result).toBeNull();
  });

  describe.each([
    ['stop', 'stopRecording'],
    ['cancel', 'cancelRecording'],
  ])('%s', (method, recorderMethod) => {
    test('ends a running recorder', async () => {
      const { recording, recorder } = await startRecording();

      await recording[method]();

      expect(recorder[recorderMethod]).toHaveBeenCalledTimes(1);
    });

    test('does not end a recorder that has finished', async () => {
      const { recording, recorder } = await startRecording();
      recorder.isRecording = false;

      await recording[method]();

      expect(recorder[recorderMethod]).not.toHaveBeenCalled();
    });
  });
});
