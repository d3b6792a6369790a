import { buildScorecardCourse } from '@pipit/domain/courses';
import findTimeZone from '@photostructure/tz-lookup';
import { nanoid } from 'nanoid';
import { ConflictError, ValidationError } from '../lib/errors.js';
import { getCourse, getCourseCard } from './courses.read.service.js';

/** Adds a scorecard-only course that its author sees. Repeating a request with `input.id` adds one course. */
export async function addCourse({ database }, userId, input) {
  const course = buildScorecardCourse({ ...input, id: input.id ?? nanoid() });
  const timeZone = course.lat === null ? null : findTimeZone(course.lat, course.lng);

  await database.queryRows(
    `WITH new_course AS (
       INSERT INTO courses
         (id, name, lat, lng, time_zone, hole_count, par, tee_sets, is_user_added, author_id)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, true, $9)
       ON CONFLICT (id) DO NOTHING
       RETURNING id
     )
     INSERT INTO course_holes (course_id, number, par, stroke_index)
     SELECT new_course.id, number, par, "strokeIndex"
     FROM new_course, json_to_recordset($10) AS hole (number int, par int, "strokeIndex" int)`,
    [
      course.id,
      course.name,
      course.lat,
      course.lng,
      timeZone,
      course.holeCount,
      course.par,
      JSON.stringify(course.teeSets),
      userId,
      JSON.stringify(course.holes),
    ],
  );

  const isAuthor = await database.queryRow(
    'SELECT 1 FROM courses WHERE id = $1 AND author_id = $2',
    [course.id, userId],
  );
  if (!isAuthor) {
    throw new ConflictError(
      'COURSE_ID_TAKEN',
      `id ${course.id} belongs to another course`,
    ).attachField('id');
  }
  return getCourse({ database }, userId, course.id);
}

/** Stores the pars or stroke indexes that a player supplies for a course that lacks them. */
export async function savePlayerScorecard({ database }, userId, courseId, holes) {
  await getCourseCard({ database }, userId, courseId);
  const { holeCount } = await database.queryRow(
    'SELECT hole_count AS "holeCount" FROM courses WHERE id = $1',
    [courseId],
  );
  if (holeCount !== null && holeCount !== holes.length) {
    throw new ValidationError({
      holes: [`has ${holes.length} holes, but the course has ${holeCount}`],
    });
  }

  await database.queryRows(
    `INSERT INTO player_scorecards (user_id, course_id, holes) VALUES ($1, $2, $3)
     ON CONFLICT (user_id, course_id) DO UPDATE SET holes = excluded.holes`,
    [userId, courseId, JSON.stringify(holes)],
  );
  return getCourse({ database }, userId, courseId);
}
