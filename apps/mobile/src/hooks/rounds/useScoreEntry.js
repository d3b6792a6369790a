import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { trigger } from 'react-native-haptic-feedback';
import { useSession } from '../../context/AuthContext.js';

/**
 * Returns the state of the score keypad on the current hole: the `selectedPlayer`, `selectPlayer`,
 * `selectHole`, `saveChanges` and the `error` of the last entry. During a round, each hole starts
 * with the user, and a player's first strokes move on to the next player without any.
 */
export function useScoreEntry(round, players, { hole, holeIndex, goToHole }) {
  const { roundStore } = useSession();
  const [{ holeNumber, guestId, error }, setState] = useState({
    holeNumber: hole.number,
    guestId: useRoute().params.guestId ?? null,
  });
  const isActive = round.status === 'active';
  if (holeNumber !== hole.number) {
    setState({ holeNumber: hole.number, guestId: isActive ? null : guestId });
  }

  const playerIndex = players.findIndex((player) => player.guestId === guestId);
  const selectedPlayer = players[playerIndex];
  const isUnscored = (player) => player.card.holes[holeIndex].strokes === null;

  function findNextPlayer() {
    const otherPlayers = [...players.slice(playerIndex + 1), ...players.slice(0, playerIndex)];
    return otherPlayers.find(isUnscored) ?? players[0];
  }

  const selectPlayer = (player) => setState({ holeNumber, guestId: player.guestId });

  /** Moves along the selected player's card. */
  function selectHole(number) {
    setState({ holeNumber: number, guestId });
    goToHole(number);
  }

  async function saveChanges(changes) {
    trigger('selection');
    // Without a recorded current hole, the first unscored one shows, and scoring would advance it.
    goToHole(holeNumber);
    // The selection moves before the write, so a quick next tap reaches the next player.
    const shouldAdvance = isActive && changes.strokes && isUnscored(selectedPlayer);
    selectPlayer(shouldAdvance ? findNextPlayer() : selectedPlayer);
    try {
      await roundStore.saveScore({
        roundId: round.id,
        guestId,
        holeNumber,
        changes: hole.par === 3 ? { ...changes, teeResult: 'na' } : changes,
      });
    } catch (saveError) {
      trigger('notificationError');
      setState({ holeNumber, guestId, error: saveError });
      goToHole(holeNumber);
    }
  }

  return { selectedPlayer, selectPlayer, selectHole, saveChanges, error };
}
