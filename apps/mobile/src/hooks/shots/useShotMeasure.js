import { measureShot } from '@pipit/domain/caddie';
import { MAX_SHOT_DISTANCE_M } from '@pipit/domain/shots';
import { useState } from 'react';
import { trigger } from 'react-native-haptic-feedback';
import { useStore } from 'zustand';
import { useSession } from '../../context/AuthContext.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { formatDistance } from '../../utils/format.js';
import { useCourse } from '../courses/useCourse.js';
import { useAction } from '../useAction.js';
import { useUser } from '../useUser.js';
import { useStoredTerrain } from './useStoredTerrain.js';

function getStep(draft, savedShot) {
  if (draft) {
    return draft.end ? 'landed' : 'walking';
  }
  return savedShot ? 'saved' : 'ready';
}

/** Returns the action that passes the GPS position to `markPosition`, asking first if it is weak. */
function useMarkAction(markPosition) {
  const { store } = useSession().locationTracker;
  const { askConfirmation } = useFeedback();
  const { units } = useUser();
  const messages = {
    SHOT_TOO_SHORT: 'Too short to save. Walk to your ball, then mark the landing.',
    SHOT_TOO_LONG: `Too long to save. A shot can be up to ${formatDistance(MAX_SHOT_DISTANCE_M, units)}.`,
  };

  async function confirmAndMark() {
    const isConfirmed =
      !store.getState().isWeak ||
      (await askConfirmation({
        title: 'Mark with weak GPS?',
        message: 'The distance may be wrong. A few seconds under open sky usually helps.',
        confirmLabel: 'Mark anyway',
      }));
    if (isConfirmed) {
      await markPosition(store.getState().position);
      trigger('impactMedium');
    }
  }

  return useAction(confirmAndMark, { messages });
}

/**
 * Returns the state and actions of Shot Measure. `step` is 'ready', 'walking', 'landed' or 'saved'.
 * A shot stays with the round in which its start was marked, unless that round has been deleted.
 */
export function useShotMeasure(routeRoundId) {
  const { roundStore, shots } = useSession();
  const { draftStore, shotStore } = shots;
  const { askConfirmation } = useFeedback();
  const draft = useStore(draftStore.store, (state) => state.draft);
  const [lastDraft, setLastDraft] = useState(null);
  const savedShot = useStore(shotStore.store, (state) => state.itemsById[lastDraft?.id]);
  const marks = draft ?? (savedShot && lastDraft);

  const roundId = marks ? marks.roundId : routeRoundId;
  const round = useStore(roundStore.store, (state) => state.roundsById[roundId]);
  const course = useCourse(round?.courseId).data;
  const storedTerrain = useStoredTerrain(marks?.start);
  const isCompetitionMode = useStore(roundStore.store, ({ roundsById }) =>
    [roundId, routeRoundId].some((id) => roundsById[id]?.isCompetitionMode),
  );
  const terrain = isCompetitionMode ? null : storedTerrain;

  const saving = useAction((clubId) => {
    const { elevDiffM } = measureShot(terrain, draft.start, draft.end);
    setLastDraft(draft);
    return draftStore.saveDraft({ roundId: round?.id, clubId, elevDiffM });
  });
  const discarding = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Start over?',
      message: 'The start you marked will be lost.',
      confirmLabel: 'Discard this shot',
      isDestructive: true,
    });
    if (isConfirmed) {
      setLastDraft(null);
      await draftStore.discardDraft();
    }
  });

  return {
    step: getStep(draft, savedShot),
    start: marks?.start,
    end: marks?.end,
    startedAt: marks?.createdAt,
    savedClubId: savedShot?.clubId,
    round,
    course,
    terrain,
    markStart: useMarkAction((position) => draftStore.markStart(position, routeRoundId)).run,
    markLanding: useMarkAction(draftStore.markLanding).run,
    clearLanding: useAction(draftStore.clearLanding).run,
    discardShot: discarding.run,
    saveShot: saving.run,
  };
}
