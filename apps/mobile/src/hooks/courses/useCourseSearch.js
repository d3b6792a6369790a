import { calculateDistanceM } from '@pipit/domain/geometry';
import { keepPreviousData } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useSession } from '../../context/AuthContext.js';
import { useApiList } from '../useApiQuery.js';
import { useDebouncedValue } from '../useDebouncedValue.js';
import { useIsOnline } from '../useIsOnline.js';

const TYPING_DELAY_MS = 200;

function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

function filterStoredCourses(summariesById, text, position) {
  const words = normalizeText(text).split(/\s+/);
  return Object.values(summariesById)
    .filter((course) =>
      words.every((word) => normalizeText(`${course.name} ${course.town ?? ''}`).includes(word)),
    )
    .map((course) => ({
      ...course,
      distanceM: position && course.lat !== null ? calculateDistanceM(position, course) : null,
    }))
    .sort(
      (a, b) =>
        (a.distanceM ?? Infinity) - (b.distanceM ?? Infinity) || a.name.localeCompare(b.name),
    );
}

/**
 * Returns the `courses` that match `text` and `filter` ('nearby', 'played' or 'downloaded').
 * Until the server answers, and whenever it cannot, they are the courses stored on the phone.
 */
export function useCourseSearch({ text, filter, position }) {
  const summariesById = useStore(useSession().courseStore.store, (state) => state.summariesById);
  const isOnline = useIsOnline();
  const usesServer = isOnline && filter !== 'downloaded';
  const query = useApiList('/courses', {
    params: {
      q: useDebouncedValue(text.trim(), TYPING_DELAY_MS),
      isPlayed: filter === 'played',
      ...position,
    },
    enabled: usesServer,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { isPersisted: false },
  });

  return {
    courses: (usesServer && query.data) || filterStoredCourses(summariesById, text, position),
    isLoading: usesServer && query.isPending,
    isUnreachable: filter !== 'downloaded' && (!isOnline || (query.isError && !query.data)),
    refetch: query.refetch,
    loadNextPage: usesServer ? query.loadNextPage : undefined,
  };
}
