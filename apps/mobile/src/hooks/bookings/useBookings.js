import { isTimeZone } from '@pipit/domain/common';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSession } from '../../context/AuthContext.js';
import { useApiQuery } from '../useApiQuery.js';
import { useOutbox } from '../useOutbox.js';
import {
  applyBookingEntries,
  BOOKINGS_URL,
  selectBookingEntries,
} from '../../services/bookingSync.js';

function selectBookingIdsByRoundId({ roundsById }) {
  return Object.fromEntries(
    Object.values(roundsById)
      .filter((round) => round.bookingId)
      .map((round) => [round.id, round.bookingId]),
  );
}

/**
 * Returns `{ data, error, dataUpdatedAt, refetch }` for the user's bookings, offline too. `data`
 * includes the bookings and rounds that are only on this phone. Each `timeZone` is one that this
 * phone can use: where it does not know the name, the offset at the tee time replaces it.
 */
export function useBookings() {
  const roundState = useSession().roundStore.store;
  const bookingIdsByRoundId = useStore(roundState, useShallow(selectBookingIdsByRoundId));
  const deletedRoundIds = useStore(roundState, (state) => state.deletedRoundIds);
  const entries = useOutbox(selectBookingEntries);
  const { data: page, error, dataUpdatedAt, refetch } = useApiQuery(BOOKINGS_URL);

  const bookings = useMemo(() => {
    const listRoundIds = (booking) => [
      ...booking.roundIds.filter((id) => !bookingIdsByRoundId[id] && !deletedRoundIds.includes(id)),
      ...Object.keys(bookingIdsByRoundId).filter((id) => bookingIdsByRoundId[id] === booking.id),
    ];
    return applyBookingEntries(page?.items ?? [], entries).map((booking) => ({
      ...booking,
      timeZone: isTimeZone(booking.timeZone) ? booking.timeZone : booking.utcOffset,
      roundIds: listRoundIds(booking),
    }));
  }, [page, entries, bookingIdsByRoundId, deletedRoundIds]);

  return {
    data: page || bookings.length > 0 ? bookings : undefined,
    error,
    dataUpdatedAt,
    refetch,
  };
}
