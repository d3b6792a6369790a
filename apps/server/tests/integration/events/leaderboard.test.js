import { describe, expect, test } from 'vitest';
import {
  createMember,
  createOrganizedEvent,
  enterStrokes,
  fetchRows,
  playEventRound,
} from '../../support/eventFactories.js';
import { putScore } from '../../support/factories.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();

const GUEST = { id: 'ana', displayName: 'Ana', handicap: 18 };

describe('GET /events/:id/leaderboard', () => {
  test('orders equal scores by join time', async () => {
    const { organizer, event } = await createOrganizedEvent(server);
    const player = await createMember(server, event);
    await playEventRound(player, event, [4]);
    await playEventRound(organizer, event, [4]);

    expect(await fetchRows(player, event)).toMatchObject([
      { userId: organizer.id, rank: 1, isTied: true },
      { userId: player.id, rank: 1, isTied: true },
    ]);
  });

  test('does not list a gallery member', async () => {
    const { organizer, event } = await createOrganizedEvent(server);
    const spectator = await createMember(server, event, { role: 'gallery' });

    expect(await fetchRows(spectator, event)).toMatchObject([{ userId: organizer.id, rank: null }]);
  });

  test('lists a guest with their own handicap and no userId', async () => {
    const { organizer, event } = await createOrganizedEvent(server, {
      scoringFormat: 'stableford',
    });
    const round = await playEventRound(organizer, event, [4], { guests: [GUEST] });
    await enterStrokes(organizer, round, [4], GUEST.id);

    expect((await fetchRows(organizer, event))[0]).toMatchObject({
      displayName: 'Ana',
      userId: null,
      isGuest: true,
      stablefordPoints: 3,
    });
  });

  test('tells apart guests who have the same ID in two rounds', async () => {
    const { organizer, event } = await createOrganizedEvent(server);
    await playEventRound(organizer, event, [], { guests: [GUEST] });
    await playEventRound(await createMember(server, event), event, [], { guests: [GUEST] });

    const rows = await fetchRows(organizer, event);

    expect(new Set(rows.map((row) => row.participantId)).size).toBe(4);
  });

  test("applies the organizer's allowance", async () => {
    const { organizer, event } = await createOrganizedEvent(server, {
      scoringFormat: 'net',
      allowancePercent: 50,
    });
    await playEventRound(organizer, event, [5, 5, 5, 5], { handicap: 4 });

    expect(await fetchRows(organizer, event)).toMatchObject([{ toPar: 4, netToPar: 2 }]);
  });
});

describe('a leaderboard that was already read', () => {
  async function readLeaderboardOnce(strokesByHole, roundFields) {
    const { organizer, event } = await createOrganizedEvent(server);
    const round = await playEventRound(organizer, event, strokesByHole, roundFields);
    await fetchRows(organizer, event);
    return { organizer, event, round };
  }

  test('shows a corrected score', async () => {
    const { organizer, event, round } = await readLeaderboardOnce([6]);

    await putScore(organizer, round.id, 1, { strokes: 3, updatedAt: '2027-06-12T10:00:00Z' });

    expect(await fetchRows(organizer, event)).toMatchObject([{ toPar: -1 }]);
  });

  test('shows a new display name', async () => {
    const { organizer, event } = await readLeaderboardOnce([4]);

    await organizer.api.patch('/me').send({ displayName: 'Mina O.' });

    expect(await fetchRows(organizer, event)).toMatchObject([{ displayName: 'Mina O.' }]);
  });

  test('shows an abandoned round as withdrawn', async () => {
    const { organizer, event, round } = await readLeaderboardOnce([4]);

    await organizer.api.patch(`/rounds/${round.id}`).send({ status: 'abandoned' });

    expect(await fetchRows(organizer, event)).toMatchObject([{ rank: null, isWithdrawn: true }]);
  });

  test('shows a round deleted after scoring as withdrawn', async () => {
    const { organizer, event, round } = await readLeaderboardOnce([4]);

    await organizer.api.delete(`/rounds/${round.id}`);

    expect(await fetchRows(organizer, event)).toMatchObject([{ rank: null, isWithdrawn: true }]);
  });

  test('shows the round that replaced an unscored one', async () => {
    const { organizer, event, round } = await readLeaderboardOnce([], { guests: [GUEST] });

    await organizer.api.delete(`/rounds/${round.id}`);
    await playEventRound(organizer, event);

    expect(await fetchRows(organizer, event)).toMatchObject([{ userId: organizer.id }]);
  });

  test('shows each player their own write while others write at the same time', async () => {
    const { event } = await readLeaderboardOnce([]);
    const players = await Promise.all(Array.from({ length: 6 }, () => createMember(server, event)));

    async function scoreAndReadBack(player) {
      const round = await playEventRound(player, event);
      const holeCounts = [];
      for (const holeNumber of [1, 2, 3, 4, 5]) {
        await putScore(player, round.id, holeNumber, { strokes: 4 });
        const rows = await fetchRows(player, event);
        holeCounts.push(rows.find((row) => row.userId === player.id).playedHoleCount);
      }
      return holeCounts;
    }

    expect(await Promise.all(players.map(scoreAndReadBack))).toEqual(
      players.map(() => [1, 2, 3, 4, 5]),
    );
  });
});

describe('GET /events/:id/cards/:participantId', () => {
  test("shows another member's strokes but not their putts", async () => {
    const { organizer, event } = await createOrganizedEvent(server);
    const round = await playEventRound(organizer, event);
    await putScore(organizer, round.id, 1, { strokes: 5, putts: 3 });
    const spectator = await createMember(server, event, { role: 'gallery' });

    const { body } = await spectator.api.get(`/events/${event.id}/cards/${organizer.id}`);

    expect([body.holes[0].strokes, body.holes[0].putts]).toEqual([5, undefined]);
  });
});
