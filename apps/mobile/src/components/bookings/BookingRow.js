import PropTypes from 'prop-types';
import {
  Badge,
  Column,
  createStyleHook,
  Figure,
  ListRow,
  Row,
  SPACING,
  Text,
} from '../../design-system/index.js';
import { useOutbox } from '../../hooks/useOutbox.js';
import { formatTime } from '../../utils/dates.js';
import { formatCount, joinDetails } from '../../utils/format.js';
import { SyncBadge } from '../sync/SyncBadge.js';
import { describeMove, formatDaysUntil, formatShortDate } from './bookingText.js';
import { bookingPropType } from './propTypes.js';

/** Matches the hours and minutes of a formatted time, without its "AM" or "PM". */
const CLOCK_DIGITS_PATTERN = /\d{1,2}\D\d{2}/;

const useStyles = createStyleHook(({ colors }) => ({
  teeTime: {
    // Fits "12:48" at the largest text size, so the dividers of all rows line up.
    minWidth: 96,
    marginLeft: -SPACING.lg,
    borderRightColor: colors.border,
    borderRightWidth: 1,
  },
  cancelledTime: { color: colors.textSecondary, textDecorationLine: 'line-through' },
  badge: { marginTop: SPACING.xs },
}));

function renderBadge(booking, isUnsynced) {
  if (booking.status === 'cancelled') {
    return <Badge label="Cancelled" icon="close-circle" tone="error" />;
  }
  if (booking.previousTeeTime) {
    return <Badge label={describeMove(booking)} tone="warning" />;
  }
  return isUnsynced && <SyncBadge groupId={booking.id} />;
}

export function BookingRow({ booking, now, onPress }) {
  const styles = useStyles();
  const isUnsynced = useOutbox(({ entries }) =>
    entries.some((entry) => entry.groupId === booking.id),
  );
  const badge = renderBadge(booking, isUnsynced);
  const time = formatTime(booking.teeTime, booking.timeZone);
  const digits = time.match(CLOCK_DIGITS_PATTERN)?.[0] ?? time;
  const dayPeriod = time.replace(digits, '').trim();

  const teeTime = (
    <Column align="center" style={styles.teeTime}>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {formatShortDate(booking.teeTime, booking.timeZone)}
      </Text>
      <Figure size={28} style={booking.status === 'cancelled' && styles.cancelledTime}>
        {digits}
      </Figure>
      {Boolean(dayPeriod) && (
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {dayPeriod}
        </Text>
      )}
    </Column>
  );

  return (
    <ListRow
      title={booking.courseName}
      subtitle={joinDetails(formatCount(booking.players, 'player'), formatDaysUntil(booking, now))}
      leading={teeTime}
      onPress={onPress}
    >
      {badge && <Row style={styles.badge}>{badge}</Row>}
    </ListRow>
  );
}

BookingRow.propTypes = {
  booking: bookingPropType.isRequired,
  now: PropTypes.instanceOf(Date).isRequired,
  onPress: PropTypes.func.isRequired,
};
