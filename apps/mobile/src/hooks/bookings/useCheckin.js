import { getPassStatus, selectCheckinBooking, selectNextBooking } from '@pipit/domain/bookings';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import { useApiQuery } from '../useApiQuery.js';
import { useIsOnline } from '../useIsOnline.js';
import { BOOKINGS_URL } from '../../services/bookingSync.js';
import { useBookings } from './useBookings.js';
import { useCurrentTime } from './useCurrentTime.js';

const SCAN_POLL_INTERVAL_MS = 2000;

/**
 * Returns `{ query, booking, status, nextBooking }` for `bookingId`, or else for today's booking.
 * `status` is a pass status, or 'none' without a booking. A valid pass is polled until it is scanned.
 */
export function useCheckin(bookingId) {
  const now = useCurrentTime();
  const isOnline = useIsOnline();
  const query = useBookings();
  const bookings = query.data ?? [];
  const booking =
    bookings.find(({ id }) => id === bookingId) ?? selectCheckinBooking(bookings, now);
  const status = booking ? getPassStatus(booking, now) : 'none';

  useApiQuery(BOOKINGS_URL, {
    enabled: status === 'valid' && isOnline,
    refetchInterval: SCAN_POLL_INTERVAL_MS,
  });

  const previousStatusRef = useRef(status);
  useEffect(() => {
    if (previousStatusRef.current === 'valid' && status === 'checkedIn') {
      trigger('notificationSuccess');
      AccessibilityInfo.announceForAccessibility('Checked in');
    }
    previousStatusRef.current = status;
  }, [status]);

  return { query, booking, status, nextBooking: selectNextBooking(bookings, now) };
}
