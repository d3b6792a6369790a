import { describe, expect, test } from 'vitest';
import { applyScoreEdit, EMPTY_SCORE, mergeRounds } from '../../rounds/index.js';
import { buildRound } from './builders.js';

const [EARLY, MIDDLE, LATE] = ['09:00', '09:05', '09:10'].map(
  (time) => `2027-06-12T${time}:00.000Z`,
);

describe('applyScoreEdit', () => {
  const lateDelivery = { nowMs: Date.parse(LATE), editedAt: EARLY };

  test('applies late strokes after a newer tee result', () => {
    const score = applyScoreEdit(EMPTY_SCORE, { teeResult: 'left' }, { nowMs: Date.parse(MIDDLE) });

    expect(applyScoreEdit(score, { strokes: 5 }, lateDelivery)).toMatchObject({
      strokes: 5,
      teeResult: 'left',
      updatedAt: LATE,
    });
  });

  test('ignores late strokes after newer strokes', () => {
    const score = applyScoreEdit(EMPTY_SCORE, { strokes: 4 }, { nowMs: Date.parse(MIDDLE) });

    expect(applyScoreEdit(score, { strokes: 5 }, lateDelivery)).toBe(score);
  });
});

describe('mergeRounds', () => {
  const buildCopy = (scores, status = 'active') => buildRound({ scores, status, guests: [] });

  test('takes the later score of each hole', () => {
    const localRound = buildCopy([
      { strokes: 3, updatedAt: LATE },
      { strokes: 4, updatedAt: EARLY },
    ]);
    const serverRound = buildCopy([
      { strokes: 7, updatedAt: MIDDLE },
      { strokes: 8, updatedAt: MIDDLE },
    ]);

    expect(mergeRounds(localRound, serverRound).scores).toMatchObject([
      { strokes: 3 },
      { strokes: 8 },
    ]);
  });

  test("takes the server's score on equal timestamps", () => {
    const [localRound, serverRound] = [3, 7].map((strokes) =>
      buildCopy([{ strokes, updatedAt: EARLY }]),
    );

    expect(mergeRounds(localRound, serverRound).scores[0].strokes).toBe(7);
  });

  test('does not reopen a finished round from a stale response', () => {
    expect(mergeRounds(buildCopy([], 'finished'), buildCopy([])).status).toBe('finished');
  });
});
