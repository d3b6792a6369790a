import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sumBy } from '../../common/index.js';
import { buildCard, SCORING_FORMATS, summarizeRound } from '../../rounds/index.js';
import { buildHoles, buildRound } from '../rounds/builders.js';
import { buildParticipant, buildRows } from './builders.js';

const scoreArbitrary = fc.record({
  strokes: fc.integer({ min: 2, max: 8 }),
  isPickedUp: fc.constantFrom(false, false, false, true),
});

const roundsArbitrary = fc.constantFrom(9, 18).chain((holeCount) =>
  fc.array(
    fc
      .record({
        handicap: fc.option(fc.integer({ min: -100, max: 540 }).map((tenths) => tenths / 10)),
        allowancePercent: fc.integer({ min: 0, max: 100 }),
        scores: fc.array(scoreArbitrary, { minLength: 1, maxLength: holeCount, size: 'max' }),
      })
      .map((fields) => buildRound({ ...fields, holes: buildHoles(holeCount) })),
    { minLength: 1, maxLength: 8 },
  ),
);

/** How far over par each format puts a card, added up from its scored holes. */
const SCORE_FUNCTIONS = {
  stroke: (holes) => sumBy(holes, (hole) => hole.strokes - hole.par),
  net: (holes) => sumBy(holes, (hole) => hole.strokes - hole.strokesReceived - hole.par),
  stableford: (holes) => sumBy(holes, (hole) => 2 - hole.stablefordPoints),
};

describe.each(SCORING_FORMATS)('in a %s event', (scoringFormat) => {
  const calculateScore = (round) =>
    SCORE_FUNCTIONS[scoringFormat](buildCard(round).holes.filter((hole) => hole.strokes !== null));

  function assertEveryRow(assertRow) {
    const property = fc.property(roundsArbitrary, (rounds) => {
      const participants = rounds.map((round, index) => buildParticipant(String(index), [], round));
      for (const row of buildRows(participants, { scoringFormat })) {
        assertRow(row, rounds[row.participantId], rounds);
      }
    });
    return fc.assert(property, { seed: 3 });
  }

  test('a row has the totals of its card', async () => {
    await assertEveryRow(
      ({ participantId, userId, displayName, rank, isTied, ...totals }, round) => {
        expect(buildCard(round).totals).toMatchObject(totals);
      },
    );
  });

  test('a row agrees with the summary of its round', async () => {
    await assertEveryRow(({ playedHoleCount, toPar }, round) => {
      expect(summarizeRound(round)).toMatchObject({ playedHoleCount, toPar });
    });
  });

  test('a rank is one more than the number of better cards', async () => {
    await assertEveryRow((row, round, rounds) => {
      const betterRounds = rounds.filter((other) => calculateScore(other) < calculateScore(round));
      expect(row.rank).toBe(betterRounds.length + 1);
    });
  });
});
