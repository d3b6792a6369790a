import { getPassStatus, selectNextBooking } from '@pipit/domain/bookings';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, Card, Section, SPACING } from '../../design-system/index.js';
import { useBookedCourses } from '../../hooks/bookings/useBookedCourses.js';
import { useBookingActions } from '../../hooks/bookings/useBookingActions.js';
import { useBookings } from '../../hooks/bookings/useBookings.js';
import { useCurrentTime } from '../../hooks/bookings/useCurrentTime.js';
import { usePartnerRefresh } from '../../hooks/bookings/usePartnerLink.js';
import { BookingRow } from './BookingRow.js';

const styles = StyleSheet.create({
  footer: { marginHorizontal: SPACING.lg, marginBottom: SPACING.lg },
});

/** Shows the next booking on Home, and keeps the bookings and their courses stored on the phone. */
export function NextBookingSection() {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const bookings = useBookings().data ?? [];
  const showActions = useBookingActions();
  usePartnerRefresh();
  useBookedCourses(bookings);

  const booking = selectNextBooking(bookings, now);
  if (!booking) {
    return null;
  }

  const passStatus = getPassStatus(booking, now);
  return (
    <Section
      title="Next tee time"
      actionLabel="All tee times"
      onAction={() => navigation.navigate('Bookings')}
    >
      <Card isPadded={false}>
        <BookingRow booking={booking} now={now} onPress={() => showActions(booking)} />
        {passStatus === 'valid' && (
          <Button
            label="Check in"
            icon="barcode-outline"
            variant="secondary"
            style={styles.footer}
            onPress={() => navigation.navigate('CheckIn', { bookingId: booking.id })}
          />
        )}
        {passStatus === 'checkedIn' && (
          <View style={styles.footer}>
            <Banner tone="success" icon="checkmark-circle" message="You're checked in" />
          </View>
        )}
      </Card>
    </Section>
  );
}
