import { View } from 'react-native';

export const SWING_TAB_ROUTES = { Swings: { component: View } };

export const SWING_ROUTES = {};
