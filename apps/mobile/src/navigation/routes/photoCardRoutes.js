import { PhotoCardCameraScreen } from '../../screens/photoCards/PhotoCardCameraScreen.js';
import { PhotoCardLibraryScreen } from '../../screens/photoCards/PhotoCardLibraryScreen.js';
import { PhotoCardScreen } from '../../screens/photoCards/PhotoCardScreen.js';
import { StoredPhotoCardScreen } from '../../screens/photoCards/StoredPhotoCardScreen.js';

export const PHOTO_CARD_ROUTES = {
  // The back swipe is off, because it would compete with dragging the photo.
  PhotoCard: { component: PhotoCardScreen, options: { gestureEnabled: false } },
  PhotoCardCamera: { component: PhotoCardCameraScreen },
  PhotoCardLibrary: { component: PhotoCardLibraryScreen },
  StoredPhotoCard: { component: StoredPhotoCardScreen },
};
