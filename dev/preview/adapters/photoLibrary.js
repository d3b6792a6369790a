import { PHOTO_SCENES, SWING_SCENES } from '../../media/scenes.js';
import { deviceStore } from '../deviceStore.js';
import { getFirstFrameUri, getSamplePhoto, loadSampleClip } from './sampleMedia.js';

const SELECTION_STEP = 2;

// A clip is rendered only once it is chosen, so the listed duration and size are nominal.
function describeClip(sceneName) {
  const uri = getFirstFrameUri(sceneName);
  return { id: sceneName, sceneName, uri, durationMs: 4000, sizeBytes: 400_000 };
}

const ASSETS = {
  photo: Object.keys(PHOTO_SCENES).map((sceneName) => ({
    id: sceneName,
    uri: getSamplePhoto(sceneName).uri,
    durationMs: null,
    sizeBytes: null,
  })),
  video: [
    ...Object.keys(SWING_SCENES).map(describeClip),
    { ...describeClip('good-face-on'), id: 'too-long', durationMs: 95_000 },
    { ...describeClip('sway'), id: 'too-large', durationMs: 48_000, sizeBytes: 320_000_000 },
  ],
};

let selectedAssetCount = SELECTION_STEP;

async function getPermission() {
  return deviceStore.getState().photoLibraryPermission;
}

/** Holds every sample photo and clip, unless the device's `photoLibraryState` says otherwise. */
export const photoLibrary = {
  checkPermission: getPermission,
  requestPermission: getPermission,

  async changeSelection() {
    selectedAssetCount += SELECTION_STEP;
  },

  async listAssets({ mediaType }) {
    const { photoLibraryState, photoLibraryPermission } = deviceStore.getState();
    if (photoLibraryState === 'failing') {
      throw new Error('The simulated photo library failed');
    }
    if (photoLibraryState === 'loading') {
      return new Promise(() => {});
    }

    const assets = photoLibraryState === 'empty' ? [] : ASSETS[mediaType];
    return {
      items: photoLibraryPermission === 'limited' ? assets.slice(0, selectedAssetCount) : assets,
      nextCursor: null,
    };
  },

  loadPhoto: async (asset) => getSamplePhoto(asset.id),
  loadVideo: (asset) => loadSampleClip(asset.sceneName),
  exportImage: async (source) => source.uri,

  requestSavePermission: async () => ((await getPermission()) === 'denied' ? 'denied' : 'granted'),

  async saveImage() {
    const { isStorageFull, savedImageCount } = deviceStore.getState();
    if (isStorageFull) {
      throw new Error('The simulated photo library is full');
    }
    deviceStore.setState({ savedImageCount: savedImageCount + 1 });
  },
};
