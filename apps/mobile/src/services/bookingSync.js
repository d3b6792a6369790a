import { buildManualBooking, manualBookingSchema } from '@pipit/domain/bookings';
import { STAGES } from './outbox/index.js';

// The query cache stores the server's bookings and passes. Unsent changes stay in the outbox,
// where an entry has the `booking` to show until then, or null for a deletion.

export const BOOKINGS_URL = '/bookings';

const QUERY_KEY = [BOOKINGS_URL, {}];
const OPERATION = 'writeBooking';

export function selectBookingEntries({ entries }) {
  return entries.filter((entry) => entry.operation === OPERATION);
}

/** Returns `bookings` with the changes of the outbox `entries` applied, earliest first. */
export function applyBookingEntries(bookings, entries) {
  const unchangedBookings = bookings.filter(({ id }) =>
    entries.every((entry) => entry.groupId !== id),
  );
  return [...unchangedBookings, ...entries.flatMap((entry) => entry.booking ?? [])].sort(
    (a, b) => Date.parse(a.teeTime) - Date.parse(b.teeTime),
  );
}

/** One key serves both writes, so a deletion replaces a queued save. */
function enqueueWrite(outbox, bookingId, entry) {
  return outbox.enqueue({
    entries: [
      { ...entry, key: `${OPERATION}:${bookingId}`, operation: OPERATION, groupId: bookingId },
    ],
  });
}

/** Saves `input` as the manual `booking`, which has only an `id` when it is new. */
export function saveBooking(outbox, { booking, course, input }) {
  const data = manualBookingSchema.parse({ ...input, courseId: course.id });

  return enqueueWrite(outbox, booking.id, {
    parentGroupId: course.id,
    stage: STAGES.creation,
    request: { method: 'put', url: `${BOOKINGS_URL}/${booking.id}`, data },
    label: `Your tee time at ${course.name}`,
    booking: buildManualBooking(booking, course, data),
  });
}

export function deleteBooking(outbox, { id, courseName }) {
  return enqueueWrite(outbox, id, {
    stage: STAGES.status,
    request: { method: 'delete', url: `${BOOKINGS_URL}/${id}` },
    label: `Deleting your tee time at ${courseName}`,
    booking: null,
  });
}

/** Makes the outbox move each settled change into the query cache before it drops the entry. */
export function registerBookingOperation({ outbox, queryClient }) {
  async function cacheBooking({ groupId }, booking) {
    // A list response that is in transit predates the change.
    await queryClient.cancelQueries({ queryKey: QUERY_KEY });
    queryClient.setQueryData(QUERY_KEY, (page) => ({
      items: applyBookingEntries(page?.items ?? [], [{ groupId, booking }]),
    }));
    queryClient.invalidateQueries({ queryKey: QUERY_KEY });
  }

  outbox.registerOperation(OPERATION, {
    onAcknowledged: (entry, savedBooking) => cacheBooking(entry, entry.booking && savedBooking),
    onDeleted: (entry) => cacheBooking(entry, null),
  });
}
