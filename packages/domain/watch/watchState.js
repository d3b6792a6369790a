import { MAX_PUTTS, MAX_STROKES } from '../rounds/index.js';
import { WATCH_PROTOCOL_VERSION } from './messages.js';

// The watch's side of the protocol. WatchState.kt and WatchState.swift follow this file.

const MAX_CLOCK_SKEW_MS = 60_000;

/** What a watch stores: the last snapshot, and each entry that the phone has not acknowledged. */
export const EMPTY_WATCH_STATE = { snapshot: null, entries: [] };

/** Returns `state` after a snapshot. An older one is ignored, unless the clocks were set back. */
export function receiveSnapshot(state, snapshot, nowMs) {
  const knownSentAtMs = state.snapshot?.sentAtMs ?? 0;
  if (snapshot.sentAtMs < knownSentAtMs && knownSentAtMs <= nowMs + MAX_CLOCK_SKEW_MS) {
    return state;
  }

  const entries = state.entries.filter(
    ({ id, accountId }) =>
      !snapshot.acknowledgedEntryIds.includes(id) && accountId !== snapshot.deletedAccountId,
  );
  return { snapshot, entries };
}

/** Returns the signed-in account's entries. Any others wait, unseen, until their account returns. */
function listPendingEntries({ snapshot, entries }) {
  return entries.filter((entry) => entry.accountId === snapshot?.accountId);
}

/** Returns how many holes have strokes or putts that the phone has not acknowledged. */
export function countUnsyncedHoles(state) {
  const scoreEntries = listPendingEntries(state).filter((entry) => entry.field !== 'hole');
  return new Set(scoreEntries.map((entry) => `${entry.roundId}:${entry.holeNumber}`)).size;
}

function findEntry(state, field, holeNumber) {
  return listPendingEntries(state).find(
    (entry) =>
      entry.roundId === state.snapshot.round.id &&
      entry.field === field &&
      (field === 'hole' || entry.holeNumber === holeNumber),
  );
}

/** Returns the hole on show with its pending entries applied, or null without a round. */
export function getCurrentHole(state) {
  const round = state.snapshot?.round;
  if (!round) {
    return null;
  }

  const { holeNumber } = findEntry(state, 'hole') ?? round;
  const hole = round.holes.find(({ number }) => number === holeNumber);
  const getValue = (field) => {
    const entry = findEntry(state, field, holeNumber);
    return entry ? entry.value : hole[field];
  };
  return { ...hole, strokes: getValue('strokes'), putts: getValue('putts') };
}

/** Returns the `{ holeNumber, value }` that a `delta` of 1 or -1 gives `field`, or null at a limit. */
export function planStep(state, field, delta) {
  const hole = getCurrentHole(state);
  if (!hole) {
    return null;
  }
  if (field === 'hole') {
    const { holes } = state.snapshot.round;
    const nextHole = holes[holes.findIndex(({ number }) => number === hole.number) + delta];
    return nextHole ? { holeNumber: nextHole.number, value: null } : null;
  }
  if (hole[field] === null && delta < 0) {
    return null;
  }

  const [clearedValue, min, max] =
    field === 'strokes'
      ? [0, Math.max(1, hole.putts ?? 0), MAX_STROKES]
      : [-1, 0, Math.min(MAX_PUTTS, hole.strokes ?? MAX_PUTTS)];
  const value = hole[field] === null ? Math.max(1, min) : hole[field] + delta;
  if (value === clearedValue) {
    return { holeNumber: hole.number, value: null };
  }
  return value >= min && value <= max ? { holeNumber: hole.number, value } : null;
}

/** Returns `state` with the entry `id` for a step, in place of the pending entry for that field. */
export function applyStep(state, { field, delta, id, nowMs }) {
  const step = planStep(state, field, delta);
  if (!step) {
    return state;
  }

  const { accountId, round } = state.snapshot;
  const replacedEntry = findEntry(state, field, step.holeNumber);
  const knownMs = field === 'hole' ? round.holeSelectedAtMs : getCurrentHole(state).updatedAtMs;
  const updatedAtMs = Math.max(nowMs, knownMs + 1, (replacedEntry?.updatedAtMs ?? 0) + 1);

  return {
    ...state,
    entries: [
      ...state.entries.filter((entry) => entry !== replacedEntry),
      { id, accountId, roundId: round.id, field, ...step, updatedAtMs },
    ],
  };
}

/** Returns the only message that a watch sends. It repeats every pending entry. */
export function buildReport(state, needsPosition) {
  return {
    version: WATCH_PROTOCOL_VERSION,
    type: 'report',
    snapshotSentAtMs: state.snapshot?.sentAtMs ?? 0,
    needsPosition,
    entries: listPendingEntries(state),
  };
}
