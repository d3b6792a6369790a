import { describe, expect, test } from 'vitest';
import {
  buildCard,
  calculateFairwayPercent,
  calculateGreenPercent,
  listUnscoredHoleNumbers,
} from '../../rounds/index.js';
import { buildHoles, buildRound } from './builders.js';

describe('buildCard', () => {
  test('totals three birdies and a bogey as 2 under par', () => {
    const round = buildRound({
      scores: [{ strokes: 3 }, { strokes: 3 }, { strokes: 3 }, { strokes: 5 }],
    });

    expect(buildCard(round).totals).toMatchObject({ strokes: 14, toPar: -2, playedHoleCount: 4 });
  });

  test('has no score to par before a hole is played', () => {
    expect(buildCard(buildRound()).totals.toPar).toBeNull();
  });

  test('leaves holes without putts out of greens in regulation', () => {
    const round = buildRound({
      scores: [{ strokes: 4, putts: 2 }, { strokes: 5, putts: 2 }, { strokes: 3 }],
    });

    expect(calculateGreenPercent(buildCard(round).totals)).toBe(50);
  });

  test('leaves par 3 holes and missing tee results out of fairways hit', () => {
    const round = buildRound({
      holes: buildHoles().map((hole) => (hole.number === 1 ? { ...hole, par: 3 } : hole)),
      scores: [
        { strokes: 3, teeResult: 'left' },
        { strokes: 4, teeResult: 'fairway' },
        { strokes: 4, teeResult: 'right' },
        { strokes: 4 },
      ],
    });

    expect(calculateFairwayPercent(buildCard(round).totals)).toBe(50);
  });

  test('adds no penalty strokes for the OB count', () => {
    const round = buildRound({ scores: [{ strokes: 6, obCount: 1 }] });

    expect(buildCard(round).totals).toMatchObject({ strokes: 6, obCount: 1 });
  });

  test('subtracts only the strokes received on played holes', () => {
    const round = buildRound({ handicap: 18, scores: [{ strokes: 5 }, { strokes: 4 }] });

    expect(buildCard(round).totals).toMatchObject({ netToPar: -1, stablefordPoints: 5 });
  });

  test('uses the handicap of the guest on a guest card', () => {
    const round = buildRound({ handicap: 4 });

    expect(buildCard(round, { handicap: 22, scores: [] }).playingHandicap).toBe(22);
  });

  test('scores no points on a picked-up hole', () => {
    const round = buildRound({ scores: [{ strokes: 4, isPickedUp: true }] });

    expect(buildCard(round).totals.stablefordPoints).toBe(0);
  });
});

describe('listUnscoredHoleNumbers', () => {
  test('lists a hole that has putts but no strokes', () => {
    const round = buildRound({
      holes: buildHoles(9),
      scores: [...Array(8).fill({ strokes: 4 }), { putts: 2 }],
    });

    expect(listUnscoredHoleNumbers(buildCard(round))).toEqual([9]);
  });
});
