import { createRange } from '@pipit/domain/common';
import { newRoundSchema, scoreSchema } from '@pipit/domain/rounds';
import { getCourseCard } from '@pipit/server/services/courses.read.service.js';
import { createRound } from '@pipit/server/services/rounds.create.service.js';
import { endRound } from '@pipit/server/services/rounds.update.service.js';
import { saveScore } from '@pipit/server/services/scores.service.js';
import Chance from 'chance';
import { nanoid } from 'nanoid';

const ROUND_COUNT = 26;
const DAY_MS = 24 * 60 * 60 * 1000;
const HOLE_DURATION_MS = 14 * 60 * 1000;

/** Returns a plausible score on a hole of `par`. `skill` runs from 0 (bogey golf) to 1 (single figures). */
export function generateScore(chance, { par, skill, updatedAt }) {
  const teeResult =
    par === 3
      ? 'na'
      : chance.weighted(['fairway', 'left', 'right', 'short', 'ob'], [48, 15, 27, 6, 3]);
  const obCount = teeResult === 'ob' ? 1 : 0;
  const toPar = chance.weighted(
    [-1, 0, 1, 2, 3],
    [3 + 8 * skill, 25 + 22 * skill, 44 - 8 * skill, 20 - 15 * skill, 5 - 4 * skill],
  );
  const strokes = par + (obCount ? Math.max(toPar, 2) : toPar);
  const putts = toPar < 0 ? 1 : chance.weighted([1, 2, 3], [26, 66, toPar > 0 ? 10 : 0]);

  return scoreSchema.parse({ strokes, putts, teeResult, obCount, updatedAt });
}

async function playRound(dependencies, chance, { userId, courseId, startedMs, skill }) {
  const course = await getCourseCard(dependencies, userId, courseId);
  const teeSet = course.teeSets.find(({ name }) => name === 'White') ?? course.teeSets[0];
  const getInstant = (holeCount) =>
    new Date(startedMs + holeCount * HOLE_DURATION_MS).toISOString();
  const input = newRoundSchema.parse({
    courseId,
    teeSet: teeSet.name,
    startHole: 1,
    holeCount: course.holeCount,
    startedAt: getInstant(0),
  });
  const round = await createRound(dependencies, userId, nanoid(), input);

  await Promise.all(
    round.holes.map(({ number, par }) => {
      const score = generateScore(chance, { par, skill, updatedAt: getInstant(number) });
      return saveScore(dependencies, {
        userId,
        roundId: round.id,
        guestId: null,
        holeNumber: number,
        score,
      });
    }),
  );
  await endRound(dependencies, userId, round.id, {
    status: 'finished',
    finishedAt: getInstant(round.holeCount),
  });
}

/** Gives the season user a round about every week, improving toward today. */
export async function seedRounds(
  dependencies,
  { seasonUserId, heronLakesId, gorsePointId, larchHillId, quarryLaneId },
) {
  const chance = new Chance(18);
  const courseIds = [
    heronLakesId,
    larchHillId,
    gorsePointId,
    heronLakesId,
    quarryLaneId,
    gorsePointId,
    heronLakesId,
  ];

  for (const index of createRange(0, ROUND_COUNT - 1)) {
    await playRound(dependencies, chance, {
      userId: seasonUserId,
      courseId: courseIds[index % courseIds.length],
      startedMs: new Date(Date.now() - (3 + index * 7) * DAY_MS).setHours(8, 24, 0, 0),
      skill: 0.8 * (1 - index / ROUND_COUNT),
    });
  }
}
