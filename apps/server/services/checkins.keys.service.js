import { NotFoundError, UnauthorizedError } from '../lib/errors.js';
import { generateToken, hashToken } from '../lib/secrets.js';

/** Enables check-in at a course and replaces its key. Returns `{ courseName, checkinKey }`. */
export function enableCheckin({ database }, courseId) {
  return database.runTransaction(async (transaction) => {
    const course = await transaction.queryRow(
      'UPDATE courses SET has_checkin = true, updated_at = now() WHERE id = $1 RETURNING name',
      [courseId],
    );
    if (!course) {
      throw new NotFoundError('COURSE_NOT_FOUND', `courseId ${courseId} was not found`);
    }

    const checkinKey = generateToken();
    await transaction.queryRows(
      `INSERT INTO checkin_keys (course_id, key_hash) VALUES ($1, $2)
       ON CONFLICT (course_id) DO UPDATE SET key_hash = $2`,
      [courseId, hashToken(checkinKey)],
    );
    return { courseName: course.name, checkinKey };
  });
}

/** Returns the ID of the course that `checkinKey` belongs to. */
export async function verifyCheckinKey({ database }, checkinKey = '') {
  const key = await database.queryRow(
    'SELECT course_id AS "courseId" FROM checkin_keys WHERE key_hash = $1',
    [hashToken(checkinKey)],
  );
  if (!key) {
    throw new UnauthorizedError(
      'INVALID_CHECKIN_KEY',
      'The check-in key is missing, unknown or replaced',
    );
  }
  return key.courseId;
}
