import { getElevationM } from '@pipit/domain/terrain';
import { expandBounds } from '../course-import/bounds.js';
import { sampleTerrain } from '../course-import/terrain/grid.js';

/** No hole lies farther than this from the position of its course. */
const MAX_COURSE_RADIUS_M = 5000;

async function updateTerrain(transaction, source, courseId) {
  const course = await transaction.queryRow(
    'SELECT name, terrain FROM courses WHERE id = $1 FOR NO KEY UPDATE',
    [courseId],
  );
  const holes = await transaction.queryRows('SELECT line FROM course_holes WHERE course_id = $1', [
    courseId,
  ]);
  const terrain = await sampleTerrain(
    source,
    holes.flatMap((hole) => hole.line),
    course.terrain,
  );
  if (!terrain) {
    return null;
  }

  await transaction.queryRows('UPDATE courses SET terrain = $2, updated_at = now() WHERE id = $1', [
    courseId,
    JSON.stringify(terrain),
  ]);
  const coveredHoles = holes.filter((hole) =>
    hole.line.every((point) => getElevationM(terrain, point) !== null),
  );
  return {
    id: courseId,
    name: course.name,
    holeCount: holes.length,
    coveredHoleCount: coveredHoles.length,
  };
}

/**
 * Samples `source`, `{ bounds, readElevationsM(points) }`, into every mapped course that it covers,
 * in one transaction. Returns `{ id, name, holeCount, coveredHoleCount }` for each of them.
 */
export function importTerrain({ database }, source) {
  const { minX, minY, maxX, maxY } = expandBounds(source.bounds, MAX_COURSE_RADIUS_M);

  return database.runTransaction(async (transaction) => {
    const courses = await transaction.queryRows(
      `SELECT id FROM courses
       WHERE has_map AND lng BETWEEN $1 AND $2 AND lat BETWEEN $3 AND $4 ORDER BY id`,
      [minX, maxX, minY, maxY],
    );
    const results = [];
    for (const { id } of courses) {
      results.push(await updateTerrain(transaction, source, id));
    }
    return results.filter(Boolean);
  });
}
