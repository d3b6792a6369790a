import { buildHoleMaps, buildSnapshot, buildWatchRound } from '@pipit/domain/watch';
import { shallow } from 'zustand/vanilla/shallow';
import { selectActiveRound, selectCurrentHoleNumber } from '../rounds/roundSelectors.js';

/** Sends the watch a snapshot whenever the active round, the units or the acknowledgements change. */
export function startSnapshotPublisher(core, { inbox, holeSelection }) {
  const { userId, platformAdapters, courseStore, profileStore, roundStore } = core;
  let mapCache = { inputs: [], holeMaps: [] };
  let lastSnapshot = { contentText: null, sentAtMs: null };
  let isClosed = false;

  function getHoleMaps(round) {
    const course = courseStore.store.getState().coursesById[round.courseId];
    const inputs = [round.id, round.isCompetitionMode, course];
    if (!shallow(inputs, mapCache.inputs)) {
      mapCache = { inputs, holeMaps: buildHoleMaps(round, course) };
    }
    return mapCache.holeMaps;
  }

  function buildContent() {
    const roundState = roundStore.store.getState();
    const round = selectActiveRound(roundState);
    return {
      accountId: userId,
      units: profileStore.store.getState().user.units,
      acknowledgedEntryIds: inbox.store.getState().acknowledgedEntryIds,
      round:
        round &&
        buildWatchRound(round, {
          holeMaps: getHoleMaps(round),
          holeNumber: selectCurrentHoleNumber(roundState, round),
          holeSelectedAtMs: holeSelection.getSelectedAtMs(),
        }),
    };
  }

  function sendSnapshot(content) {
    const sentAtMs = Date.now();
    lastSnapshot = { contentText: JSON.stringify(content), sentAtMs };
    platformAdapters.watch.sendSnapshot(JSON.stringify(buildSnapshot({ ...content, sentAtMs })));
  }

  /** Sends a snapshot if its content has changed. */
  async function publishSnapshot() {
    const round = selectActiveRound(roundStore.store.getState());
    if (round) {
      // Without its course, the round can still be scored.
      await courseStore.loadCourse(round.courseId).catch(() => {});
    }
    // A batch of entries and its acknowledgement go out as one snapshot.
    await inbox.waitUntilIdle();
    if (isClosed) {
      return;
    }

    const content = buildContent();
    if (JSON.stringify(content) !== lastSnapshot.contentText) {
      sendSnapshot(content);
    }
  }

  const unsubscribers = [roundStore, courseStore, profileStore, inbox].map(({ store }) =>
    store.subscribe(() => publishSnapshot()),
  );
  publishSnapshot();

  return {
    publishSnapshot,

    /** Makes the next `publishSnapshot` send if the watch's snapshot is not the last one sent. */
    checkWatchSnapshot(sentAtMs) {
      if (sentAtMs !== lastSnapshot.sentAtMs) {
        lastSnapshot.contentText = null;
      }
    },

    /** An expired session or a closed app leaves the round on the watch, which goes on scoring. */
    close(reason) {
      isClosed = true;
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      if (reason === 'signedOut') {
        sendSnapshot({});
      } else if (reason === 'accountDeleted') {
        sendSnapshot({ deletedAccountId: userId });
      }
    },
  };
}
