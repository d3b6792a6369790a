import { buildCard, listUnscoredHoleNumbers } from '../rounds/index.js';

/** Returns the part of a card that an event's members see, with holes in the course's order. */
function buildEventCard(round, player) {
  const { playingHandicap, holes, totals } = buildCard(round, player);
  const { playedHoleCount, strokes, toPar, netStrokes, netToPar, stablefordPoints } = totals;

  return {
    playingHandicap,
    holes: holes
      .map(({ putts, teeResult, obCount, ...hole }) => hole)
      .sort((a, b) => a.number - b.number),
    totals: { playedHoleCount, strokes, toPar, netStrokes, netToPar, stablefordPoints },
  };
}

export function isCardComplete(card) {
  return listUnscoredHoleNumbers(card).length === 0;
}

/**
 * Returns `{ guestName, isWithdrawn, card }` for the owner of `round`, whose `guestName` is null,
 * and then for each guest. Abandoning the round does not withdraw a guest whose card is complete.
 */
export function listRoundParticipants(round) {
  const isAbandoned = round.status === 'abandoned';
  const guests = round.guests.map((guest) => {
    const card = buildEventCard(round, guest);
    return {
      guestName: guest.displayName,
      isWithdrawn: isAbandoned && !isCardComplete(card),
      card,
    };
  });

  return [{ guestName: null, isWithdrawn: isAbandoned, card: buildEventCard(round) }, ...guests];
}

/** Returns the participant of a player who has no round in `event`. */
export function buildUnscoredParticipant(event, isWithdrawn) {
  const card = buildEventCard({ holes: event.holes, handicap: null, scores: [] });
  return { guestName: null, isWithdrawn, card };
}
