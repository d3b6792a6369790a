import { View } from 'react-native';

export const STATS_TAB_ROUTES = { Stats: { component: View } };

export const SHOT_ROUTES = {};
