import { newRoundSchema } from '@pipit/domain/rounds';
import { createUser } from '@pipit/server/services/auth.service.js';
import { getCourseCard } from '@pipit/server/services/courses.read.service.js';
import { createRound } from '@pipit/server/services/rounds.create.service.js';
import { endRound } from '@pipit/server/services/rounds.update.service.js';
import { saveScore } from '@pipit/server/services/scores.service.js';
import { nanoid } from 'nanoid';
import { generateScore } from './rounds.js';

const MAX_SAMPLE_HANDICAP = 24;

/** Fictional golfers. Their accounts have no password, so nobody can sign in as one. */
export const SAMPLE_PLAYERS = [
  ['Tomás Reyes', 4.2],
  ['Haruki Mori', 6.8],
  ['Priya Nair', 9.1],
  ['Sofia Lindqvist', 10.5],
  ['Jonas Weber', 12],
  ['Amara Diallo', 13.7],
  ['Callum Reid', 15.2],
  ['Inès Laurent', 16.9],
  ['Dev Malhotra', 18.3],
  ['Grace Whitlock', 20],
  ['Mateo Rossi', 21.6],
  ['Noor Haddad', 23.4],
].map(([displayName, handicap]) => ({ displayName, handicap }));

export const SAMPLE_SPECTATORS = [{ displayName: 'Lena Fischer' }, { displayName: 'Arthur Bell' }];

/** Returns `profile` with the `id` of its account, which is created if it is missing. */
export async function ensureSampleUser({ database }, profile) {
  const { displayName } = profile;
  const email = `${displayName.split(' ').at(-1).toLowerCase()}@samples.pipit.test`;
  const user = await database.queryRow('SELECT id FROM users WHERE email = $1', [email]);
  return { ...profile, id: user?.id ?? (await createUser(database, { email, displayName })) };
}

export async function startSampleRound(dependencies, event, player) {
  const { teeSets } = await getCourseCard(dependencies, player.id, event.courseId);
  const input = newRoundSchema.parse({
    eventId: event.id,
    courseId: event.courseId,
    teeSet: teeSets[0].name,
    startHole: 1,
    holeCount: 18,
    handicap: player.handicap,
    startedAt: new Date().toISOString(),
  });
  return createRound(dependencies, player.id, nanoid(), input);
}

/** Scores the next `holeCount` holes of `round`, and finishes it after its last hole. */
export async function playSampleHoles(dependencies, chance, round, holeCount) {
  const { id: roundId, userId, holes, scores } = round;
  const skill = 1 - round.handicap / MAX_SAMPLE_HANDICAP;

  for (const { number, par } of holes.slice(scores.length, scores.length + holeCount)) {
    const score = generateScore(chance, { par, skill, updatedAt: new Date().toISOString() });
    await saveScore(dependencies, { userId, roundId, guestId: null, holeNumber: number, score });
  }
  if (scores.length + holeCount >= holes.length) {
    await endRound(dependencies, userId, roundId, { status: 'finished' });
  }
}
