import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { StateView } from '../../design-system/index.js';
import { formatBookingDay } from './bookingText.js';
import { bookingPropType } from './propTypes.js';

const ADD_ACTION = { actionLabel: 'Add a tee time', route: ['BookingForm'] };

/** The `StateView` text of each status that has no pass to show, and the `route` of its action. */
const EXPLANATIONS = {
  none: ({ nextBooking }) => ({
    icon: 'calendar-outline',
    title: 'No tee time today',
    message: nextBooking
      ? `Check-in opens on the day you play. Your next tee time is ${formatBookingDay(nextBooking)} at ${nextBooking.courseName}.`
      : 'Check-in opens on the day you play. Add your tee time to get a pass.',
    ...ADD_ACTION,
  }),
  unsupported: ({ booking }) => ({
    icon: 'barcode-outline',
    title: 'Check-in is unavailable',
    message: `${booking.courseName} doesn't offer check-in with Pipit. Give your name at the front desk.`,
    ...(booking.roundIds.length === 0 && {
      actionLabel: 'Start round',
      route: ['RoundSetup', { courseId: booking.courseId }],
    }),
  }),
  expired: ({ booking }) => ({
    icon: 'time-outline',
    title: 'Your pass has expired',
    message: `Your pass for ${booking.courseName} was valid on ${formatBookingDay(booking)}. Playing today? Add your tee time for a new one.`,
    ...ADD_ACTION,
  }),
  cancelled: ({ booking }) => ({
    icon: 'close',
    title: 'Your tee time was cancelled',
    message: `Your booking at ${booking.courseName} no longer stands, so it has no pass.`,
    ...ADD_ACTION,
  }),
  pending: ({ booking }) => ({
    icon: 'cloud-offline-outline',
    title: "Your pass isn't ready yet",
    message: `Your tee time at ${booking.courseName} is saved on this phone. Its pass appears here as soon as it syncs.`,
    actionLabel: 'See sync status',
    route: ['SyncStatus'],
  }),
};

export function CheckinUnavailable({ status, booking, nextBooking }) {
  const navigation = useNavigation();
  const { route, ...text } = EXPLANATIONS[status]({ booking, nextBooking });

  return <StateView {...text} onAction={route && (() => navigation.navigate(...route))} />;
}

CheckinUnavailable.propTypes = {
  status: PropTypes.oneOf(Object.keys(EXPLANATIONS)).isRequired,
  booking: bookingPropType,
  nextBooking: bookingPropType,
};
