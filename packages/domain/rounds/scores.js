import { clampNumber } from '../common/index.js';
import { MAX_STROKES } from './schemas.js';

export const EMPTY_SCORE = {
  strokes: null,
  putts: null,
  teeResult: null,
  obCount: 0,
  isPickedUp: false,
};

/** Returns the `updatedAt` of a new edit: now, or 1 ms after `knownUpdatedAt` if that is later. */
export function getNextUpdatedAt(knownUpdatedAt, nowMs) {
  const earliestMs = knownUpdatedAt ? Date.parse(knownUpdatedAt) + 1 : nowMs;
  return new Date(Math.max(nowMs, earliestMs)).toISOString();
}

/** Returns `changes` together with the changes that they imply for `score`. */
export function expandScoreChanges(score, changes) {
  const impliedChanges = {};
  if (changes.teeResult === 'ob' && score.obCount === 0) {
    impliedChanges.obCount = 1;
  }
  if ('strokes' in changes) {
    impliedChanges.isPickedUp = false;
  }

  return { ...impliedChanges, ...changes };
}

/** Returns the strokes recorded for a picked-up card hole: at least net double bogey. */
export function calculatePickedUpStrokes({ par, strokesReceived, strokes, putts }) {
  return clampNumber(par + 2 + strokesReceived, Math.max(strokes ?? 1, putts ?? 1), MAX_STROKES);
}

/** Returns 'eagle' (or better), 'birdie', 'par', 'bogey' or 'double' (or worse). */
export function classifyScore({ strokes, par }) {
  return ['eagle', 'birdie', 'par', 'bogey', 'double'][clampNumber(strokes - par, -2, 2) + 2];
}

/** Returns `toPar` as golfers write it: E, +3 or −1. */
export function formatToPar(toPar) {
  if (toPar === null) {
    return '–';
  }
  if (toPar === 0) {
    return 'E';
  }

  return toPar > 0 ? `+${toPar}` : `−${-toPar}`;
}
