import { applyScorecard, buildScorecardCourse } from '@pipit/domain/courses';
import findTimeZone from '@photostructure/tz-lookup';
import { nanoid } from 'nanoid';
import { ConflictError, ValidationError } from '../lib/errors.js';
import { getCourse, getCourseCard } from './courses.read.service.js';

function insertHoles(transaction, course) {
  return transaction.queryRows(
    `INSERT INTO course_holes (course_id, number, par, stroke_index)
     SELECT $1, number, par, "strokeIndex"
     FROM json_to_recordset($2) AS hole (number int, par int, "strokeIndex" int)`,
    [course.id, JSON.stringify(course.holes)],
  );
}

/** Inserts `course` with its holes, unless its ID is in use. */
async function insertCourse(transaction, userId, course) {
  const isInserted = await transaction.queryRow(
    `INSERT INTO courses
       (id, name, lat, lng, time_zone, hole_count, par, tee_sets, is_user_added, author_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, true, $9)
     ON CONFLICT (id) DO NOTHING
     RETURNING 1`,
    [
      course.id,
      course.name,
      course.lat,
      course.lng,
      course.lat === null ? null : findTimeZone(course.lat, course.lng),
      course.holeCount,
      course.par,
      JSON.stringify(course.teeSets),
      userId,
    ],
  );
  if (isInserted) {
    await insertHoles(transaction, course);
  }
}

async function replaceHoles(transaction, course) {
  await transaction.queryRows(
    'UPDATE courses SET hole_count = $2, par = $3, updated_at = now() WHERE id = $1',
    [course.id, course.holeCount, course.par],
  );
  await transaction.queryRows('DELETE FROM course_holes WHERE course_id = $1', [course.id]);
  await insertHoles(transaction, course);
}

/** Adds a scorecard-only course that its author sees. Repeating a request with `input.id` adds one course. */
export async function addCourse({ database }, userId, input) {
  const course = buildScorecardCourse({ ...input, id: input.id ?? nanoid() });
  await database.runTransaction((transaction) => insertCourse(transaction, userId, course));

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

/**
 * Stores the pars or stroke indexes that a player supplies. They replace the holes of a course that
 * the player added. For any other course they are kept beside it, as that player's scorecard.
 */
export async function savePlayerScorecard({ database }, userId, courseId, holes) {
  const course = await getCourseCard({ database }, userId, courseId);
  if (course.hasImportedPars && course.holeCount !== holes.length) {
    throw new ValidationError({
      holes: [`has ${holes.length} holes, but the course has ${course.holeCount}`],
    });
  }

  if (course.isOwn) {
    await database.runTransaction((transaction) =>
      replaceHoles(transaction, applyScorecard(course, holes)),
    );
  } else {
    await database.queryRows(
      `INSERT INTO player_scorecards (user_id, course_id, holes) VALUES ($1, $2, $3)
       ON CONFLICT (user_id, course_id) DO UPDATE SET holes = excluded.holes`,
      [userId, courseId, JSON.stringify(holes)],
    );
  }
  return getCourse({ database }, userId, courseId);
}
