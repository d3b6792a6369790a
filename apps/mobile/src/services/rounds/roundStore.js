import {
  applyScoreEdit,
  buildCard,
  buildNewRound,
  getHoleScore,
  listUnscoredHoleNumbers,
  mergeRounds,
  mergeScore,
  resolveRoundStatus,
  scoreSchema,
} from '@pipit/domain/rounds';
import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../errors.js';
import {
  buildCreationEntry,
  buildDeletionEntry,
  buildScoreEntry,
  buildStatusEntry,
  buildUploadEntries,
} from './roundEntries.js';
import { selectActiveRound } from './roundSelectors.js';

const ROUND_PREFIX = 'round:';
const DELETED_ROUND_PREFIX = 'deletedRound:';
const CURRENT_HOLE_KEY = 'currentHole';

async function readState(recordStore) {
  const rounds = (await recordStore.readRecords(ROUND_PREFIX)).filter((round) =>
    [round.holes, round.scores, round.guests].every(Array.isArray),
  );
  return {
    roundsById: Object.fromEntries(rounds.map((round) => [round.id, round])),
    deletedRoundIds: await recordStore.readRecords(DELETED_ROUND_PREFIX),
    holeNumbersByRoundId: (await recordStore.readRecord(CURRENT_HOLE_KEY)) ?? {},
  };
}

function assertScoreValid(round, guestId, score) {
  const issue = scoreSchema.safeParse(score).error?.issues[0];
  if (issue) {
    throw new AppError(issue.params?.code ?? 'INVALID_INPUT', `${issue.path}: ${issue.message}`);
  }
  if (!round.holes.some((hole) => hole.number === score.holeNumber)) {
    throw new AppError(
      'INVALID_INPUT',
      `holeNumber ${score.holeNumber} is not in round ${round.id}`,
    );
  }
  if (round.status === 'finished' && guestId === null && score.strokes === null) {
    throw new AppError('ROUND_FINISHED', `strokes must not be null in finished round ${round.id}`);
  }
}

/**
 * Opens the rounds stored on this phone. A change is written with its outbox entry in one storage
 * transaction, and reaches `store` only after that has succeeded.
 */
export async function openRoundStore({ recordStore, outbox }) {
  const initialState = await readState(recordStore);
  const store = createStore(() => initialState);
  const mutex = new Mutex();

  function getRound(roundId) {
    const round = store.getState().roundsById[roundId];
    if (!round) {
      throw new AppError('ROUND_NOT_FOUND', `roundId ${roundId} is not stored on this phone`);
    }
    return round;
  }

  async function writeRound(round, entries = []) {
    const records = { [ROUND_PREFIX + round.id]: round };
    if (entries.length > 0) {
      await outbox.enqueue({ entries, records });
    } else if (JSON.stringify(round) === JSON.stringify(store.getState().roundsById[round.id])) {
      return;
    } else {
      await recordStore.writeRecords(records);
    }
    store.setState(({ roundsById }) => ({ roundsById: { ...roundsById, [round.id]: round } }));
  }

  /** Starts the round with `setup.id`. A repeated call with that ID changes nothing. */
  async function startRound(course, setup) {
    if (store.getState().roundsById[setup.id]) {
      return;
    }
    const activeRound = selectActiveRound(store.getState());
    if (activeRound) {
      throw new AppError('ROUND_IN_PROGRESS', `Round ${activeRound.id} is still active`);
    }

    const round = buildNewRound(course, { ...setup, startedAt: new Date().toISOString() });
    await writeRound(round, [buildCreationEntry(round)]);
  }

  /** Applies `changes` to one hole. See `applyScoreEdit` for `editedAt`. */
  async function saveScore({ roundId, guestId = null, holeNumber, changes, editedAt }) {
    const round = getRound(roundId);
    const storedScore = getHoleScore(round, guestId, holeNumber);
    const score = applyScoreEdit(storedScore, changes, { nowMs: Date.now(), editedAt });
    if (score !== storedScore) {
      assertScoreValid(round, guestId, score);
      await writeRound(mergeScore(round, guestId, score), [buildScoreEntry(round, guestId, score)]);
    }
  }

  async function endRound(roundId, status) {
    const round = getRound(roundId);
    if (resolveRoundStatus(round.status, status) === round.status) {
      return;
    }
    if (status === 'finished' && listUnscoredHoleNumbers(buildCard(round)).length > 0) {
      throw new AppError('ROUND_INCOMPLETE', `Round ${roundId} has holes without strokes`);
    }

    const endedRound = { ...round, status, finishedAt: new Date().toISOString() };
    await writeRound(endedRound, [buildStatusEntry(endedRound)]);
  }

  /** Removes a round and its queued writes. Its ID is recorded, so a stale response cannot restore it. */
  async function removeRound(roundId, entries = []) {
    await outbox.enqueue({
      entries,
      records: { [ROUND_PREFIX + roundId]: null, [DELETED_ROUND_PREFIX + roundId]: roundId },
      isCancelled: (entry) => entry.groupId === roundId,
    });
    store.setState(
      ({ roundsById: { [roundId]: removedRound, ...roundsById }, deletedRoundIds }) => ({
        roundsById,
        deletedRoundIds: [...deletedRoundIds, roundId],
      }),
    );
  }

  /** Stores `transformRound(round)` without queueing a write. Does nothing for an unknown round. */
  async function updateRound(roundId, transformRound) {
    const round = store.getState().roundsById[roundId];
    if (round) {
      await writeRound(transformRound(round));
    }
  }

  async function mergeServerRound(serverRound) {
    const { roundsById, deletedRoundIds } = store.getState();
    const localRound = roundsById[serverRound.id];
    if (!deletedRoundIds.includes(serverRound.id)) {
      await writeRound(localRound ? mergeRounds(localRound, serverRound) : serverRound);
    }
  }

  const makeExclusive =
    (action) =>
    (...args) =>
      mutex.runExclusive(() => action(...args));

  return {
    store,
    startRound: makeExclusive(startRound),
    saveScore: makeExclusive(saveScore),
    endRound: makeExclusive(endRound),
    deleteRound: makeExclusive((roundId) =>
      removeRound(roundId, [buildDeletionEntry(getRound(roundId))]),
    ),
    removeRound: makeExclusive(removeRound),
    updateRound: makeExclusive(updateRound),
    mergeServerRound: makeExclusive(mergeServerRound),
    uploadRound: makeExclusive((roundId) =>
      outbox.enqueue({ entries: buildUploadEntries(getRound(roundId)) }),
    ),

    setCurrentHole(roundId, holeNumber) {
      store.setState((state) => ({
        holeNumbersByRoundId: { ...state.holeNumbersByRoundId, [roundId]: holeNumber },
      }));
      if (store.getState().roundsById[roundId]?.status === 'active') {
        recordStore.cacheRecords({ [CURRENT_HOLE_KEY]: { [roundId]: holeNumber } });
      }
    },
  };
}
