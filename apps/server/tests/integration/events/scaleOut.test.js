import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
// eslint-disable-next-line import-x/no-relative-packages -- benchmarks/ is not a package
import { API_ENTRY_URL, startServerProcess } from '../../../../../benchmarks/support/processes.js';
import {
  createMember,
  createMessage,
  createOrganizedEvent,
  fetchMessages,
  fetchRows,
  playEventRound,
  postMessage,
} from '../../support/eventFactories.js';
import { putScore } from '../../support/factories.js';
import { setUpTestServer } from '../../support/testServer.js';
import { drainSocket, joinSocket, waitForPayload, waitUntil } from '../../support/testSockets.js';

const server = setUpTestServer();

function startOtherProcess() {
  return startServerProcess(API_ENTRY_URL, {
    DATABASE_URL: server.config.databaseUrl,
    DATABASE_POOL_SIZE: '3',
    MEDIA_DIRECTORY: server.config.mediaDirectory,
  });
}

/** Returns `user` with an `api` that talks to `apiProcess`. */
function routeUser(user, apiProcess) {
  return { ...user, api: supertest.agent(apiProcess.url).auth(user.token, { type: 'bearer' }) };
}

describe('a lost notification', () => {
  // Writing straight to the database changes it without notifying any process.

  test('of a name change is repaired with a leaderboard', async () => {
    const { organizer, event } = await createOrganizedEvent(server);
    const socket = await joinSocket(server, organizer, event);

    await server.database.queryRows(`UPDATE users SET display_name = 'New' WHERE id = $1`, [
      organizer.id,
    ]);

    await waitForPayload(socket, 'leaderboard', { rows: [{ displayName: 'New' }] });
  });

  test('of a chat change is repaired with chat:refetch', async () => {
    const { organizer, event } = await createOrganizedEvent(server);
    await createMessage(organizer, event);
    const socket = await joinSocket(server, organizer, event);

    await server.database.queryRows('UPDATE chat_messages SET text = NULL WHERE event_id = $1', [
      event.id,
    ]);

    await waitForPayload(socket, 'chat:refetch', { eventId: event.id });
  });

  test('of a revoked session is repaired by disconnecting its socket', async () => {
    const { organizer, event } = await createOrganizedEvent(server);
    const socket = await joinSocket(server, organizer, event);

    await server.database.queryRows('DELETE FROM sessions WHERE user_id = $1', [organizer.id]);

    await waitUntil(() => expect(socket.connected).toBe(false));
  });
});

describe('a killed process', () => {
  test('loses no score or message that it acknowledged', async () => {
    const killedProcess = await startOtherProcess();
    onTestFinished(() => killedProcess.stop('SIGKILL'));
    const { organizer, event } = await createOrganizedEvent(server);
    await playEventRound(routeUser(organizer, killedProcess), event, [3, 3]);
    const message = await createMessage(routeUser(organizer, killedProcess), event);

    await killedProcess.stop('SIGKILL');

    expect(await fetchRows(organizer, event)).toMatchObject([{ playedHoleCount: 2, toPar: -2 }]);
    expect(await fetchMessages(organizer, event)).toEqual([message]);
  });
});

describe('with two processes', () => {
  let otherProcess;

  beforeAll(async () => {
    otherProcess = await startOtherProcess();
  });
  afterAll(() => otherProcess.stop());

  async function watchFromOtherProcess() {
    const { organizer, event } = await createOrganizedEvent(server);
    const spectator = await createMember(server, event, { role: 'gallery' });
    return {
      organizer,
      event,
      spectator,
      socket: await joinSocket(otherProcess, spectator, event),
    };
  }

  test('a score crosses between them', async () => {
    const { organizer, event, socket } = await watchFromOtherProcess();

    await playEventRound(organizer, event, [3]);

    await waitForPayload(socket, 'score:update', { holeNumber: 1, strokes: 3 });
  });

  test('a message of the largest size crosses between them', async () => {
    const { organizer, event, socket } = await watchFromOtherProcess();

    const message = await createMessage(organizer, event, '🏌'.repeat(500));

    await waitForPayload(socket, 'chat:message', message);
  });

  test('a read from one includes the write just made through the other', async () => {
    const { organizer, event } = await watchFromOtherProcess();

    await playEventRound(organizer, event, [3]);

    expect(await fetchRows(routeUser(organizer, otherProcess), event)).toMatchObject([
      { toPar: -1 },
    ]);
  });

  test('a member removed through one gets no message from the other', async () => {
    const { organizer, event, spectator, socket } = await watchFromOtherProcess();
    const organizerSocket = await joinSocket(otherProcess, organizer, event);
    await organizer.api.delete(`/events/${event.id}/members/${spectator.id}`);

    await waitForPayload(organizerSocket, 'chat:message', await createMessage(organizer, event));
    await drainSocket(socket);

    expect(socket.listPayloads('chat:message')).toEqual([]);
  });

  test('signing out through one disconnects the socket on the other', async () => {
    const { spectator, socket } = await watchFromOtherProcess();

    await spectator.api.delete('/auth/session');

    await waitUntil(() => expect(socket.connected).toBe(false));
  });

  test('a socket converges after every database connection drops', async () => {
    const { organizer, event, socket } = await watchFromOtherProcess();
    const round = await playEventRound(organizer, event, [3]);

    await server.database.queryRows(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = current_database() AND pid <> pg_backend_pid()`,
    );
    await waitUntil(async () => {
      await putScore(organizer, round.id, 2, { strokes: 3 }).expect(200);
      await postMessage(organizer, event, { id: 'retried', text: 'Back again' }).expect(201);
    });

    await waitForPayload(socket, 'leaderboard', { rows: [{ playedHoleCount: 2, toPar: -2 }] });
    await waitUntil(() =>
      expect(
        socket.packets.some(({ name }) => ['chat:message', 'chat:refetch'].includes(name)),
      ).toBe(true),
    );
  });
});
