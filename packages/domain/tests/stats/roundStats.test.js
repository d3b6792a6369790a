import { describe, expect, test } from 'vitest';
import { createRange } from '../../common/index.js';
import { calculateTotals, EMPTY_SCORE } from '../../rounds/index.js';
import { calculateRoundStats, findMostCommonMiss } from '../../stats/index.js';

const PAR_HOLE = { ...EMPTY_SCORE, par: 4, strokes: 4, netStrokes: null, stablefordPoints: null };

/** Returns a finished round of pars on par 4 holes, with `holeChanges` applied from the first hole. */
function buildRound(holeChanges = [], holeCount = 18) {
  const holes = createRange(0, holeCount - 1).map((index) => ({
    ...PAR_HOLE,
    ...holeChanges[index],
  }));
  return {
    id: `round-${holeCount}`,
    startedAt: '2027-06-12T08:00:00.000Z',
    totals: calculateTotals(holes),
  };
}

function calculateStats(...holeChangesByRound) {
  return calculateRoundStats(
    holeChangesByRound.map((holeChanges) => buildRound(holeChanges)),
    18,
  );
}

describe('rounds of both lengths', () => {
  const rounds = [
    buildRound([{ teeResult: 'fairway', obCount: 1 }], 18),
    buildRound([{ teeResult: 'left', obCount: 3 }], 9),
  ];

  test.each([
    [18, 72],
    [9, 36],
  ])('%d-hole scores have their own average and trend', (holeCount, expectedScore) => {
    expect(calculateRoundStats(rounds, holeCount)).toMatchObject({
      averageScore: expectedScore,
      trend: [{ strokes: expectedScore }],
    });
  });

  test('OB per round uses one length', () => {
    expect(calculateRoundStats(rounds, 9).obPerRound).toBe(3);
  });

  test('fairway % uses both lengths', () => {
    expect(calculateRoundStats(rounds, 18).fairwayPercent).toBe(50);
  });
});

describe('figures per hole', () => {
  test('fairway % counts par 4, 5 and 6 holes with a tee result', () => {
    const stats = calculateStats([
      { par: 3, teeResult: 'left' },
      { par: 4, teeResult: 'fairway' },
      { par: 5, teeResult: 'fairway' },
      { par: 6, teeResult: 'fairway' },
      { par: 4, teeResult: 'ob' },
      { par: 4, teeResult: 'na' },
    ]);

    expect(stats.fairwayPercent).toBe(75);
  });

  test('a percentage weighs each hole equally, not each round', () => {
    const miss = { teeResult: 'right' };

    expect(calculateStats([{ teeResult: 'fairway' }], [miss, miss, miss]).fairwayPercent).toBe(25);
  });

  test('greens in regulation counts holes with putts', () => {
    expect(calculateStats([{ putts: 2 }, { putts: 1 }]).greenInRegulationPercent).toBe(50);
  });

  test('missing putts are not counted as zero', () => {
    expect(calculateStats([{ putts: 3 }, { putts: 0 }], [])).toMatchObject({
      puttsPerHole: 1.5,
      puttsPerRound: 27,
    });
  });

  test('a figure with no recorded holes is null', () => {
    expect(calculateStats([])).toMatchObject({
      fairwayPercent: null,
      greenInRegulationPercent: null,
      puttsPerRound: null,
    });
  });

  test('scoring is averaged for each par that was played', () => {
    const stats = calculateStats([{ par: 3, strokes: 2 }], [{ par: 3, strokes: 5 }]);

    expect(stats.scoringByPar).toEqual([
      { par: 3, holeCount: 2, averageStrokes: 3.5 },
      { par: 4, holeCount: 34, averageStrokes: 4 },
    ]);
  });
});

describe('scoreChange', () => {
  test('is negative when the later half of the rounds is better', () => {
    expect(calculateStats([{ strokes: 9 }], [], [{ strokes: 15 }], [], []).scoreChange).toBe(-2.5);
  });

  test('needs four rounds', () => {
    expect(calculateStats([{ strokes: 9 }], [], []).scoreChange).toBeNull();
  });
});

describe('findMostCommonMiss', () => {
  test('ignores fairways', () => {
    expect(findMostCommonMiss({ fairway: 9, left: 1, right: 3, short: 0, ob: 1 })).toBe('right');
  });

  test('returns null on a tie', () => {
    expect(findMostCommonMiss({ fairway: 9, left: 2, right: 2, short: 0, ob: 1 })).toBeNull();
  });
});
