import { ClubBagScreen } from '../../screens/shots/ClubBagScreen.js';
import { ShotMeasureScreen } from '../../screens/shots/ShotMeasureScreen.js';
import { ShotsScreen } from '../../screens/shots/ShotsScreen.js';
import { StatsScreen } from '../../screens/stats/StatsScreen.js';

export const STATS_TAB_ROUTES = { Stats: { component: StatsScreen } };

export const SHOT_ROUTES = {
  ShotMeasure: { component: ShotMeasureScreen },
  Shots: { component: ShotsScreen },
  ClubBag: { component: ClubBagScreen },
};
