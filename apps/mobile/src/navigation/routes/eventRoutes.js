import { CreateEventScreen } from '../../screens/events/CreateEventScreen.js';
import { EventDetailScreen } from '../../screens/events/EventDetailScreen.js';
import { EventResultScreen } from '../../screens/events/EventResultScreen.js';
import { EventsScreen } from '../../screens/events/EventsScreen.js';
import { JoinEventScreen } from '../../screens/events/JoinEventScreen.js';

// These keep the tab bar when opened from the Events tab, and open above it from anywhere else.
const SHARED_ROUTES = {
  EventDetail: { component: EventDetailScreen },
  JoinEvent: { component: JoinEventScreen },
};

export const EVENTS_TAB_ROUTES = { Events: { component: EventsScreen }, ...SHARED_ROUTES };

export const EVENT_ROUTES = {
  ...SHARED_ROUTES,
  CreateEvent: { component: CreateEventScreen },
  EventResult: { component: EventResultScreen },
};
