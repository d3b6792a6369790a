const MESSAGES = {
  BOOKING_LIMIT_REACHED: 'You have too many tee times. Delete one first.',
  BOOKING_READ_ONLY: 'Change this tee time with your booking partner.',
  COURSE_NOT_FOUND: "We couldn't find that course.",
  DATABASE_UNAVAILABLE: 'Pipit is busy right now. Try again in a moment.',
  EMAIL_TAKEN: 'That email already has an account. Try signing in.',
  EVENT_CLOSED: 'Event closed',
  EVENT_NOT_FOUND: 'Event not found',
  INVALID_CREDENTIALS: "That email and password don't match.",
  INVALID_INPUT: "Something in that entry isn't right. Check it and try again.",
  INVALID_STROKE_INDEXES: 'Stroke indexes go from 1 to 18, and no two holes share one.',
  MEDIA_STORAGE_FULL: "Pipit can't take uploads right now. Try again later.",
  NETWORK_ERROR: "Can't reach Pipit. Check your connection and try again.",
  PICK_UP_NOT_ALLOWED: 'This event needs every hole holed out.',
  PUTTS_EXCEED_STROKES: "Putts can't be more than strokes.",
  RATE_LIMITED: 'Too many tries. Wait a few minutes, then try again.',
  ROUND_DELETED: 'This round was deleted.',
  ROUND_FINISHED: 'A finished round needs strokes on every hole.',
  ROUND_INCOMPLETE: 'Every hole needs strokes before you can finish.',
  ROUND_IN_PROGRESS: 'Finish or abandon your current round first.',
  ROUND_NOT_FOUND: "We couldn't find that round.",
  STORAGE_FAILED: 'Not saved. Your phone may be out of space. Free some up and try again.',
  STROKE_INDEXES_REQUIRED: 'This format needs the stroke index of every hole.',
};

/** Returns `error` in a golfer's words. `featureMessages` adds or overrides messages by code. */
export function getErrorMessage(error, featureMessages = {}) {
  return (
    featureMessages[error.code] ?? MESSAGES[error.code] ?? 'Something went wrong. Please try again.'
  );
}
