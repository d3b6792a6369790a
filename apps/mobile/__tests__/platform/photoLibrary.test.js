import { copyFile, downloadFile } from '@dr.pogodin/react-native-fs';
import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Image, Platform } from 'react-native';
import { checkMultiple, openPhotoPicker, request, requestMultiple } from 'react-native-permissions';
import { photoLibrary } from '../../src/platform/photoLibrary.js';
import AssetExporter from '../../src/platform/specs/NativeAssetExporter.js';

jest.mock('nanoid', () => ({ nanoid: () => 'id' }));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { getPhotos: jest.fn(), saveAsset: jest.fn() },
}));
jest.mock('../../src/platform/specs/NativeAssetExporter.js', () => ({
  exportPhoto: jest.fn(),
  exportVideo: jest.fn(),
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  copyFile: jest.fn(),
  downloadFile: jest.fn(() => ({ promise: Promise.resolve({ statusCode: 200 }) })),
  exists: async () => true,
  mkdir: jest.fn(),
  unlink: jest.fn(),
}));

const IMAGES = 'android.permission.READ_MEDIA_IMAGES';
const VIDEOS = 'android.permission.READ_MEDIA_VIDEO';
const SELECTION = 'android.permission.READ_MEDIA_VISUAL_USER_SELECTED';
const IOS_LIBRARY = 'ios.permission.PHOTO_LIBRARY';
const JPEG_PATH = '/cache/media/pipit-id.jpg';
const REMOTE_SOURCE = { uri: 'https://example.com/image', headers: { Authorization: 'Bearer a' } };

function setPlatform(name, version) {
  Platform.OS = name;
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  setPlatform('ios', '18.0');
  jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 400, height: 300 });
});

describe('permissions', () => {
  test.each([
    ['ios', '18.0', 'video', [IOS_LIBRARY]],
    ['android', 32, 'photo', ['android.permission.READ_EXTERNAL_STORAGE']],
    ['android', 33, 'video', [IMAGES, VIDEOS]],
    ['android', 34, 'photo', [IMAGES, VIDEOS, SELECTION]],
  ])('on %s %s, reading a %s requests %j', async (platform, version, mediaType, expected) => {
    setPlatform(platform, version);

    await photoLibrary.requestPermission(mediaType);

    expect(requestMultiple).toHaveBeenCalledWith(expected);
  });

  test.each([
    ['ios', { [IOS_LIBRARY]: 'granted' }, 'granted'],
    ['ios', { [IOS_LIBRARY]: 'limited' }, 'limited'],
    ['ios', { [IOS_LIBRARY]: 'blocked' }, 'denied'],
    ['android', { [IMAGES]: 'granted', [SELECTION]: 'granted' }, 'granted'],
    ['android', { [IMAGES]: 'denied', [SELECTION]: 'granted' }, 'limited'],
    ['android', { [IMAGES]: 'denied', [SELECTION]: 'denied' }, 'denied'],
  ])('on %s, %j means %s', async (platform, statuses, expected) => {
    setPlatform(platform, 34);
    checkMultiple.mockResolvedValueOnce(statuses);

    expect(await photoLibrary.checkPermission('photo')).toBe(expected);
  });

  test.each([
    ['ios', '18.0', ['ios.permission.PHOTO_LIBRARY_ADD_ONLY']],
    ['android', 28, ['android.permission.WRITE_EXTERNAL_STORAGE']],
    ['android', 29, []],
  ])('on %s %s, saving needs %j', async (platform, version, expected) => {
    setPlatform(platform, version);

    await photoLibrary.requestSavePermission();

    expect(request.mock.calls.flat()).toEqual(expected);
  });

  test.each([
    ['ios', openPhotoPicker],
    ['android', requestMultiple],
  ])("changes a limited selection in the system's dialog on %s", async (platform, openDialog) => {
    setPlatform(platform, 34);

    await photoLibrary.changeSelection('photo');

    expect(openDialog).toHaveBeenCalledTimes(1);
  });
});

describe('listAssets', () => {
  function listVideos({ cursor = null, hasNextPage = false } = {}) {
    CameraRoll.getPhotos.mockResolvedValueOnce({
      edges: [{ node: { id: 'a', image: { uri: 'ph://a', playableDuration: 4.2, fileSize: 9 } } }],
      page_info: { has_next_page: hasNextPage, end_cursor: 'ph://a' },
    });
    return photoLibrary.listAssets({ mediaType: 'video', cursor });
  }

  test("returns a video's duration in milliseconds and its size", async () => {
    const { items } = await listVideos();

    expect(items).toEqual([{ id: 'a', uri: 'ph://a', durationMs: 4200, sizeBytes: 9 }]);
  });

  test('continues after the cursor', async () => {
    await listVideos({ cursor: 'ph://z' });

    expect(CameraRoll.getPhotos.mock.calls[0][0].after).toBe('ph://z');
  });

  test.each([
    [true, 'ph://a'],
    [false, null],
  ])('with has_next_page %s, returns the cursor %s', async (hasNextPage, expected) => {
    expect((await listVideos({ hasNextPage })).nextCursor).toBe(expected);
  });
});

describe('files', () => {
  test('converts a ph:// photo to a JPEG of bounded size', async () => {
    await photoLibrary.loadPhoto({ id: 'a', uri: 'ph://a' });

    expect(AssetExporter.exportPhoto).toHaveBeenCalledWith('a', JPEG_PATH, 3200);
  });

  test('measures a content:// photo without copying it', async () => {
    setPlatform('android', 34);

    const photo = await photoLibrary.loadPhoto({ uri: 'content://a' });

    expect(photo).toEqual({ uri: 'content://a', width: 400, height: 300 });
  });

  test.each([
    ['ios', 'a', AssetExporter.exportVideo],
    ['android', 'content://a', copyFile],
  ])(
    'on %s, copies the video %s to the file that it returns',
    async (platform, source, copyVideo) => {
      setPlatform(platform, 34);

      const video = await photoLibrary.loadVideo({ id: 'a', uri: 'content://a' });

      expect(copyVideo).toHaveBeenCalledWith(source, new URL(video.uri).pathname);
    },
  );

  test.each([
    ['loadPhoto', AssetExporter.exportPhoto],
    ['loadVideo', AssetExporter.exportVideo],
  ])('%s rejects when the download from iCloud fails', async (methodName, exportAsset) => {
    exportAsset.mockRejectedValueOnce(new Error('Cannot export asset a'));

    await expect(photoLibrary[methodName]({ id: 'a' })).rejects.toThrow('Cannot export asset a');
  });

  test('exports a stored image to the cache directory', async () => {
    await photoLibrary.exportImage({ uri: 'file:///documents/a.jpg' });

    expect(copyFile).toHaveBeenCalledWith('file:///documents/a.jpg', JPEG_PATH);
  });

  test('exports a remote image with its headers', async () => {
    await photoLibrary.exportImage(REMOTE_SOURCE);

    expect(downloadFile.mock.calls[0][0].headers).toEqual(REMOTE_SOURCE.headers);
  });

  test('does not export an error response', async () => {
    downloadFile.mockReturnValueOnce({ promise: Promise.resolve({ statusCode: 410 }) });

    await expect(photoLibrary.exportImage(REMOTE_SOURCE)).rejects.toThrow('status 410');
  });
});

describe('saveImage', () => {
  function saveWithError(domain) {
    CameraRoll.saveAsset.mockRejectedValueOnce({ code: 'E_UNABLE_TO_SAVE', domain });
    return photoLibrary.saveImage('file:///a.jpg');
  }

  test('succeeds when add-only access keeps iOS from reading the asset back', async () => {
    await expect(saveWithError('RCTErrorDomain')).resolves.toBeUndefined();
  });

  test('rejects when the system could not save', async () => {
    await expect(saveWithError('PHPhotosErrorDomain')).rejects.toHaveProperty('code');
  });
});
