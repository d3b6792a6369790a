import { camera } from './camera.js';
import { DatePicker } from './DatePicker.js';
import { files, mediaSources, secureStorage, storage } from './localData.js';
import { location } from './location.js';
import { pager } from './pager.js';
import { photoLibrary } from './photoLibrary.js';
import { socialSignIn } from './socialSignIn.js';
import { clipboard, connectivity, share, systemSettings } from './system.js';
import { watch } from './watch.js';

/** The browser has no Google imagery. The map never loads, so the drawn hole stays in view. */
function AerialMap() {
  return null;
}

export const previewAdapters = {
  AerialMap,
  appConfig: { apiUrl: window.location.origin },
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
