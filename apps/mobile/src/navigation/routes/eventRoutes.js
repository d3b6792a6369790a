import { View } from 'react-native';

export const EVENTS_TAB_ROUTES = { Events: { component: View } };

export const EVENT_ROUTES = {};
