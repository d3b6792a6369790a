import { countDaysUntil } from '@pipit/domain/bookings';
import { useQueries } from '@tanstack/react-query';
import { useSession } from '../../context/AuthContext.js';
import { useBookings } from './useBookings.js';
import { useCurrentTime } from './useCurrentTime.js';
import { usePartnerRefresh } from './usePartnerLink.js';

/** Stores the course of each confirmed booking for offline play. A failed download repeats on reconnect. */
function useBookedCourses(bookings) {
  const { courseStore } = useSession();
  const courseIds = new Set(
    bookings.filter((booking) => booking.status === 'confirmed').map(({ courseId }) => courseId),
  );

  async function storeCourse(courseId) {
    if (!courseStore.store.getState().summariesById[courseId]) {
      await courseStore.downloadCourse(courseId);
    }
    return null;
  }

  useQueries({
    queries: [...courseIds].map((courseId) => ({
      queryKey: ['bookedCourse', courseId],
      queryFn: () => storeCourse(courseId),
      staleTime: Infinity,
      meta: { isPersisted: false },
    })),
  });
}

/**
 * Returns the `bookings` from today on as of `now`, with their `query` and the partner `refresh`
 * query. It also keeps their courses stored on the phone.
 */
export function useUpcomingBookings() {
  const now = useCurrentTime();
  const query = useBookings();
  const refresh = usePartnerRefresh();
  const bookings = (query.data ?? []).filter((booking) => countDaysUntil(booking, now) >= 0);
  useBookedCourses(bookings);

  return { bookings, now, query, refresh };
}
