import { BookingFormScreen } from '../../screens/bookings/BookingFormScreen.js';
import { BookingsScreen } from '../../screens/bookings/BookingsScreen.js';
import { CheckInScreen } from '../../screens/bookings/CheckInScreen.js';
import { PartnerLinkScreen } from '../../screens/bookings/PartnerLinkScreen.js';
import { PointsScreen } from '../../screens/bookings/PointsScreen.js';

export const BOOKING_ROUTES = {
  Bookings: { component: BookingsScreen },
  BookingForm: { component: BookingFormScreen },
  PartnerLink: { component: PartnerLinkScreen },
  CheckIn: { component: CheckInScreen },
  Points: { component: PointsScreen },
};
