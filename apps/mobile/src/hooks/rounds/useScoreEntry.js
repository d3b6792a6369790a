import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { trigger } from 'react-native-haptic-feedback';
import { useSession } from '../../context/AuthContext.js';

/**
 * Returns the state of the score keypad on the current hole: the `selectedPlayer`, `selectPlayer`,
 * `saveChanges` and the `error` of the last entry. Strokes move on to the next player without any.
 */
export function useScoreEntry(round, players, { hole, holeIndex, goToHole }) {
  const { roundStore } = useSession();
  const initialState = { holeNumber: hole.number, guestId: null, error: null };
  const [lastState, setLastState] = useState({
    ...initialState,
    guestId: useRoute().params.guestId ?? null,
  });
  const { guestId, error } = lastState.holeNumber === hole.number ? lastState : initialState;
  const playerIndex = players.findIndex((player) => player.guestId === guestId);

  function findNextPlayer() {
    const otherPlayers = [...players.slice(playerIndex + 1), ...players.slice(0, playerIndex)];
    return (
      otherPlayers.find((player) => player.card.holes[holeIndex].strokes === null) ?? players[0]
    );
  }

  async function saveChanges(changes) {
    trigger('selection');
    // Without a recorded current hole, the first unscored one shows, and scoring would advance it.
    goToHole(hole.number);
    // The selection moves before the write, so a quick next tap reaches the next player.
    setLastState({
      ...initialState,
      guestId: changes.strokes ? findNextPlayer().guestId : guestId,
    });
    try {
      await roundStore.saveScore({
        roundId: round.id,
        guestId,
        holeNumber: hole.number,
        changes: hole.par === 3 ? { ...changes, teeResult: 'na' } : changes,
      });
    } catch (saveError) {
      trigger('notificationError');
      setLastState({ ...initialState, guestId, error: saveError });
      goToHole(hole.number);
    }
  }

  return {
    selectedPlayer: players[playerIndex],
    selectPlayer: (player) => setLastState({ ...initialState, guestId: player.guestId }),
    saveChanges,
    error,
  };
}
