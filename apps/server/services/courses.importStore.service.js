import { calculateBounds, expandBounds } from '../course-import/bounds.js';
import { convertDraftToCourse } from '../course-import/drafts.js';
import { MAX_MATCH_DISTANCE_M } from '../course-import/matching.js';
import { buildNameKey, listNameKeys } from '../course-import/names.js';

/** Selects what the matching rules read of each imported course. */
const SELECT_IMPORTED_COURSES_SQL = `
  SELECT id, name, town, lat, lng, osm_id AS "osmId", attribution, corrections,
         has_map AS "hasMap", has_checkin AS "hasCheckin",
         CASE WHEN hole_count IS NULL THEN '[]' ELSE (
           SELECT json_agg(
             json_build_object('par', course_holes.par, 'greenCenter', green_center) ORDER BY number
           ) FROM course_holes WHERE course_id = courses.id
         ) END AS holes
  FROM courses WHERE NOT is_user_added`;

/** Returns the imported courses that lie close enough to the region of `drafts` to match one. */
export function listCoursesAround({ database }, drafts) {
  const { minX, minY, maxX, maxY } = expandBounds(calculateBounds(drafts), MAX_MATCH_DISTANCE_M);
  return database.queryRows(
    `${SELECT_IMPORTED_COURSES_SQL} AND lng BETWEEN $1 AND $2 AND lat BETWEEN $3 AND $4`,
    [minX, maxX, minY, maxY],
  );
}

export function listCoursesNamed({ database }, nameOrId) {
  return database.queryRows(
    `${SELECT_IMPORTED_COURSES_SQL} AND (id = $1 OR name_keys @> ARRAY[$2])`,
    [nameOrId, buildNameKey(nameOrId)],
  );
}

/** Inserts or updates complete `drafts` by `id`. Terrain, videos and check-in stay as they are. */
export async function saveCourses({ database }, drafts) {
  const courses = drafts.map((draft) => ({
    ...convertDraftToCourse(draft),
    holes: undefined,
    osmId: draft.osmId,
    nameKeys: listNameKeys(draft.name),
    corrections: draft.corrections,
  }));
  await database.queryRows(
    `INSERT INTO courses (id, name, town, lat, lng, time_zone, hole_count, par, has_map, tee_sets,
                          outlines, attribution, osm_id, name_keys, corrections)
     SELECT * FROM json_to_recordset($1) AS course (
       id text, name text, town text, lat float8, lng float8, "timeZone" text, "holeCount" int,
       par int, "hasMap" boolean, "teeSets" json, outlines json, attribution text, "osmId" text,
       "nameKeys" text[], corrections json
     )
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name, town = excluded.town, lat = excluded.lat, lng = excluded.lng,
       time_zone = excluded.time_zone, hole_count = excluded.hole_count, par = excluded.par,
       has_map = excluded.has_map, tee_sets = excluded.tee_sets, outlines = excluded.outlines,
       attribution = excluded.attribution, osm_id = excluded.osm_id, name_keys = excluded.name_keys,
       corrections = excluded.corrections, updated_at = now()`,
    [JSON.stringify(courses)],
  );

  const holes = drafts.flatMap((draft) =>
    draft.holes.map((hole) => ({ ...hole, courseId: draft.id })),
  );
  await database.queryRows(
    `INSERT INTO course_holes (course_id, number, par, stroke_index, tee_points, line,
                               green_front, green_center, green_back)
     SELECT * FROM json_to_recordset($1) AS hole (
       "courseId" text, number int, par int, "strokeIndex" int, "teePoints" json, line json,
       "greenFront" json, "greenCenter" json, "greenBack" json
     )
     ON CONFLICT (course_id, number) DO UPDATE SET
       par = excluded.par, stroke_index = excluded.stroke_index, tee_points = excluded.tee_points,
       line = excluded.line, green_front = excluded.green_front,
       green_center = excluded.green_center, green_back = excluded.green_back`,
    [JSON.stringify(holes)],
  );
}

/** Gives the `town` of each of `drafts` to the course with its `id`, if that course has none. */
export async function fillMissingTowns({ database }, drafts) {
  await database.queryRows(
    `UPDATE courses SET town = draft.town, updated_at = now()
     FROM unnest($1::text[], $2::text[]) AS draft (id, town)
     WHERE courses.id = draft.id AND courses.town IS NULL AND draft.town IS NOT NULL`,
    [drafts.map((draft) => draft.id), drafts.map((draft) => draft.town)],
  );
}

/** Merges the pending lists of the search indexes and refreshes the planner's statistics. */
export async function optimizeCourseSearch({ database }) {
  await database.queryRows(
    `SELECT gin_clean_pending_list(indexrelid)
     FROM pg_index JOIN pg_class ON pg_class.oid = indexrelid JOIN pg_am ON pg_am.oid = relam
     WHERE indrelid = 'courses'::regclass AND amname = 'gin'`,
  );
  await database.queryRows('ANALYZE courses, course_holes');
}
