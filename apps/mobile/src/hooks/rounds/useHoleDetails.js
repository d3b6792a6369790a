import { calculateHoleLengthM } from '@pipit/domain/courses';
import { findCourseHole } from '@pipit/domain/rounds';
import { formatDistance, joinDetails } from '../../utils/format.js';
import { useCourse } from '../courses/useCourse.js';
import { useUser } from '../useUser.js';

/** Returns what is known of a round hole's length and stroke index: "501 yd · SI 8". */
export function useHoleDetails(round, hole) {
  const { units } = useUser();
  const courseHole = findCourseHole(useCourse(round.courseId).data?.holes ?? [], hole.number);
  const lengthM = courseHole && calculateHoleLengthM(courseHole, round.teeSet);

  return joinDetails(
    lengthM && formatDistance(lengthM, units),
    hole.strokeIndex && `SI ${hole.strokeIndex}`,
  );
}
