import { calculateDistanceM } from '@pipit/domain/geometry';
import { getElevationM } from '@pipit/domain/terrain';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../context/AuthContext.js';

const MAX_COURSE_DISTANCE_M = 3000;

/** Returns the terrain of a course that is stored on the phone and covers the optional `point`. */
export function useStoredTerrain(point) {
  const { courseStore } = useSession();

  useEffect(() => {
    if (point) {
      const nearbyCourses = Object.values(courseStore.store.getState().summariesById).filter(
        (course) => course.hasMap && calculateDistanceM(course, point) <= MAX_COURSE_DISTANCE_M,
      );
      Promise.allSettled(nearbyCourses.map((course) => courseStore.loadCourse(course.id)));
    }
  }, [courseStore, point]);

  return useStore(courseStore.store, ({ coursesById }) =>
    Object.values(coursesById)
      .map((course) => course.terrain)
      .find((terrain) => point && getElevationM(terrain, point) !== null),
  );
}
