import { buildCard, listUnscoredHoleNumbers } from '@pipit/domain/rounds';
import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../context/AuthContext.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { isDiscardableRound } from '../../services/rounds/roundSelectors.js';
import { describeAbandonment } from '../../utils/scoreText.js';
import { useAction } from '../useAction.js';
import { useRoundNavigation } from './useRoundNavigation.js';

/**
 * Returns the action that finishes a round. While a hole has no strokes it offers to abandon the
 * round, and to discard one that is still empty.
 */
export function useRoundFinish(roundId) {
  const session = useSession();
  const { roundStore } = session;
  const navigation = useNavigation();
  const { askChoice } = useFeedback();
  const { showSummary } = useRoundNavigation();

  async function offerAbandonment() {
    const round = roundStore.store.getState().roundsById[roundId];
    const holeNumbers = listUnscoredHoleNumbers(buildCard(round));
    const isDiscardable = isDiscardableRound(session, round);
    const choice = await askChoice({
      title:
        holeNumbers.length === 1
          ? `Hole ${holeNumbers[0]} has no score`
          : `${holeNumbers.length} holes have no score`,
      message: isDiscardable
        ? `Started by mistake? Discard this round and start again. ${describeAbandonment(round)}`
        : `You can finish once every hole has strokes. ${describeAbandonment(round)}`,
      choices: [
        { value: 'score', label: `Go to hole ${holeNumbers[0]}`, variant: 'primary' },
        isDiscardable && { value: 'discard', label: 'Discard round' },
        { value: 'abandon', label: 'Abandon round', variant: 'dangerLink' },
      ].filter(Boolean),
    });

    if (choice === 'score') {
      roundStore.setCurrentHole(roundId, holeNumbers[0]);
    } else if (choice === 'discard') {
      await roundStore.deleteRound(roundId);
      navigation.popToTop();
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
