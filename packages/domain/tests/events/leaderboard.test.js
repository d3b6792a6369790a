import { describe, expect, test } from 'vitest';
import { listRoundParticipants } from '../../events/index.js';
import { buildHoles, buildRound } from '../rounds/builders.js';
import { buildFullCard, buildParticipant, buildRows, listPositions } from './builders.js';

const CLOSED = { status: 'closed' };
const COUNTBACK = { status: 'closed', usesCountback: true };

describe('a live leaderboard', () => {
  test('orders by the score against par of the holes played', () => {
    const participants = [buildParticipant('Ana', [5]), buildParticipant('Ben', [4, 4, 3])];

    expect(listPositions(participants)).toEqual(['1 Ben', '2 Ana']);
  });

  test('lists an equal score with fewer holes remaining first', () => {
    const participants = [buildParticipant('Ana', [4]), buildParticipant('Ben', [4, 4])];

    expect(listPositions(participants)).toEqual(['T1 Ben', 'T1 Ana']);
  });

  test('lists an equal score on the same hole in join order', () => {
    const participants = [buildParticipant('Zoe', [4]), buildParticipant('Ana', [4])];

    expect(listPositions(participants)).toEqual(['T1 Zoe', 'T1 Ana']);
  });

  test('skips the ranks that a tie takes up', () => {
    const participants = [
      buildParticipant('Ana', [4]),
      buildParticipant('Ben', [4]),
      buildParticipant('Cy', [5]),
    ];

    expect(listPositions(participants)).toEqual(['T1 Ana', 'T1 Ben', '3 Cy']);
  });

  test('lists a player with no holes unranked, after those with scores', () => {
    const participants = [buildParticipant('Ana', []), buildParticipant('Ben', [9])];

    expect(listPositions(participants)).toEqual(['1 Ben', '– Ana']);
  });

  test('lists an abandoned round last, as WD', () => {
    const participants = [
      buildParticipant('Ana', [3], { status: 'abandoned' }),
      buildParticipant('Ben', []),
    ];

    expect(listPositions(participants)).toEqual(['– Ben', 'WD Ana']);
  });

  test('orders a net event by the score after handicap strokes', () => {
    const participants = [
      buildParticipant('Ana', [4, 4]),
      buildParticipant('Ben', [5, 5], { handicap: 36 }),
    ];

    expect(listPositions(participants, { scoringFormat: 'net' })).toEqual(['1 Ben', '2 Ana']);
  });

  test('orders a Stableford event by points against two a hole', () => {
    const participants = [buildParticipant('Ana', [4, 4, 4, 4]), buildParticipant('Ben', [3])];

    expect(listPositions(participants, { scoringFormat: 'stableford' })).toEqual([
      '1 Ben',
      '2 Ana',
    ]);
  });

  test('does not apply countback', () => {
    const participants = [
      buildParticipant('Ana', buildFullCard({ 1: 3 })),
      buildParticipant('Ben', buildFullCard({ 18: 3 })),
    ];

    expect(listPositions(participants, { usesCountback: true })).toEqual(['T1 Ana', 'T1 Ben']);
  });
});

describe('a final result', () => {
  test.each(['stroke', 'net', 'stableford'])(
    'freezes the live %s order, unfinished cards included',
    (scoringFormat) => {
      const participants = [
        buildParticipant('Ana', buildFullCard()),
        buildParticipant('Ben', Array(17).fill(3)),
      ];

      expect(listPositions(participants, { ...CLOSED, scoringFormat })).toEqual(['1 Ben', '2 Ana']);
    },
  );

  test('gives a countback to the complete card of a tie', () => {
    const participants = [buildParticipant('Ana', [4]), buildParticipant('Ben', buildFullCard())];

    expect(listPositions(participants, COUNTBACK)).toEqual(['1 Ben', '2 Ana']);
  });

  test('leaves a tie when the organizer did not choose countback', () => {
    const participants = [
      buildParticipant('Ana', buildFullCard({ 1: 3 })),
      buildParticipant('Ben', buildFullCard({ 18: 3 })),
    ];

    expect(listPositions(participants, CLOSED)).toEqual(['T1 Ana', 'T1 Ben']);
  });
});

describe('countback', () => {
  test.each([
    { earlierBirdie: 9, laterBirdie: 10, countbackHoleCount: 9 },
    { earlierBirdie: 12, laterBirdie: 13, countbackHoleCount: 6 },
    { earlierBirdie: 15, laterBirdie: 16, countbackHoleCount: 3 },
    { earlierBirdie: 17, laterBirdie: 18, countbackHoleCount: 1 },
  ])(
    'decides on the last $countbackHoleCount',
    ({ earlierBirdie, laterBirdie, countbackHoleCount }) => {
      const participants = [
        buildParticipant('Ana', buildFullCard({ [earlierBirdie]: 3 })),
        buildParticipant('Ben', buildFullCard({ [laterBirdie]: 3 })),
      ];

      expect(buildRows(participants, COUNTBACK)).toMatchObject([
        { displayName: 'Ben', rank: 1, countbackHoleCount },
        { displayName: 'Ana', rank: 2, countbackHoleCount },
      ]);
    },
  );

  test("uses the course's last holes for a player who started on hole 10", () => {
    const holes = [...buildHoles().slice(9), ...buildHoles().slice(0, 9)];
    const participants = [
      buildParticipant('Ana', buildFullCard({ 10: 3 })),
      buildParticipant('Ben', buildFullCard({ 18: 3 }), { holes }),
    ];

    expect(listPositions(participants, COUNTBACK)).toEqual(['1 Ben', '2 Ana']);
  });

  test('deducts half the handicap from the last nine in a net event', () => {
    const participants = [
      buildParticipant('Ana', buildFullCard()),
      buildParticipant('Ben', buildFullCard({ 1: 5 }), { handicap: 1 }),
    ];

    expect(buildRows(participants, { ...COUNTBACK, scoringFormat: 'net' })[0]).toMatchObject({
      displayName: 'Ben',
      countbackHoleCount: 9,
    });
  });

  test('compares points in a Stableford event', () => {
    const participants = [
      buildParticipant('Ana', buildFullCard({ 18: 6 })),
      buildParticipant('Ben', buildFullCard({ 10: 9 })),
    ];

    expect(listPositions(participants, { ...COUNTBACK, scoringFormat: 'stableford' })).toEqual([
      '1 Ben',
      '2 Ana',
    ]);
  });

  test('leaves cards tied that match on every step', () => {
    const participants = [
      buildParticipant('Ana', buildFullCard({ 1: 3 })),
      buildParticipant('Ben', buildFullCard({ 2: 3 })),
    ];

    expect(listPositions(participants, COUNTBACK)).toEqual(['T1 Ana', 'T1 Ben']);
  });

  test('does not mark an outright winner', () => {
    const participants = [
      buildParticipant('Ana', buildFullCard({ 18: 3 })),
      buildParticipant('Ben', buildFullCard()),
    ];

    expect(buildRows(participants, COUNTBACK)[0]).not.toHaveProperty('countbackHoleCount');
  });
});

describe('an abandoned round', () => {
  test('withdraws only the guests whose cards are incomplete', () => {
    const buildGuest = (displayName, strokesByHole) => ({
      displayName,
      handicap: null,
      scores: buildRound({ scores: strokesByHole.map((strokes) => ({ strokes })) }).scores,
    });
    const guests = [buildGuest('Ana', buildFullCard()), buildGuest('Ben', [4])];

    expect(listRoundParticipants(buildRound({ status: 'abandoned', guests }))).toMatchObject([
      { guestName: null, isWithdrawn: true },
      { guestName: 'Ana', isWithdrawn: false },
      { guestName: 'Ben', isWithdrawn: true },
    ]);
  });
});
