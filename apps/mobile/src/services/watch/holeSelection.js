import { selectCurrentHoleNumber } from '../rounds/roundSelectors.js';

const SELECTED_AT_KEY = 'watchHoleSelectedAtMs';

/** Tracks when the current hole was last chosen, so that a late move on the watch cannot undo it. */
export async function openHoleSelection({ recordStore, roundStore }) {
  let selectedAtMs = (await recordStore.readRecord(SELECTED_AT_KEY)) ?? 0;
  let watchMoveAtMs = null;

  const unsubscribe = roundStore.store.subscribe((state, previous) => {
    const hasMoved = Object.entries(state.holeNumbersByRoundId).some(
      ([roundId, holeNumber]) =>
        holeNumber !== previous.holeNumbersByRoundId[roundId] &&
        state.roundsById[roundId]?.status === 'active',
    );
    if (hasMoved) {
      selectedAtMs = watchMoveAtMs ?? Date.now();
      recordStore.cacheRecords({ [SELECTED_AT_KEY]: selectedAtMs });
    }
  });

  function setCurrentHole(round, holeNumber, movedAtMs) {
    watchMoveAtMs = movedAtMs;
    roundStore.setCurrentHole(round.id, holeNumber);
    watchMoveAtMs = null;
  }

  return {
    getSelectedAtMs: () => selectedAtMs,

    /** Records the hole on show. Otherwise the first unscored one shows, and a score would advance it. */
    keepCurrentHole(round) {
      if (round.status === 'active') {
        setCurrentHole(
          round,
          selectCurrentHoleNumber(roundStore.store.getState(), round),
          selectedAtMs,
        );
      }
    },

    applyMove(round, { holeNumber, updatedAtMs }) {
      const isInRound = round.holes.some((hole) => hole.number === holeNumber);
      if (round.status === 'active' && isInRound && updatedAtMs > selectedAtMs) {
        setCurrentHole(round, holeNumber, updatedAtMs);
      }
    },

    close: unsubscribe,
  };
}
