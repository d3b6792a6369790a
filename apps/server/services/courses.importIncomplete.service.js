import { buildSourceKey } from '../course-import/drafts.js';

/** Returns the `sourceKey` of each course that lacks pars, with what the matching rules read. */
export async function listIncompleteCourses({ database }) {
  const rows = await database.queryRows(
    'SELECT source_key AS "sourceKey", summary FROM incomplete_courses',
  );
  return rows.map(({ sourceKey, summary }) => ({ ...summary, sourceKey }));
}

export async function getIncompleteDraft({ database }, sourceKey) {
  const { draft } = await database.queryRow(
    'SELECT draft FROM incomplete_courses WHERE source_key = $1',
    [sourceKey],
  );
  return draft;
}

export async function saveIncompleteDraft({ database }, draft) {
  const holes = draft.holes.map(({ par, greenCenter }) => ({ par, greenCenter }));
  const summary = { ...draft, holes, outlines: undefined };
  await database.queryRows(
    `INSERT INTO incomplete_courses (source_key, summary, draft) VALUES ($1, $2, $3)
     ON CONFLICT (source_key) DO UPDATE SET summary = excluded.summary, draft = excluded.draft`,
    [buildSourceKey(draft), JSON.stringify(summary), JSON.stringify(draft)],
  );
}

export async function deleteIncompleteCourses({ database }, sourceKeys) {
  await database.queryRows('DELETE FROM incomplete_courses WHERE source_key = ANY($1)', [
    sourceKeys,
  ]);
}
