import { z } from 'zod';
import { idSchema } from '../common/index.js';
import { getHoleScore } from '../rounds/index.js';

export const WATCH_PROTOCOL_VERSION = 1;

const MAX_TIMESTAMP_MS = Date.UTC(2199, 0, 1);

/** The ranges of `holeNumber` and `value` are left to the score rules, which explain a refusal. */
const entrySchema = z.object({
  id: idSchema,
  accountId: idSchema,
  roundId: idSchema,
  holeNumber: z.int(),
  field: z.enum(['strokes', 'putts', 'hole']),
  value: z.int().nullable(),
  updatedAtMs: z.int().min(0).max(MAX_TIMESTAMP_MS),
});

const reportSchema = z.object({
  version: z.literal(WATCH_PROTOCOL_VERSION),
  type: z.literal('report'),
  snapshotSentAtMs: z.int(),
  needsPosition: z.boolean(),
  // One malformed entry must not hold up the others.
  entries: z
    .array(entrySchema.nullable().catch(null))
    .transform((entries) => entries.filter(Boolean)),
});

/** Returns the report in a watch's message, or null for text that this version cannot read. */
export function parseReport(text) {
  try {
    return reportSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

function getLastEditMs({ updatedAt, fieldUpdatedAt = {} }) {
  const instants = [updatedAt, ...Object.values(fieldUpdatedAt)].filter(Boolean);
  return Math.max(0, ...instants.map(Date.parse));
}

/** Returns `round` as a watch gets it. `holeMaps` is the result of `buildHoleMaps`. */
export function buildWatchRound(round, { holeMaps, holeNumber, holeSelectedAtMs }) {
  const holes = round.holes.map(({ number, par }, index) => {
    const score = getHoleScore(round, null, number);
    return {
      number,
      par,
      strokes: score.strokes,
      putts: score.putts,
      updatedAtMs: getLastEditMs(score),
      map: holeMaps[index],
    };
  });
  return { id: round.id, holeNumber, holeSelectedAtMs, holes };
}

/** Returns the message that replaces all that a watch knows. The defaults describe a sign-out. */
export function buildSnapshot(fields) {
  return {
    version: WATCH_PROTOCOL_VERSION,
    type: 'snapshot',
    accountId: null,
    deletedAccountId: null,
    units: 'yd',
    round: null,
    acknowledgedEntryIds: [],
    ...fields,
  };
}

export function buildPositionMessage({ lat, lng, accuracyM, timestampMs }) {
  return { version: WATCH_PROTOCOL_VERSION, type: 'position', lat, lng, accuracyM, timestampMs };
}
