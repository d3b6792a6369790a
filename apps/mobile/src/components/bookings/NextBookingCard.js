import { getPassStatus } from '@pipit/domain/bookings';
import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { Banner, Button, Card, SPACING } from '../../design-system/index.js';
import { useBookingActions } from '../../hooks/bookings/useBookingActions.js';
import { BookingRow } from './BookingRow.js';
import { bookingPropType } from './propTypes.js';

const styles = StyleSheet.create({
  footer: { marginHorizontal: SPACING.md, marginBottom: SPACING.md },
});

/** The row of `booking`, with its check-in button or confirmation on the day. */
export function NextBookingCard({ booking, now }) {
  const navigation = useNavigation();
  const showActions = useBookingActions();
  const passStatus = getPassStatus(booking, now);

  return (
    <Card isPadded={false}>
      <BookingRow booking={booking} now={now} onPress={() => showActions(booking)} />
      {passStatus === 'valid' && (
        <Button
          label="Check in"
          icon="barcode-outline"
          variant="hero"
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
  );
}

NextBookingCard.propTypes = {
  booking: bookingPropType.isRequired,
  now: PropTypes.instanceOf(Date).isRequired,
};
