import { nanoid } from 'nanoid';
import { useState } from 'react';
import { useSession } from '../../context/AuthContext.js';
import { compareByLatestStart } from '../../services/rounds/roundSelectors.js';
import { formatIsoDate } from '../../utils/dates.js';
import { useUnplayedBooking } from '../bookings/useUnplayedBooking.js';
import { usePlayableEvents } from '../events/usePlayableEvents.js';
import { useUser } from '../useUser.js';

/** Returns the fields of a round that `event` fixes. */
function getEventRules(event) {
  return {
    holes: event.holes,
    holeCount: event.holes.length,
    scoringFormat: event.scoringFormat,
    allowancePercent: event.allowancePercent,
    ...(event.holes.length === 9 && { startHole: event.holes[0].number }),
    ...(event.requiresCompetitionMode && { isCompetitionMode: true }),
  };
}

/** Returns the first of `preferredNames` that `course` has, or else its middle tee set. */
function chooseTeeSet(course, preferredNames) {
  const names = course.teeSets.map(({ name }) => name);
  return (
    preferredNames.find((name) => names.includes(name)) ?? names[Math.floor((names.length - 1) / 2)]
  );
}

/**
 * Returns the `setup` of a new round on `course`: defaults from the player's history, booking and
 * events, then the choices given to `changeSetup`, then the rules of the chosen event.
 */
export function useRoundSetup(course, requestedEventId) {
  const { roundStore } = useSession();
  const { handicap } = useUser();
  const events = usePlayableEvents().filter((event) => event.courseId === course.id);
  const booking = useUnplayedBooking(course.id);
  const [today] = useState(() => formatIsoDate(Date.now()));
  const [pastRounds] = useState(() =>
    Object.values(roundStore.store.getState().roundsById).sort(compareByLatestStart),
  );
  const [choices, setChoices] = useState(() => ({ id: nanoid(), eventId: requestedEventId }));

  const event = events.find(({ id, date }) =>
    choices.eventId === undefined ? date === today : id === choices.eventId,
  );
  const lastRoundHere = pastRounds.find((round) => round.courseId === course.id);
  const setup = {
    startHole: 1,
    holeCount: course.holeCount ?? 18,
    scoringFormat: 'stroke',
    isCompetitionMode: false,
    guests: [],
    ...choices,
    handicap,
    teeSet: chooseTeeSet(course, [
      choices.teeSet,
      lastRoundHere?.teeSet,
      pastRounds[0]?.teeSet,
      'White',
    ]),
    eventId: event?.id ?? null,
    bookingId: booking?.id ?? null,
    ...(course.holeCount === 9 && { startHole: 1 }),
    ...(event && getEventRules(event)),
  };

  return {
    setup,
    event,
    events,
    booking,
    pastGuests: pastRounds.flatMap((round) => round.guests),
    changeSetup: (changes) => setChoices((current) => ({ ...current, ...changes })),
  };
}
