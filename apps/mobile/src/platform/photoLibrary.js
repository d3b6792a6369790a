import { copyFile } from '@dr.pogodin/react-native-fs';
import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { Platform } from 'react-native';
import {
  checkMultiple,
  openPhotoPicker,
  PERMISSIONS,
  request,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';
import { describePhoto, exportImage } from './mediaFiles.js';
import AssetExporter from './specs/NativeAssetExporter.js';
import { createTemporaryPath } from './temporaryFiles.js';

const PAGE_SIZE = 60;
const MAX_PHOTO_SIDE_PIXELS = 3200;
const API_LEVELS = { android10: 29, android13: 33, android14: 34 };
const LIST_OPTIONS = {
  photo: { assetType: 'Photos', include: [] },
  video: { assetType: 'Videos', include: ['fileSize', 'playableDuration'] },
};

/** Returns the permissions for all photos, all videos, and Android 14's `selection` of them. */
function getReadPermissions() {
  const { ANDROID, IOS } = PERMISSIONS;
  if (Platform.OS === 'ios') {
    return { photo: IOS.PHOTO_LIBRARY, video: IOS.PHOTO_LIBRARY };
  }
  if (Platform.Version < API_LEVELS.android13) {
    return { photo: ANDROID.READ_EXTERNAL_STORAGE, video: ANDROID.READ_EXTERNAL_STORAGE };
  }

  const permissions = { photo: ANDROID.READ_MEDIA_IMAGES, video: ANDROID.READ_MEDIA_VIDEO };
  return Platform.Version < API_LEVELS.android14
    ? permissions
    : { ...permissions, selection: ANDROID.READ_MEDIA_VISUAL_USER_SELECTED };
}

async function resolvePermission(getStatuses, mediaType) {
  const permissions = getReadPermissions();
  // On Android 14, "Allow all" for one type also grants `selection`. The other type would then look
  // limited, so both are requested together.
  const statuses = await getStatuses([...new Set(Object.values(permissions))]);
  const libraryStatus = statuses[permissions[mediaType]];
  const selectionStatus = statuses[permissions.selection];
  if (libraryStatus === RESULTS.GRANTED) {
    return 'granted';
  }
  return libraryStatus === RESULTS.LIMITED || selectionStatus === RESULTS.GRANTED
    ? 'limited'
    : 'denied';
}

/** `mediaType` is 'photo' or 'video'. */
export const photoLibrary = {
  /** Resolves to 'granted', 'limited' or 'denied' without prompting. */
  checkPermission: (mediaType) => resolvePermission(checkMultiple, mediaType),

  requestPermission: (mediaType) => resolvePermission(requestMultiple, mediaType),

  /** With 'limited' access, lets the user change which assets the app can read. */
  async changeSelection(mediaType) {
    await (Platform.OS === 'ios' ? openPhotoPicker() : photoLibrary.requestPermission(mediaType));
  },

  /**
   * Resolves to `{ items, nextCursor }`, newest first. An item is `{ id, uri, durationMs, sizeBytes }`,
   * and an `Image` shows its `uri` as a thumbnail. A photo's duration and size are null.
   */
  async listAssets({ mediaType, cursor }) {
    const { edges, page_info: pageInfo } = await CameraRoll.getPhotos({
      first: PAGE_SIZE,
      ...(cursor && { after: cursor }),
      ...LIST_OPTIONS[mediaType],
    });

    return {
      items: edges.map(({ node: { id, image } }) => ({
        id,
        uri: image.uri,
        durationMs: mediaType === 'video' ? Math.round(image.playableDuration * 1000) : null,
        sizeBytes: image.fileSize,
      })),
      nextCursor: pageInfo.has_next_page ? pageInfo.end_cursor : null,
    };
  },

  /**
   * Resolves to the photo `asset` as `{ uri, width, height }`. iOS downloads it from iCloud and
   * converts HEIC to a temporary JPEG. Android decodes its content:// URI directly.
   */
  async loadPhoto(asset) {
    if (Platform.OS !== 'ios') {
      return describePhoto(asset.uri);
    }

    const filePath = await createTemporaryPath('jpg');
    await AssetExporter.exportPhoto(asset.id, filePath, MAX_PHOTO_SIDE_PIXELS);
    return describePhoto(`file://${filePath}`);
  },

  /**
   * Copies the video `asset` to a temporary file, and resolves to `{ uri, mimeType }`. iOS downloads
   * it from iCloud, and a slow-motion clip keeps its real timing.
   */
  async loadVideo(asset) {
    if (Platform.OS === 'ios') {
      const filePath = await createTemporaryPath('mov');
      await AssetExporter.exportVideo(asset.id, filePath);
      return { uri: `file://${filePath}`, mimeType: 'video/quicktime' };
    }

    const filePath = await createTemporaryPath('mp4');
    await copyFile(asset.uri, filePath);
    return { uri: `file://${filePath}`, mimeType: 'video/mp4' };
  },

  exportImage,

  /** Asks for the least access that `saveImage` needs. Resolves to 'granted' or 'denied'. */
  async requestSavePermission() {
    if (Platform.OS === 'android' && Platform.Version >= API_LEVELS.android10) {
      return 'granted';
    }

    const status = await request(
      Platform.OS === 'ios'
        ? PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY
        : PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE,
    );
    return [RESULTS.GRANTED, RESULTS.LIMITED].includes(status) ? 'granted' : 'denied';
  },

  /** Adds the image file at `uri` to the library. */
  async saveImage(uri) {
    try {
      await CameraRoll.saveAsset(uri, { type: 'photo' });
    } catch (error) {
      // After a successful save, iOS reads the asset back, and rejects if access is add-only. That
      // rejection has React Native's default domain. A failed save has the system's own.
      const isSaved = error.code === 'E_UNABLE_TO_SAVE' && error.domain === 'RCTErrorDomain';
      if (!isSaved) {
        throw error;
      }
    }
  },
};
