import { measureShot } from '@pipit/domain/caddie';
import { getLineOfPlay } from '@pipit/domain/courses';
import { calculateBearingDeg, calculateDistanceM, offsetPoint } from '@pipit/domain/geometry';
import { shotSchema } from '@pipit/domain/shots';
import { listClubs } from '@pipit/server/services/clubs.service.js';
import { getCourse } from '@pipit/server/services/courses.read.service.js';
import { listRounds } from '@pipit/server/services/rounds.read.service.js';
import { saveShot } from '@pipit/server/services/shots.write.service.js';
import Chance from 'chance';
import { nanoid } from 'nanoid';

const MEASURED_ROUND_COUNT = 3;
const SHOT_INTERVAL_MS = 7 * 60 * 1000;
const MIN_FULL_SHOT_M = 60;

const TYPICAL_DISTANCES_M = {
  Dr: 222,
  '3w': 201,
  '5w': 188,
  '4h': 174,
  '5i': 162,
  '6i': 152,
  '7i': 141,
  '8i': 130,
  '9i': 119,
  PW: 106,
  GW: 92,
  SW: 76,
};

function chooseClubLabel(distanceM) {
  const getGapM = (label) => Math.abs(TYPICAL_DISTANCES_M[label] - distanceM);
  return Object.keys(TYPICAL_DISTANCES_M).toSorted((a, b) => getGapM(a) - getGapM(b))[0];
}

function generateShot(chance, start, target, greenCenter) {
  const longestM = chance.weighted([222, 201, 188, 174], [12, 3, 2, 2]);
  const clubLabel = chooseClubLabel(Math.min(calculateDistanceM(start, greenCenter), longestM));
  const bearingDeg = chance.normal({ mean: calculateBearingDeg(start, target), dev: 3 });
  const distanceM = TYPICAL_DISTANCES_M[clubLabel] * chance.normal({ mean: 1, dev: 0.04 });
  return { clubLabel, start, end: offsetPoint(start, bearingDeg, distanceM) };
}

/** Returns the tee shot of `hole`, and the second shot if that is a full swing. */
function generateHoleShots(chance, hole) {
  const { greenCenter } = hole;
  const [tee, target] = getLineOfPlay(hole, 'White');
  const teeShot = generateShot(chance, tee, target, greenCenter);
  return calculateDistanceM(teeShot.end, greenCenter) < MIN_FULL_SHOT_M
    ? [teeShot]
    : [teeShot, generateShot(chance, teeShot.end, greenCenter, greenCenter)];
}

/** Gives the season user the full swings of their latest rounds at Heron Lakes. */
export async function seedShots(dependencies, { seasonUserId, heronLakesId }) {
  const chance = new Chance(7);
  const course = await getCourse(dependencies, seasonUserId, heronLakesId);
  const clubs = await listClubs(dependencies, seasonUserId);
  const { items: rounds } = await listRounds(dependencies, seasonUserId);

  const generateRoundShots = (round) =>
    course.holes
      .flatMap((hole) => generateHoleShots(chance, hole))
      .map(({ clubLabel, start, end }, index) =>
        shotSchema.parse({
          roundId: round.id,
          clubId: clubs.find((club) => club.label === clubLabel).id,
          elevDiffM: measureShot(course.terrain, start, end).elevDiffM,
          createdAt: new Date(Date.parse(round.startedAt) + index * SHOT_INTERVAL_MS).toISOString(),
          startLat: start.lat,
          startLng: start.lng,
          endLat: end.lat,
          endLng: end.lng,
        }),
      );

  const shots = rounds
    .filter((round) => round.courseId === heronLakesId)
    .slice(0, MEASURED_ROUND_COUNT)
    .flatMap(generateRoundShots);
  await Promise.all(shots.map((shot) => saveShot(dependencies, seasonUserId, nanoid(), shot)));
}
