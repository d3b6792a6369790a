import { sumBy } from '@pipit/domain/common';
import { applyScorecard, hasStrokeIndexes } from '@pipit/domain/courses';
import { NotFoundError } from '../lib/errors.js';

/** The columns of a course in a list. */
export const COURSE_SUMMARY_COLUMNS = `
  courses.id, name, town, lat, lng, courses.hole_count AS "holeCount", par,
  has_map AS "hasMap", has_video AS "hasVideo", has_checkin AS "hasCheckin"`;

/** True for a row of `courses` that the user whose ID is `$1` may see. */
export const IS_COURSE_VISIBLE_SQL = `(
  NOT courses.is_user_added
  OR courses.author_id = $1
  OR courses.id IN (
    SELECT course_id FROM rounds WHERE user_id = $1
    UNION ALL
    SELECT course_id FROM events JOIN event_members ON event_id = events.id WHERE user_id = $1
  )
)`;

/** A player who is removed from an event while offline must still be able to upload their round. */
const IS_COURSE_PLAYABLE_SQL = `(
  ${IS_COURSE_VISIBLE_SQL}
  OR courses.id IN (
    SELECT course_id FROM events JOIN event_removals ON event_id = events.id WHERE user_id = $1
  )
)`;

const HOLE_JSON_SQL = `json_build_object(
  'number', number, 'par', course_holes.par, 'strokeIndex', stroke_index,
  'teePoints', tee_points, 'line', line,
  'greenFront', green_front, 'greenCenter', green_center, 'greenBack', green_back,
  'videoUrl', CASE WHEN video_path IS NOT NULL
    THEN format('/courses/%s/holes/%s/video', course_id, number) END
)`;

const HAZARD_WEIGHTS = { water: 4, bunker: 1 };

function throwCourseNotFound(courseId) {
  throw new NotFoundError('COURSE_NOT_FOUND', `courseId ${courseId} was not found`);
}

/** Returns the holes that the user supplied for the course, or else their event's organizer did. */
async function findScorecardHoles(database, userId, courseId) {
  const scorecard = await database.queryRow(
    `SELECT holes FROM player_scorecards
     WHERE course_id = $2 AND user_id IN (
       SELECT $1
       UNION ALL
       SELECT organizer_id FROM events JOIN event_members ON event_id = events.id
       WHERE user_id = $1 AND course_id = $2
     )
     ORDER BY user_id = $1 DESC, user_id
     LIMIT 1`,
    [userId, courseId],
  );
  return scorecard?.holes;
}

async function loadCourseCard(database, userId, courseId, accessConditionSql) {
  const row =
    (await database.queryRow(
      `SELECT ${COURSE_SUMMARY_COLUMNS}, time_zone AS "timeZone", attribution, tee_sets AS "teeSets",
              author_id IS NOT DISTINCT FROM $1 AS "isOwn",
              hole_count IS NOT NULL AND NOT is_user_added AS "hasImportedPars",
              (SELECT coalesce(json_agg(${HOLE_JSON_SQL} ORDER BY number), '[]')
               FROM course_holes WHERE course_id = courses.id) AS holes
       FROM courses
       WHERE id = $2 AND ${accessConditionSql}`,
      [userId, courseId],
    )) ?? throwCourseNotFound(courseId);
  const course = {
    ...row,
    hasImportedStrokeIndexes: row.hasImportedPars && hasStrokeIndexes(row.holes),
  };
  if (course.isOwn || course.hasImportedStrokeIndexes) {
    return course;
  }

  const scorecardHoles = await findScorecardHoles(database, userId, courseId);
  return scorecardHoles ? applyScorecard(course, scorecardHoles) : course;
}

/** Returns a course with its tee sets and holes, without the large outlines and terrain. */
export function getCourseCard({ database }, userId, courseId) {
  return loadCourseCard(database, userId, courseId, IS_COURSE_VISIBLE_SQL);
}

/** Returns the same for a course on which the user may store a round. */
export function getPlayableCourseCard({ database }, userId, courseId) {
  return loadCourseCard(database, userId, courseId, IS_COURSE_PLAYABLE_SQL);
}

/** Returns everything that a phone stores to play the course offline. */
export async function getCourse({ database }, userId, courseId) {
  const course = await getCourseCard({ database }, userId, courseId);
  const geometry = await database.queryRow('SELECT outlines, terrain FROM courses WHERE id = $1', [
    courseId,
  ]);
  return { ...course, ...geometry };
}

/** Returns `{ hole, outlines }` of the hole with the most water and sand, for a list thumbnail. */
export async function getCourseThumbnail({ database }, userId, courseId) {
  const { hasMap, holes, outlines } = await getCourse({ database }, userId, courseId);
  if (!hasMap) {
    throw new NotFoundError('COURSE_NOT_MAPPED', `Course ${courseId} has no map`);
  }

  const weighHazards = (thumbnail) =>
    sumBy(thumbnail.outlines, (outline) => HAZARD_WEIGHTS[outline.type] ?? 0);
  return holes
    .map((hole) => ({
      hole,
      outlines: outlines.filter((outline) => outline.holeNumbers.includes(hole.number)),
    }))
    .sort((a, b) => weighHazards(b) - weighHazards(a))[0];
}
