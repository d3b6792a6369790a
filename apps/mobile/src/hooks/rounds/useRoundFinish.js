import { buildCard, listUnscoredHoleNumbers } from '@pipit/domain/rounds';
import { useSession } from '../../context/AuthContext.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { useAction } from '../useAction.js';
import { useRoundNavigation } from './useRoundNavigation.js';

/** Returns the action that finishes a round, or offers to abandon it while a hole has no strokes. */
export function useRoundFinish(roundId) {
  const { roundStore } = useSession();
  const { askChoice } = useFeedback();
  const { showSummary } = useRoundNavigation();

  async function offerAbandonment() {
    const round = roundStore.store.getState().roundsById[roundId];
    const holeNumbers = listUnscoredHoleNumbers(buildCard(round));
    const choice = await askChoice({
      title:
        holeNumbers.length === 1
          ? `Hole ${holeNumbers[0]} has no score`
          : `${holeNumbers.length} holes have no score`,
      message: `You can finish once every hole has strokes. An abandoned round keeps its scores but is left out of your stats${round.eventId ? ', and shows as withdrawn on the leaderboard' : ''}.`,
      choices: [
        { value: 'score', label: `Go to hole ${holeNumbers[0]}`, variant: 'primary' },
        { value: 'abandon', label: 'Abandon round', variant: 'dangerLink' },
      ],
    });

    if (choice === 'score') {
      roundStore.setCurrentHole(roundId, holeNumbers[0]);
    } else if (choice === 'abandon') {
      await roundStore.endRound(roundId, 'abandoned');
      showSummary(roundId);
    }
  }

  return useAction(async () => {
    try {
      await roundStore.endRound(roundId, 'finished');
      showSummary(roundId);
    } catch (error) {
      if (error.code !== 'ROUND_INCOMPLETE') {
        throw error;
      }
      await offerAbandonment();
    }
  });
}
