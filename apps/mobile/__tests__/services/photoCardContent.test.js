import { buildNewRound, EMPTY_SCORE } from '@pipit/domain/rounds';
import { buildCardContent } from '../../src/services/photoCards/cardContent.js';
import { COURSE, ROUND_SETUP } from '../support/fixtures.js';

/** Returns the content of a round of bogeys, whose first holes have `scores` instead. */
function buildContent({ scores = [], ...setup } = {}) {
  const startedAt = new Date(2027, 5, 5, 9).toISOString();
  const round = buildNewRound(COURSE, { ...ROUND_SETUP, startedAt, ...setup });
  round.scores = round.holes.map((hole, index) => ({
    ...EMPTY_SCORE,
    holeNumber: hole.number,
    strokes: 5,
    ...scores[index],
  }));
  return buildCardContent(round, 'Mina');
}

describe('buildCardContent', () => {
  test('has the total and the score to par', () => {
    expect(buildContent()).toMatchObject({ strokes: 90, toPar: '+18' });
  });

  test('says that a total is for nine holes', () => {
    expect(buildContent({ holeCount: 9 }).details).toBe('9 holes · Jun 5, 2027');
  });

  test('has the points of a Stableford round', () => {
    const { details } = buildContent({ scoringFormat: 'stableford', handicap: 0 });

    expect(details).toBe('18 pts · Jun 5, 2027');
  });

  test('highlights the four best kinds of score', () => {
    const scores = [4, 3, 3, 2, 1].map((strokes) => ({ strokes, teeResult: 'fairway' }));

    expect(buildContent({ scores }).highlights).toEqual([
      { value: '1', label: 'Ace' },
      { value: '1', label: 'Eagle' },
      { value: '2', label: 'Birdies' },
      { value: '1', label: 'Par' },
    ]);
  });

  test('leaves out putts that were not counted on every hole', () => {
    expect(buildContent({ scores: [{ putts: 2 }] }).highlights).toEqual([]);
  });

  test('leaves out a low fairway percentage', () => {
    const scores = ['fairway', 'left', 'left', 'right'].map((teeResult) => ({ teeResult }));

    expect(buildContent({ scores }).highlights).toEqual([]);
  });
});
