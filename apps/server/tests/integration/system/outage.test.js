import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { startApiServer } from '../../../apiServer.js';
import { createDatabase, isDatabaseUnavailable } from '../../../lib/database.js';
import { createLogger } from '../../../lib/logger.js';
import { connectSocket, waitUntil } from '../../support/testSockets.js';
import { startDatabaseProxy } from './databaseProxy.js';
import { setUpFixtureServer } from './fixtures.js';
import { sendRequest } from './requests.js';
import { getRoute, ROUTES } from './routeTable.js';
import { EXTERNAL_SERVICES, listLoggedSecrets, TOKENS } from './samples.js';

const directServer = setUpFixtureServer();
const logLines = [];
let proxy;
let server;

beforeAll(async () => {
  proxy = await startDatabaseProxy(directServer.config.databaseUrl);
  server = await startApiServer({
    config: { ...directServer.config, databaseUrl: proxy.databaseUrl },
    logger: createLogger('debug', { write: (line) => logLines.push(line) }),
    externalServices: EXTERNAL_SERVICES,
  });
});

afterAll(async () => {
  proxy.start();
  await server.close();
  proxy.close();
});

describe('during a database outage', () => {
  beforeAll(() => proxy.stop());

  test.each(ROUTES.filter((route) => route.path !== '/config'))('$name is 503', async (route) => {
    expect(await sendRequest(server, route)).toMatchObject({
      status: 503,
      code: 'DATABASE_UNAVAILABLE',
    });
  });

  test('a socket is not told that its session has ended', async () => {
    await expect(connectSocket(server, { token: TOKENS.owner })).rejects.toMatchObject({
      data: { code: 'DATABASE_UNAVAILABLE' },
    });
  });

  test('the logged failures hold no secret', async () => {
    await Promise.all(ROUTES.map((route) => sendRequest(server, route)));

    expect(logLines.join()).toContain('Request failed');
    expect(listLoggedSecrets(logLines)).toEqual([]);
  });
});

test('the process saves scores again after a database outage', async () => {
  const route = getRoute('PUT /rounds/:id/scores/:holeNumber');
  proxy.stop();
  await sendRequest(server, route);

  proxy.start();

  await waitUntil(async () => expect((await sendRequest(server, route)).status).toBe(200));
});

test('a query that gets no answer fails as unavailable and frees its connection', async () => {
  const config = { ...directServer.config, queryTimeoutMs: 1 };
  const database = createDatabase(config, createLogger('silent'));
  onTestFinished(database.close);

  await expect(database.queryRows('SELECT pg_sleep(600)')).rejects.toSatisfy(isDatabaseUnavailable);
  expect(database.pool.totalCount).toBe(0);
});
