import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import {
  createMember,
  createOrganizedEvent,
  fetchRows,
  patchEventStatus,
  playEventRound,
} from '../../support/eventFactories.js';
import { putScore } from '../../support/factories.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();

async function createClosedEvent() {
  const { organizer, event } = await createOrganizedEvent(server);
  const latePlayer = await createMember(server, event);
  const round = await playEventRound(organizer, event, [5, 4]);
  await patchEventStatus(organizer, event, 'closed').expect(200);
  return { organizer, latePlayer, event, round, finalRows: await fetchRows(organizer, event) };
}

async function fetchResultLines(user, event) {
  const { text } = await user.api.get(`/events/${event.id}/result.csv`).expect(200);
  return parse(text, { bom: true, columns: true });
}

describe('a closed event', () => {
  test('has the scores that stood at closing', async () => {
    const { finalRows } = await createClosedEvent();

    expect(finalRows).toMatchObject([{ rank: 1, playedHoleCount: 2, toPar: 1 }, { rank: null }]);
  });

  test('keeps a late score for its player', async () => {
    const { organizer, round } = await createClosedEvent();

    await putScore(organizer, round.id, 3, { strokes: 2 }).expect(200);

    expect((await organizer.api.get(`/rounds/${round.id}`)).body.scores).toHaveLength(3);
  });

  test('is unchanged by a late score', async () => {
    const { organizer, event, round, finalRows } = await createClosedEvent();

    await putScore(organizer, round.id, 3, { strokes: 2 });

    expect(await fetchRows(organizer, event)).toEqual(finalRows);
  });

  test('is unchanged by a whole round that syncs late', async () => {
    const { latePlayer, event, finalRows } = await createClosedEvent();

    await playEventRound(latePlayer, event, [3, 3]);

    expect(await fetchRows(latePlayer, event)).toEqual(finalRows);
  });

  test('is unchanged by a deleted round', async () => {
    const { organizer, event, round, finalRows } = await createClosedEvent();

    await organizer.api.delete(`/rounds/${round.id}`).expect(204);

    expect(await fetchRows(organizer, event)).toEqual(finalRows);
  });

  test('is unchanged by closing it again', async () => {
    const { organizer, event, round, finalRows } = await createClosedEvent();
    await putScore(organizer, round.id, 3, { strokes: 2 });

    await patchEventStatus(organizer, event, 'closed').expect(200);

    expect(await fetchRows(organizer, event)).toEqual(finalRows);
  });

  test('counts late scores once it is reopened', async () => {
    const { organizer, event, round } = await createClosedEvent();
    await putScore(organizer, round.id, 3, { strokes: 2 });

    await patchEventStatus(organizer, event, 'open').expect(200);

    expect((await fetchRows(organizer, event))[0]).toMatchObject({ playedHoleCount: 3, toPar: -1 });
  });

  test('says that countback decided a nine-hole tie', async () => {
    const { organizer, event } = await createOrganizedEvent(server, {
      holeCount: 9,
      usesCountback: true,
    });
    const player = await createMember(server, event);
    await playEventRound(organizer, event, [3, 4, 4, 4, 4, 4, 4, 4, 4]);
    await playEventRound(player, event, [4, 4, 4, 4, 4, 4, 4, 4, 3]);

    await patchEventStatus(organizer, event, 'closed');

    expect((await fetchRows(player, event))[0]).toMatchObject({
      userId: player.id,
      countbackHoleCount: 6,
    });
  });
});

describe('GET /events/:id/result.csv', () => {
  test('has the position, totals and strokes of each card', async () => {
    const { organizer, event } = await createOrganizedEvent(server, {
      scoringFormat: 'stableford',
    });
    await playEventRound(organizer, event, [3, 4], { startHole: 10 });
    await patchEventStatus(organizer, event, 'closed');

    expect(await fetchResultLines(organizer, event)).toMatchObject([
      {
        Position: '1',
        Player: organizer.displayName,
        'To par': '-1',
        Points: '5',
        'Hole 1': '',
        'Hole 10': '3',
      },
    ]);
  });

  test('keeps a name that looks like a formula as text', async () => {
    const { organizer, event } = await createOrganizedEvent(server);
    await createMember(server, event, { displayName: '=1+1' });
    await patchEventStatus(organizer, event, 'closed');

    expect((await fetchResultLines(organizer, event))[1].Player).toBe("'=1+1");
  });

  test('is refused while the event is open', async () => {
    const { organizer, event } = await createOrganizedEvent(server);

    expect((await organizer.api.get(`/events/${event.id}/result.csv`)).body.error.code).toBe(
      'EVENT_OPEN',
    );
  });
});
