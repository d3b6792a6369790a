import { sumBy } from '../common/index.js';
import { PARS } from '../courses/index.js';
import { calculateFairwayPercent, calculateGreenPercent, TEE_RESULTS } from '../rounds/index.js';

const MIN_SCORE_CHANGE_ROUND_COUNT = 4;

function calculateMean(total, count) {
  return count === 0 ? null : total / count;
}

function sumTotals(rounds, field) {
  return sumBy(rounds, ({ totals }) => totals[field] ?? 0);
}

function calculateRoundAverage(rounds, field) {
  return calculateMean(sumTotals(rounds, field), rounds.length);
}

/** Returns the putts for every `holeCount` holes that have putts. */
function calculatePuttAverage(rounds, holeCount) {
  return calculateMean(
    sumTotals(rounds, 'putts') * holeCount,
    sumTotals(rounds, 'puttedHoleCount'),
  );
}

/** Returns the average score of the later half of `rounds` minus that of the earlier half. */
function calculateScoreChange(rounds) {
  if (rounds.length < MIN_SCORE_CHANGE_ROUND_COUNT) {
    return null;
  }

  const halfCount = Math.floor(rounds.length / 2);
  return (
    calculateRoundAverage(rounds.slice(-halfCount), 'strokes') -
    calculateRoundAverage(rounds.slice(0, halfCount), 'strokes')
  );
}

function sumTeeResults(rounds) {
  return Object.fromEntries(
    TEE_RESULTS.map((teeResult) => [
      teeResult,
      sumBy(rounds, ({ totals }) => totals.teeResultCounts[teeResult]),
    ]),
  );
}

function calculateScoringByPar(rounds) {
  const parTotals = rounds.flatMap(({ totals }) => totals.byPar);
  return PARS.map((par) => {
    const totals = parTotals.filter((total) => total.par === par);
    const holeCount = sumBy(totals, (total) => total.holeCount);
    const strokes = sumBy(totals, (total) => total.strokes);
    return { par, holeCount, averageStrokes: calculateMean(strokes, holeCount) };
  }).filter(({ holeCount }) => holeCount > 0);
}

/**
 * Returns the statistics of finished `rounds`, given oldest first as `{ id, startedAt, totals }`.
 * Figures per round use only the rounds of `holeCount` holes. Figures per hole use every round.
 */
export function calculateRoundStats(rounds, holeCount) {
  const selectRounds = (count) => rounds.filter(({ totals }) => totals.playedHoleCount === count);
  const trendRounds = selectRounds(holeCount);
  const teeResultCounts = sumTeeResults(rounds);

  return {
    roundCount: rounds.length,
    roundCountsByHoleCount: { 9: selectRounds(9).length, 18: selectRounds(18).length },
    holeCount,
    averageScore: calculateRoundAverage(trendRounds, 'strokes'),
    averageToPar: calculateRoundAverage(trendRounds, 'toPar'),
    scoreChange: calculateScoreChange(trendRounds),
    obPerRound: calculateRoundAverage(trendRounds, 'obCount'),
    puttsPerRound: calculatePuttAverage(trendRounds, holeCount),
    trend: trendRounds.map(({ id, startedAt, totals }) => ({
      roundId: id,
      startedAt,
      strokes: totals.strokes,
      toPar: totals.toPar,
    })),
    teeResultCounts,
    fairwayPercent: calculateFairwayPercent({ teeResultCounts }),
    greenInRegulationPercent: calculateGreenPercent({
      greenInRegulationCount: sumTotals(rounds, 'greenInRegulationCount'),
      puttedHoleCount: sumTotals(rounds, 'puttedHoleCount'),
    }),
    puttsPerHole: calculatePuttAverage(rounds, 1),
    scoringByPar: calculateScoringByPar(rounds),
  };
}

/** Returns the tee result that misses the fairway more often than any other, or null on a tie. */
export function findMostCommonMiss(teeResultCounts) {
  const [first, second] = TEE_RESULTS.filter((teeResult) => teeResult !== 'fairway').sort(
    (a, b) => teeResultCounts[b] - teeResultCounts[a],
  );
  return teeResultCounts[first] > teeResultCounts[second] ? first : null;
}
