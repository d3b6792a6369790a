import { AddCourseScreen } from '../../screens/courses/AddCourseScreen.js';
import { CourseScorecardScreen } from '../../screens/courses/CourseScorecardScreen.js';
import { CourseSearchScreen } from '../../screens/courses/CourseSearchScreen.js';
import { HomeScreen } from '../../screens/home/HomeScreen.js';
import { SyncStatusScreen } from '../../screens/home/SyncStatusScreen.js';
import { FlyoverScreen } from '../../screens/rounds/FlyoverScreen.js';
import { HoleMapScreen } from '../../screens/rounds/HoleMapScreen.js';
import { RoundHistoryScreen } from '../../screens/rounds/RoundHistoryScreen.js';
import { RoundSetupScreen } from '../../screens/rounds/RoundSetupScreen.js';
import { RoundSummaryScreen } from '../../screens/rounds/RoundSummaryScreen.js';
import { ScorecardScreen } from '../../screens/rounds/ScorecardScreen.js';

export const HOME_TAB_ROUTES = {
  Home: { component: HomeScreen },
  RoundHistory: { component: RoundHistoryScreen },
};

export const ROUND_ROUTES = {
  CourseSearch: { component: CourseSearchScreen },
  AddCourse: { component: AddCourseScreen },
  CourseScorecard: { component: CourseScorecardScreen },
  RoundSetup: { component: RoundSetupScreen },
  // The back swipe is off, because it would compete with dragging the target.
  HoleMap: {
    component: HoleMapScreen,
    options: { animation: 'slide_from_bottom', gestureEnabled: false },
  },
  Flyover: { component: FlyoverScreen, options: { animation: 'fade' } },
  Scorecard: { component: ScorecardScreen },
  RoundSummary: { component: RoundSummaryScreen },
  SyncStatus: { component: SyncStatusScreen },
};
