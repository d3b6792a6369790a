import { calculateScoreChecksum, mergeScore, summarizeRound } from '@pipit/domain/rounds';
import { shallow } from 'zustand/vanilla/shallow';
import { STAGES } from '../outbox/index.js';
import { buildDeletionEntry } from './roundEntries.js';

/** Returns whether `localRound`, already merged with `serverRound`, holds anything that it lacks. */
function isAheadOfServer(localRound, serverRound) {
  return (
    localRound.status !== serverRound.status ||
    calculateScoreChecksum(localRound) !== calculateScoreChecksum(serverRound)
  );
}

/** Applies the server's answers to the stored rounds, and returns the functions that download rounds. */
export function createRoundSync({ api, outbox, courseStore, roundStore }) {
  const getLocalRound = (roundId) => roundStore.store.getState().roundsById[roundId];
  // A rejected score or status does not count: its cause may be that the server lacks the round.
  const isUploading = (roundId) =>
    outbox.store
      .getState()
      .entries.some(
        (entry) =>
          entry.groupId === roundId && (!entry.rejection || entry.stage === STAGES.creation),
      );
  const onDeleted = (entry) => roundStore.removeRound(entry.groupId);
  const onAcknowledged = (entry, serverRound) => roundStore.mergeServerRound(serverRound);

  /** Queues the round of a refused `entry` if only the phone has it, and returns whether it did. */
  async function uploadMissingRound({ groupId }, error) {
    const isMissing = error.code === 'ROUND_NOT_FOUND' && getLocalRound(groupId) !== undefined;
    if (isMissing) {
      await roundStore.uploadRound(groupId);
    }
    return isMissing;
  }

  async function uploadMissingCourse(entry, error) {
    const course = await courseStore.loadCourse(entry.request.data.courseId);
    if (error.code === 'COURSE_NOT_FOUND' && course?.isOwn && getLocalRound(entry.groupId)) {
      await courseStore.addCourse(course);
      await roundStore.uploadRound(entry.groupId);
    }
  }

  outbox.registerOperation('createRound', {
    onAcknowledged,
    onDeleted,
    onRefused: uploadMissingCourse,
    onReferenceRefused: (entry, field) =>
      roundStore.updateRound(entry.groupId, (round) => ({ ...round, [field]: null })),
  });
  outbox.registerOperation('endRound', {
    onAcknowledged,
    onDeleted,
    onRefused: uploadMissingRound,
  });
  outbox.registerOperation('saveScore', {
    onAcknowledged: (entry, score) =>
      roundStore.updateRound(entry.groupId, (round) => mergeScore(round, entry.guestId, score)),
    onDeleted,
    onRefused: uploadMissingRound,
  });

  /**
   * Merges the server's copy of a round into the store. If the server has lost anything that it
   * had acknowledged, as after a restore from backup, the phone's copy is uploaded again.
   */
  async function downloadRound(roundId) {
    if (isUploading(roundId) && getLocalRound(roundId)) {
      return;
    }

    const syncedRound = getLocalRound(roundId);
    try {
      const serverRound = await api.get(`/rounds/${roundId}`);
      const isUnedited = syncedRound !== undefined && syncedRound === getLocalRound(roundId);
      await roundStore.mergeServerRound(serverRound);
      if (isUnedited && isAheadOfServer(getLocalRound(roundId), serverRound)) {
        await roundStore.uploadRound(roundId);
      }
    } catch (error) {
      if (error.code === 'ROUND_DELETED') {
        await roundStore.removeRound(roundId);
      } else if (error.code === 'ROUND_NOT_FOUND' && syncedRound) {
        await roundStore.uploadRound(roundId);
      }
      throw error;
    }
  }

  /** Repeats the deletion of a round that the server still lists in `summary`, or else downloads it. */
  function reconcileRound(roundId, summary) {
    return roundStore.store.getState().deletedRoundIds.includes(roundId)
      ? outbox.enqueue({ entries: [buildDeletionEntry(summary)] })
      : downloadRound(roundId);
  }

  /** Reconciles each round on which the phone and `firstPage` of the server's history disagree. */
  async function reconcileRounds(firstPage) {
    const summariesById = new Map(firstPage.items.map((summary) => [summary.id, summary]));
    const earliestStart = firstPage.nextCursor ? firstPage.items.at(-1).startedAt : '';
    const localRounds = Object.values(roundStore.store.getState().roundsById).filter(
      (round) => round.startedAt > earliestStart || round.status === 'active',
    );
    const isInAgreement = (roundId) =>
      getLocalRound(roundId) &&
      shallow(summarizeRound(getLocalRound(roundId)), summariesById.get(roundId));

    const roundIds = new Set([...summariesById.keys(), ...localRounds.map((round) => round.id)]);
    const staleRoundIds = [...roundIds].filter(
      (roundId) => !isUploading(roundId) && !isInAgreement(roundId),
    );
    await Promise.allSettled(
      staleRoundIds.map((roundId) => reconcileRound(roundId, summariesById.get(roundId))),
    );
  }

  return { downloadRound, reconcileRounds, uploadMissingRound };
}
