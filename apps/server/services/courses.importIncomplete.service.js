/** Returns the `incompleteId` of each course that lacks pars, with what the matching rules read. */
export async function listIncompleteCourses({ database }) {
  const rows = await database.queryRows('SELECT id, summary FROM incomplete_courses');
  return rows.map(({ id, summary }) => ({ ...summary, incompleteId: id }));
}

export async function getIncompleteDraft({ database }, incompleteId) {
  const { draft } = await database.queryRow('SELECT draft FROM incomplete_courses WHERE id = $1', [
    incompleteId,
  ]);
  return draft;
}

export async function addIncompleteDraft({ database }, draft) {
  const holes = draft.holes.map(({ par, greenCenter }) => ({ par, greenCenter }));
  const summary = { ...draft, holes, outlines: undefined };
  await database.queryRows('INSERT INTO incomplete_courses (summary, draft) VALUES ($1, $2)', [
    JSON.stringify(summary),
    JSON.stringify(draft),
  ]);
}

export async function deleteIncompleteCourses({ database }, incompleteIds) {
  await database.queryRows('DELETE FROM incomplete_courses WHERE id = ANY($1)', [incompleteIds]);
}
