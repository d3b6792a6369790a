import { buildCard, listUnscoredHoleNumbers } from '@pipit/domain/rounds';
import { useSession } from '../../context/AuthContext.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { selectActiveRound } from '../../services/rounds/roundSelectors.js';
import { useAction } from '../useAction.js';
import { useRoundNavigation } from './useRoundNavigation.js';

/** Returns the action that starts a round from `(course, setup)`, after settling any active round. */
export function useRoundStart() {
  const { roundStore } = useSession();
  const { askChoice } = useFeedback();
  const { resumeRound } = useRoundNavigation();

  function askForNextStatus(activeRound) {
    const isComplete = listUnscoredHoleNumbers(buildCard(activeRound)).length === 0;
    return askChoice({
      title: 'You have a round in progress',
      message: isComplete
        ? `Your round at ${activeRound.courseName} has a score on every hole.`
        : `Your round at ${activeRound.courseName} isn't finished. If you abandon it, it won't count toward your stats.`,
      choices: [
        { value: 'active', label: 'Resume that round', variant: 'primary' },
        isComplete
          ? { value: 'finished', label: 'Finish it and start' }
          : { value: 'abandoned', label: 'Abandon it and start', variant: 'dangerLink' },
      ],
    });
  }

  async function startRound(course, setup) {
    const activeRound = selectActiveRound(roundStore.store.getState());
    if (!activeRound || activeRound.id === setup.id) {
      await roundStore.startRound(course, setup);
      roundStore.setCurrentHole(setup.id, setup.startHole);
      resumeRound({ id: setup.id, courseId: course.id });
      return;
    }

    const status = await askForNextStatus(activeRound);
    if (status === 'active') {
      resumeRound(activeRound);
    } else if (status) {
      await roundStore.endRound(activeRound.id, status);
      await startRound(course, setup);
    }
  }

  return useAction(startRound);
}
