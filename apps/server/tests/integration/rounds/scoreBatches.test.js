import { scoreSchema } from '@pipit/domain/rounds';
import { beforeAll, describe, expect, test } from 'vitest';
import { saveScore } from '../../../services/scores.service.js';
import { createRound, createUser, UPDATED_AT } from '../../support/factories.js';
import { setUpTestServer } from '../../support/testServer.js';

const LATER = '2027-06-12T10:00:00.000Z';

const server = setUpTestServer();
let user;

beforeAll(async () => {
  user = await createUser(server);
});

function buildWrite(round, { userId = user.id, ...fields }) {
  const score = scoreSchema.parse({ updatedAt: UPDATED_AT, ...fields });
  return { userId, roundId: round.id, guestId: null, holeNumber: 1, score };
}

/** Saves `writes` in one event-loop turn, and returns each one's strokes or error code. */
function saveBatch(writes) {
  return Promise.all(
    writes.map((write) =>
      saveScore(server.dependencies, write).then(
        (score) => score.strokes,
        (error) => error.code,
      ),
    ),
  );
}

describe('scores that share a batch', () => {
  test('are each stored in their own round', async () => {
    const rounds = [await createRound(user), await createRound(user)];

    await saveBatch([buildWrite(rounds[0], { strokes: 4 }), buildWrite(rounds[1], { strokes: 7 })]);

    const responses = await Promise.all(rounds.map(({ id }) => user.api.get(`/rounds/${id}`)));
    expect(responses.map(({ body }) => body.scores[0].strokes)).toEqual([4, 7]);
  });

  test('all return the latest score of their hole', async () => {
    const round = await createRound(user);

    const results = await saveBatch([
      buildWrite(round, { strokes: 4 }),
      buildWrite(round, { strokes: 5, updatedAt: LATER }),
      buildWrite(round, { strokes: 6 }),
    ]);

    expect(results).toEqual([5, 5, 5]);
  });

  test('are saved beside a write that is refused', async () => {
    const round = await createRound(user);
    const otherUser = await createUser(server);

    const results = await saveBatch([
      buildWrite(round, { strokes: 4 }),
      buildWrite(round, { strokes: 9, updatedAt: LATER, userId: otherUser.id }),
    ]);

    expect(results).toEqual([4, 'ROUND_NOT_FOUND']);
  });
});
