import { countDaysUntil } from '@pipit/domain/bookings';
import { useNavigation } from '@react-navigation/native';
import { describeBooking } from '../../components/bookings/bookingText.js';
import { useSession } from '../../context/AuthContext.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useAction } from '../useAction.js';
import { deleteBooking } from '../../services/bookingSync.js';

function listChoices(booking, now) {
  if (booking.status === 'cancelled') {
    return [{ value: 'remove', label: 'Remove from list' }];
  }

  const isToday = countDaysUntil(booking, now) === 0;
  const isUnplayed = booking.roundIds.length === 0;
  const canCheckIn = isToday && !booking.pass?.checkedInAt;
  return [
    booking.hasCheckin && { value: 'checkIn', label: canCheckIn ? 'Check in' : 'View pass' },
    isUnplayed && isToday && { value: 'start', label: 'Start round' },
    isUnplayed && !booking.externalRef && { value: 'edit', label: 'Edit or delete' },
  ]
    .filter(Boolean)
    .map((choice, index) => (index === 0 ? { ...choice, variant: 'primary' } : choice));
}

/** Returns the function that offers the actions available on a booking, and runs the chosen one. */
export function useBookingActions() {
  const navigation = useNavigation();
  const { outbox } = useSession();
  const { askChoice } = useFeedback();

  const actions = {
    checkIn: ({ id }) => navigation.navigate('CheckIn', { bookingId: id }),
    start: ({ courseId }) => navigation.navigate('RoundSetup', { courseId }),
    edit: ({ id }) => navigation.navigate('BookingForm', { bookingId: id }),
    remove: (booking) => deleteBooking(outbox, booking),
  };

  return useAction(async (booking) => {
    const choice = await askChoice({
      title: booking.courseName,
      message: describeBooking(booking),
      choices: listChoices(booking, new Date()),
    });
    await actions[choice]?.(booking);
  }).run;
}
