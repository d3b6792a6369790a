import { selectNextBooking } from '@pipit/domain/bookings';
import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../context/AuthContext.js';
import { Banner, Section } from '../../design-system/index.js';
import { deleteBooking } from '../../services/bookingSync.js';
import { useUpcomingBookings } from '../../hooks/bookings/useUpcomingBookings.js';
import { useAction } from '../../hooks/useAction.js';
import { formatShortDate } from './bookingText.js';
import { NextBookingCard } from './NextBookingCard.js';

/** Shows cancellations and the next booking on Home, and keeps bookings and their courses stored. */
export function NextBookingSection() {
  const navigation = useNavigation();
  const { outbox } = useSession();
  const { bookings, now } = useUpcomingBookings();
  const dismissal = useAction((booking) => deleteBooking(outbox, booking));

  const cancelledBookings = bookings.filter((booking) => booking.status === 'cancelled');
  const nextBooking = selectNextBooking(bookings, now);

  return (
    <>
      {cancelledBookings.map((booking) => (
        <Banner
          key={booking.id}
          tone="warning"
          message={`Your ${formatShortDate(booking.teeTime, booking.timeZone)} tee time at ${booking.courseName} was cancelled.`}
          actionLabel="OK"
          onAction={() => dismissal.run(booking)}
        />
      ))}
      {nextBooking && (
        <Section
          title="Next tee time"
          actionLabel="All tee times"
          onAction={() => navigation.navigate('Bookings')}
        >
          <NextBookingCard booking={nextBooking} now={now} />
        </Section>
      )}
    </>
  );
}
