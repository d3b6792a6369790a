import { AerialMap } from './AerialMap.js';
import { appConfig } from './appConfig.js';
import { camera } from './camera.js';
import { clipboard } from './clipboard.js';
import { connectivity } from './connectivity.js';
import { DatePicker } from './DatePicker.js';
import { files } from './files.js';
import { location } from './location.js';
import { mediaSources } from './mediaSources.js';
import { pager } from './pager.js';
import { photoLibrary } from './photoLibrary.js';
import { secureStorage } from './secureStorage.js';
import { share } from './share.js';
import { socialSignIn } from './socialSignIn.js';
import { storage } from './storage.js';
import { systemSettings } from './systemSettings.js';
import { watch } from './watch.js';

export const nativeAdapters = {
  AerialMap,
  appConfig,
  camera,
  clipboard,
  connectivity,
  DatePicker,
  files,
  location,
  mediaSources,
  pager,
  photoLibrary,
  secureStorage,
  share,
  socialSignIn,
  storage,
  systemSettings,
  watch,
};
