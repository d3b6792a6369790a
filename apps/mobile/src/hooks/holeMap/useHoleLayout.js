import { findHazards } from '@pipit/domain/caddie';
import { getLineOfPlay } from '@pipit/domain/courses';
import { findCourseHole } from '@pipit/domain/rounds';
import { useMemo } from 'react';

/** Returns what the map's parts need to know about one hole and that no GPS update changes. */
export function useHoleLayout(course, { teeSet, isCompetitionMode }, holeNumber) {
  return useMemo(() => {
    const hole = findCourseHole(course.holes, holeNumber);
    const lineOfPlay = getLineOfPlay(hole, teeSet);
    const holeOutlines = course.outlines.filter((outline) =>
      outline.holeNumbers.includes(hole.number),
    );

    return {
      hole,
      teeSet,
      lineOfPlay,
      hazards: findHazards(holeOutlines, lineOfPlay),
      terrain: course.terrain,
      isCompetitionMode,
    };
  }, [course, teeSet, isCompetitionMode, holeNumber]);
}
