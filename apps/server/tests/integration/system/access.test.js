import { EventEmitter } from 'node:events';
import { describe, expect, test } from 'vitest';
import { createApp } from '../../../app.js';
import { registerSocketHandlers } from '../../../realtime/socketHandlers.js';
import { connectSocket } from '../../support/testSockets.js';
import { listStoredRows, setUpFixtureServer } from './fixtures.js';
import { sendRequest } from './requests.js';
import { listRoutes, ROUTES, SOCKET_EVENTS } from './routeTable.js';
import { listLoggedSecrets, TOKENS } from './samples.js';

const server = setUpFixtureServer();

function listRouteNames(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (route) {
      return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
    }
    return handle.stack ? listRouteNames(handle) : [];
  });
}

async function expectRefusal(route, token, expectedStatus) {
  expect((await sendRequest(server, route, { token })).status).toBe(expectedStatus);
  if (!route.prerequisite) {
    expect(await listStoredRows(server)).toEqual(server.fixtureRows);
  }
}

describe('the route table', () => {
  test('has a row for every route of the app', () => {
    const routeNames = listRouteNames(createApp(server.dependencies).router);

    expect(ROUTES.map((route) => route.name).sort()).toEqual(routeNames.sort());
  });

  test('has a row for every socket event that the server handles', () => {
    const socket = Object.assign(new EventEmitter(), { data: {}, join: () => {} });

    registerSocketHandlers(socket, server.dependencies);

    expect(SOCKET_EVENTS.map((event) => event.name)).toEqual(socket.eventNames());
  });
});

describe('for the owner', () => {
  test.each(ROUTES)('$name succeeds without logging a secret', async (route) => {
    expect((await sendRequest(server, route)).code).toBeUndefined();
    expect(listLoggedSecrets(server.logLines)).toEqual([]);
  });
});

describe('without a session', () => {
  test.each(ROUTES.filter((route) => route.access !== 'public'))('$name is 401', (route) =>
    expectRefusal(route, null, 401),
  );
});

describe('for another user', () => {
  const selfRoutes = Object.groupBy(listRoutes('self'), ({ method }) =>
    method === 'GET' ? 'reads' : 'writes',
  );

  test.each(listRoutes('owner', 'member', 'organizer'))('$name is 404', (route) =>
    expectRefusal(route, TOKENS.nonmember, 404),
  );

  test.each(listRoutes('owner'))('$name is 404 although they share an event', (route) =>
    expectRefusal(route, TOKENS.player, 404),
  );

  test.each(selfRoutes.reads)("$name returns none of the owner's data", async (route) => {
    expect(await sendRequest(server, route, { token: TOKENS.nonmember })).toMatchObject({
      status: 200,
      text: expect.not.stringContaining('owner'),
    });
  });

  test.each(selfRoutes.writes)("$name changes none of the owner's data", async (route) => {
    const isOwnerRow = (row) => row.includes('owner');

    await sendRequest(server, route, { token: TOKENS.nonmember });

    const storedRows = await listStoredRows(server);
    expect(storedRows.filter(isOwnerRow)).toEqual(server.fixtureRows.filter(isOwnerRow));
  });
});

describe('with the wrong role', () => {
  describe.each(['player', 'gallery'])('of %s', (role) => {
    test.each(listRoutes('organizer'))('$name is 403', (route) =>
      expectRefusal(route, TOKENS[role], 403),
    );
  });

  test.each(listRoutes('scanner'))('$name is 401 with a session token', (route) =>
    expectRefusal(route, TOKENS.owner, 401),
  );
});

describe.each(SOCKET_EVENTS)('the socket event $name', ({ name, body }) => {
  test('is refused once the session has ended', async () => {
    const socket = await connectSocket(server, { token: TOKENS.owner });
    await server.database.queryRows('DELETE FROM sessions');

    // The periodic session check may disconnect the socket first, which rejects the promise.
    const { ok } = await socket.emitWithAck(name, body).catch(() => ({ ok: false }));

    expect(ok).toBe(false);
  });

  test('is refused for a non-member', async () => {
    const socket = await connectSocket(server, { token: TOKENS.nonmember });

    expect((await socket.emitWithAck(name, body)).error.code).toBe('EVENT_NOT_FOUND');
  });

  test('keeps the stored role of a gallery member who claims to be a player', async () => {
    const socket = await connectSocket(server, { token: TOKENS.gallery });

    const { ok } = await socket.emitWithAck(name, { ...body, role: 'player' });

    expect(ok).toBe(true);
    expect((await listStoredRows(server)).join()).not.toContain('gallery,player');
  });
});
