import { buildPage } from '../lib/pagination.js';

const PAGE_SIZE = 20;

export const SELECT_CHECKINS_SQL = `
  SELECT id, course_id AS "courseId", course_name AS "courseName", local_date AS date,
         points, checked_in_at AS "checkedInAt"
  FROM checkins`;

/** Returns the user's `{ balance, checkinCount }`. */
export function getPoints({ database }, userId) {
  return database.queryRow(
    `SELECT coalesce(sum(points), 0) AS balance, count(*) AS "checkinCount"
     FROM checkins WHERE user_id = $1`,
    [userId],
  );
}

/** Returns a page of the user's check-ins, newest first. `cursor` is `[checkedInAt, id]`. */
export async function listCheckins({ database }, userId, cursor = ['infinity', '']) {
  const rows = await database.queryRows(
    `${SELECT_CHECKINS_SQL}
     WHERE user_id = $1 AND (checked_in_at, id) < ($2, $3)
     ORDER BY checked_in_at DESC, id DESC
     LIMIT ${PAGE_SIZE + 1}`,
    [userId, ...cursor],
  );
  return buildPage(rows, PAGE_SIZE, (checkin) => [checkin.checkedInAt, checkin.id]);
}
