import { NotFoundError } from '../lib/errors.js';
import { buildPage } from '../lib/pagination.js';
import { assertNotDeleted } from './tombstones.service.js';

const PAGE_SIZE = 20;
const THUMBNAIL_PHASE_NAME = 'top';

const SWING_COLUMNS = `
  id, status, failure_code AS "failureCode", created_at AS "createdAt",
  camera_view AS "cameraView", handedness, tempo, video, phases`;

function getStillPath(swingId, phaseName) {
  return `/swings/${swingId}/stills/${phaseName}`;
}

function summarizeSwing({ failureCode, video, phases, ...fields }) {
  return {
    ...fields,
    failureCode: failureCode ?? undefined,
    issues: phases.flatMap((phase) => phase.issues),
    thumbnailPath: video && getStillPath(fields.id, THUMBNAIL_PHASE_NAME),
  };
}

/** Returns a swing of `userId`. Throws 410 if they deleted it, and 404 if it is not theirs. */
export async function getSwing({ database }, userId, swingId) {
  const row = await database.queryRow(
    `SELECT ${SWING_COLUMNS} FROM swings WHERE id = $1 AND user_id = $2`,
    [swingId, userId],
  );
  if (!row) {
    await assertNotDeleted(database, { userId, recordType: 'swing', recordId: swingId });
    throw new NotFoundError('SWING_NOT_FOUND', `swingId ${swingId} was not found`);
  }

  return {
    ...summarizeSwing(row),
    videoPath: row.video && `/swings/${swingId}/video`,
    skeletonPath: row.video && `/swings/${swingId}/skeleton`,
    video: row.video,
    phases: row.phases.map((phase) => ({ ...phase, stillPath: getStillPath(swingId, phase.name) })),
  };
}

/** Returns a page of swing summaries, newest first. `cursor` is `[createdAt, id]`. */
export async function listSwings({ database }, userId, cursor = ['infinity', '']) {
  const rows = await database.queryRows(
    `SELECT ${SWING_COLUMNS} FROM swings
     WHERE user_id = $1 AND (created_at, id) < ($2, $3)
     ORDER BY created_at DESC, id DESC
     LIMIT ${PAGE_SIZE + 1}`,
    [userId, ...cursor],
  );
  return buildPage(rows.map(summarizeSwing), PAGE_SIZE, (swing) => [swing.createdAt, swing.id]);
}
