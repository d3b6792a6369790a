import { useQueries } from '@tanstack/react-query';
import { useSession } from '../../context/AuthContext.js';

/** Stores the course of each confirmed booking for offline play. A failed download repeats on reconnect. */
export function useBookedCourses(bookings = []) {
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
