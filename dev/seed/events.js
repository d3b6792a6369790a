import { setTimeout as delay } from 'node:timers/promises';
import { newEventSchema } from '@pipit/domain/events';
import { sendMessage } from '@pipit/server/services/chat.service.js';
import { joinEvent } from '@pipit/server/services/events.members.service.js';
import { findMemberEvent } from '@pipit/server/services/events.read.service.js';
import { createEvent, updateEventStatus } from '@pipit/server/services/events.write.service.js';
import { getRound } from '@pipit/server/services/rounds.read.service.js';
import Chance from 'chance';
import {
  ensureSampleUser,
  playSampleHoles,
  SAMPLE_PLAYERS,
  SAMPLE_SPECTATORS,
  startSampleRound,
} from './eventPlayers.js';

const TURN_INTERVAL_MS = 5000;
const TURNS_PER_MESSAGE = 9;
const DAY_MS = 24 * 60 * 60 * 1000;

const OPENING_CHAT_LINES = [
  'Morning all. Greens are quick today.',
  'Pin on 13 is right at the back. Take one more club.',
  'Found a ball in the left rough on 7, if anyone is missing one.',
];
const LIVE_CHAT_LINES = [
  'The wind has turned. The last three play long.',
  'Halfway hut is open.',
  'Just holed one from the fringe!',
  'Table booked for 1:30.',
  'Has anyone picked up a wedge by the 9th green?',
  'Got it. I will leave it at the pro shop.',
  'Nearest the pin on 16 is four feet so far.',
  'Two in the lake on the same hole. Do not ask.',
];

/** Returns the local YYYY-MM-DD date that is `dayOffset` days from today. */
export function getLocalDate(dayOffset) {
  return new Date(Date.now() + dayOffset * DAY_MS).toLocaleDateString('sv');
}

/**
 * Creates an event with every sample user in it, or moves the one from an earlier run to
 * `fields.date`. Returns `{ id, courseId, isNew }`.
 */
async function ensureEvent(
  { dependencies, players, spectators, seasonUserId },
  organizerId,
  fields,
) {
  const existingEvent = await dependencies.database.queryRow(
    `UPDATE events SET date = $3
     WHERE name = $1 AND id IN (SELECT event_id FROM event_members WHERE user_id = ANY ($2))
     RETURNING id, course_id AS "courseId"`,
    [fields.name, players.map((player) => player.id), fields.date],
  );
  if (existingEvent) {
    return { ...existingEvent, isNew: false };
  }

  const event = await createEvent(dependencies, organizerId, newEventSchema.parse(fields));
  for (const user of [{ id: seasonUserId }, ...players, ...spectators]) {
    const role = spectators.includes(user) ? 'gallery' : 'player';
    await joinEvent(dependencies, { userId: user.id, ipAddress: 'seed' }, event.id, role);
  }
  return { ...event, isNew: true };
}

async function seedLiveEvent(context) {
  const { dependencies, chance, players, seasonUserId, heronLakesId } = context;
  const event = await ensureEvent(context, seasonUserId, {
    name: 'Heron Cup',
    date: getLocalDate(0),
    courseId: heronLakesId,
  });
  if (event.isNew) {
    for (const [index, player] of players.entries()) {
      const round = await startSampleRound(dependencies, event, player);
      await playSampleHoles(dependencies, chance, round, 9 - Math.floor(index / 3));
    }
    for (const [index, text] of OPENING_CHAT_LINES.entries()) {
      await sendMessage(dependencies, players[index].id, event.id, { text });
    }
  }
  return event;
}

async function seedUpcomingEvent(context) {
  await ensureEvent(context, context.players[2].id, {
    name: 'Gorse Point Medal',
    date: getLocalDate(9),
    courseId: context.gorsePointId,
    scoringFormat: 'net',
    allowancePercent: 95,
    requiresCompetitionMode: true,
  });
}

async function seedClosedEvent(context) {
  const { dependencies, chance, players, larchHillId } = context;
  const event = await ensureEvent(context, players[0].id, {
    name: "Captain's Stableford",
    date: getLocalDate(-12),
    courseId: larchHillId,
    scoringFormat: 'stableford',
    allowancePercent: 95,
    usesCountback: true,
  });
  if (event.isNew) {
    for (const player of players) {
      await playSampleHoles(
        dependencies,
        chance,
        await startSampleRound(dependencies, event, player),
        18,
      );
    }
    await updateEventStatus(dependencies, players[0].id, event.id, 'closed');
  }
}

/** Has one sample player score a hole. One who has finished starts again, so play never ends. */
async function playTurn({ dependencies, chance, players }, eventId, turnNumber) {
  const { database } = dependencies;
  const player = chance.pickone(players);
  const event = await findMemberEvent(database, player.id, eventId);
  if (event?.status !== 'open') {
    return;
  }

  let round = event.roundId && (await getRound(dependencies, player.id, event.roundId));
  if (round?.status !== 'active') {
    await database.queryRows('DELETE FROM event_entries WHERE round_id = $1', [event.roundId]);
    await database.queryRows('DELETE FROM rounds WHERE id = $1', [event.roundId]);
    round = await startSampleRound(dependencies, event, player);
  }
  await playSampleHoles(dependencies, chance, round, 1);
  if (turnNumber % TURNS_PER_MESSAGE === 0) {
    const text = LIVE_CHAT_LINES[(turnNumber / TURNS_PER_MESSAGE) % LIVE_CHAT_LINES.length];
    await sendMessage(dependencies, player.id, eventId, { text });
  }
}

async function runSampleEvents(dependencies, samples, signal) {
  const ensureUsers = (profiles) =>
    Promise.all(profiles.map((profile) => ensureSampleUser(dependencies, profile)));
  const context = {
    ...samples,
    dependencies,
    chance: new Chance(3),
    players: await ensureUsers(SAMPLE_PLAYERS),
    spectators: await ensureUsers(SAMPLE_SPECTATORS),
  };
  const liveEvent = await seedLiveEvent(context);
  await seedUpcomingEvent(context);
  await seedClosedEvent(context);

  for (let turnNumber = 1; !signal.aborted; turnNumber += 1) {
    await playTurn(context, liveEvent.id, turnNumber).catch((error) =>
      dependencies.logger.warn({ error }, 'Sample event turn failed'),
    );
    await delay(TURN_INTERVAL_MS, undefined, { signal }).catch(() => {});
  }
}

/**
 * In the background, gives the season user a live, an upcoming and a closed event, and keeps the
 * live one scoring and chatting. Returns the function that stops it.
 */
export async function startSampleEvent(dependencies, samples) {
  const abortController = new AbortController();
  const runPromise = runSampleEvents(dependencies, samples, abortController.signal).catch((error) =>
    dependencies.logger.warn({ error }, 'Sample events failed'),
  );

  return () => {
    abortController.abort();
    return runPromise;
  };
}
