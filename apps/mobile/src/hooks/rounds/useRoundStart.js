import { buildCard, listUnscoredHoleNumbers } from '@pipit/domain/rounds';
import { useSession } from '../../context/AuthContext.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { isDiscardableRound, selectActiveRound } from '../../services/rounds/roundSelectors.js';
import { describeAbandonment } from '../../utils/scoreText.js';
import { useAction } from '../useAction.js';
import { useRoundNavigation } from './useRoundNavigation.js';

const RESUME_CHOICE = { value: 'active', label: 'Resume that round', variant: 'primary' };
const FINISH_CHOICE = { value: 'finished', label: 'Finish it and start' };
const DISCARD_CHOICE = { value: 'deleted', label: 'Discard it and start' };
const ABANDON_CHOICE = { value: 'abandoned', label: 'Abandon it and start', variant: 'dangerLink' };

/** Returns the question about what becomes of the active `round`. */
function buildQuestion(round, isDiscardable) {
  const title = 'You have a round in progress';
  if (listUnscoredHoleNumbers(buildCard(round)).length === 0) {
    return {
      title,
      message: `Your round at ${round.courseName} has a score on every hole.`,
      choices: [RESUME_CHOICE, FINISH_CHOICE],
    };
  }

  return {
    title,
    message: `Your round at ${round.courseName} ${isDiscardable ? 'has no scores yet' : "isn't finished"}. ${describeAbandonment(round)}`,
    choices: isDiscardable
      ? [RESUME_CHOICE, DISCARD_CHOICE, ABANDON_CHOICE]
      : [RESUME_CHOICE, ABANDON_CHOICE],
  };
}

/** Returns the action that starts a round from `(course, setup)`, after settling any active round. */
export function useRoundStart() {
  const session = useSession();
  const { roundStore } = session;
  const { askChoice } = useFeedback();
  const { resumeRound } = useRoundNavigation();

  async function startRound(course, setup) {
    const activeRound = selectActiveRound(roundStore.store.getState());
    if (!activeRound || activeRound.id === setup.id) {
      await roundStore.startRound(course, setup);
      roundStore.setCurrentHole(setup.id, setup.startHole);
      resumeRound({ id: setup.id, courseId: course.id });
      return;
    }

    const outcome = await askChoice(
      buildQuestion(activeRound, isDiscardableRound(session, activeRound)),
    );
    if (outcome === 'active') {
      resumeRound(activeRound);
    } else if (outcome) {
      await (outcome === 'deleted'
        ? roundStore.deleteRound(activeRound.id)
        : roundStore.endRound(activeRound.id, outcome));
      await startRound(course, setup);
    }
  }

  return useAction(startRound);
}
