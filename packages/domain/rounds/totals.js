import { sumBy } from '../common/index.js';
import { PARS } from '../courses/index.js';
import { TEE_RESULTS } from './schemas.js';
import { classifyScore } from './scores.js';

const SCORE_CLASSES = ['eagle', 'birdie', 'par', 'bogey', 'double'];

/** Returns the sum of `field` over the holes that have it, or null when none has. */
export function sumHoleField(holes, field) {
  const recordedHoles = holes.filter((hole) => hole[field] !== null);
  return recordedHoles.length === 0 ? null : sumBy(recordedHoles, (hole) => hole[field]);
}

function countOccurrences(keys, values) {
  return Object.fromEntries(
    keys.map((key) => [key, values.filter((value) => value === key).length]),
  );
}

function isGreenInRegulation(hole) {
  return !hole.isPickedUp && hole.strokes - hole.putts <= hole.par - 2;
}

/** Returns the totals of a card's holes. Only holes with `strokes` count. */
export function calculateTotals(cardHoles) {
  const playedHoles = cardHoles.filter((hole) => hole.strokes !== null);
  const puttedHoles = playedHoles.filter((hole) => hole.putts !== null);
  const teeResults = playedHoles.filter((hole) => hole.par > 3).map((hole) => hole.teeResult);
  const playedPar = sumBy(playedHoles, (hole) => hole.par);
  const strokes = sumHoleField(playedHoles, 'strokes');
  const netStrokes = sumHoleField(playedHoles, 'netStrokes');

  return {
    playedHoleCount: playedHoles.length,
    strokes,
    toPar: strokes === null ? null : strokes - playedPar,
    netStrokes,
    netToPar: netStrokes === null ? null : netStrokes - playedPar,
    stablefordPoints: sumHoleField(playedHoles, 'stablefordPoints'),
    putts: sumHoleField(puttedHoles, 'putts'),
    puttedHoleCount: puttedHoles.length,
    greenInRegulationCount: puttedHoles.filter(isGreenInRegulation).length,
    obCount: sumBy(playedHoles, (hole) => hole.obCount),
    teeResultCounts: countOccurrences(TEE_RESULTS, teeResults),
    scoreClassCounts: countOccurrences(SCORE_CLASSES, playedHoles.map(classifyScore)),
    byPar: PARS.map((par) => {
      const holes = playedHoles.filter((hole) => hole.par === par);
      return { par, holeCount: holes.length, strokes: sumBy(holes, (hole) => hole.strokes) };
    }).filter(({ holeCount }) => holeCount > 0),
  };
}

/** Returns `count` as a percentage of `totalCount`, or null when `totalCount` is 0. */
export function calculatePercent(count, totalCount) {
  return totalCount === 0 ? null : (count / totalCount) * 100;
}

/** Returns the percentage of fairways hit on par 4, 5 and 6 holes with a tee result. */
export function calculateFairwayPercent({ teeResultCounts }) {
  const teeShotCount = sumBy(TEE_RESULTS, (teeResult) => teeResultCounts[teeResult]);
  return calculatePercent(teeResultCounts.fairway, teeShotCount);
}

/** Returns the percentage of greens in regulation on holes with putts. */
export function calculateGreenPercent({ greenInRegulationCount, puttedHoleCount }) {
  return calculatePercent(greenInRegulationCount, puttedHoleCount);
}
