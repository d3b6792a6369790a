import { convertToInstant } from './localTime.js';
import { calculateValidUntil } from './passes.js';

/**
 * Returns the booking to show while `input` has not reached the server. A stored pass is kept only
 * if the course and date are unchanged, because a scanner would refuse it otherwise.
 */
export function buildManualBooking({ id, courseId, pass, roundIds = [] }, course, input) {
  const { date, time, timeZone, players } = input;
  const schedule = { teeTime: convertToInstant(date, time, timeZone), timeZone };
  const isPassValid = courseId === course.id && pass?.validUntil === calculateValidUntil(schedule);

  return {
    ...schedule,
    id,
    courseId: course.id,
    courseName: course.name,
    hasCheckin: course.hasCheckin,
    players,
    status: 'confirmed',
    externalRef: null,
    previousTeeTime: null,
    roundIds,
    pass: isPassValid ? pass : null,
  };
}
