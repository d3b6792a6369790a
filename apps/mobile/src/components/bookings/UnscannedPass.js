import { CHECKIN_POINTS } from '@pipit/domain/bookings';
import { useIsFocused } from '@react-navigation/native';
import KeepAwake from '@sayem314/react-native-keep-awake';
import PropTypes from 'prop-types';
import { Banner, Text } from '../../design-system/index.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { formatTime } from '../../utils/dates.js';
import { formatBookingDay } from './bookingText.js';
import { PassBarcode } from './PassBarcode.js';
import { PassCard } from './PassCard.js';
import { bookingPropType } from './propTypes.js';

/** The pass of `booking` with its barcode. The screen stays on while it shows. */
export function UnscannedPass({ booking, isToday }) {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const validUntil = formatTime(booking.pass.validUntil, booking.timeZone);

  return (
    <>
      {isFocused && <KeepAwake />}
      <PassCard booking={booking}>
        <PassBarcode barcode={booking.pass.barcode} />
        <Text variant="label" color="onHeroSecondary" align="center">
          {isToday
            ? `Valid until ${validUntil} today`
            : `Valid on ${formatBookingDay(booking)}, until ${validUntil}`}
        </Text>
      </PassCard>
      <Text color="textSecondary" align="center">
        {isToday
          ? `Show this at the front desk to earn ${CHECKIN_POINTS} points.`
          : `Show this on the day to earn ${CHECKIN_POINTS} points. It scans even if your phone has no signal.`}
      </Text>
      {isToday && !isOnline && (
        <Banner
          icon="cloud-offline-outline"
          message="Offline. Your pass still scans, and your points show once you're back online."
        />
      )}
    </>
  );
}

UnscannedPass.propTypes = {
  booking: bookingPropType.isRequired,
  isToday: PropTypes.bool.isRequired,
};
