import { SwingCameraScreen } from '../../screens/swings/SwingCameraScreen.js';
import { SwingDetailScreen } from '../../screens/swings/SwingDetailScreen.js';
import { SwingLibraryScreen } from '../../screens/swings/SwingLibraryScreen.js';
import { SwingReviewScreen } from '../../screens/swings/SwingReviewScreen.js';
import { SwingsScreen } from '../../screens/swings/SwingsScreen.js';

export const SWING_TAB_ROUTES = { Swings: { component: SwingsScreen } };

export const SWING_ROUTES = {
  SwingCamera: { component: SwingCameraScreen },
  SwingLibrary: { component: SwingLibraryScreen },
  SwingReview: { component: SwingReviewScreen },
  // The back swipe is off, because it would compete with the slider and the pager.
  SwingDetail: { component: SwingDetailScreen, options: { gestureEnabled: false } },
};
