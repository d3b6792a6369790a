import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useSession } from '../../context/AuthContext.js';

const REFRESH_INTERVAL_MS = 60 * 60 * 1000;

/**
 * Returns `{ data, error, refetch }` for a whole course. `data` is the stored copy, at once and
 * offline; the server's copy replaces it and is stored in turn.
 */
export function useCourse(courseId) {
  const { courseStore } = useSession();
  const course = useStore(courseStore.store, (state) => state.coursesById[courseId]);
  const { error, refetch } = useQuery({
    queryKey: ['courseDownload', courseId],
    queryFn: () => courseStore.downloadCourse(courseId).then(() => null),
    enabled: Boolean(courseId),
    staleTime: REFRESH_INTERVAL_MS,
    meta: { isPersisted: false },
  });

  return { data: course, error: course ? null : error, refetch };
}
