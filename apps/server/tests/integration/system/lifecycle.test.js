import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { startApiServer } from '../../../apiServer.js';
import { createExternalServices } from '../../../lib/externalServices.js';
import { createLogger } from '../../../lib/logger.js';
import { setUpTestServer } from '../../support/testServer.js';

const ENTRY_PATH = path.join(import.meta.dirname, '../../../server.js');

const UPGRADE_HEADERS = [
  'Connection: Upgrade',
  'Upgrade: websocket',
  'Sec-WebSocket-Version: 13',
  `Sec-WebSocket-Key: ${btoa('0123456789abcdef')}`,
];

const server = setUpTestServer();

function startSecondServer(configChanges) {
  return startApiServer({
    config: { ...server.config, ...configChanges },
    logger: createLogger('silent'),
    externalServices: createExternalServices({}),
  });
}

describe('start-up', () => {
  async function runEntryPoint(environment) {
    const { databaseUrl, mediaDirectory } = server.config;
    const run = promisify(execFile)(process.execPath, [ENTRY_PATH], {
      env: { DATABASE_URL: databaseUrl, MEDIA_DIRECTORY: mediaDirectory, ...environment },
    });
    onTestFinished(() => {
      run.child.kill();
    });
    return run;
  }

  test('exits with status 1 and one line when the port is busy', async () => {
    await expect(runEntryPoint({ PORT: new URL(server.url).port })).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^.*address already in use.*\n$/),
    });
  });

  test('fails when MEDIA_DIRECTORY cannot be written', async () => {
    await expect(startSecondServer({ mediaDirectory: ENTRY_PATH })).rejects.toThrow(
      /^MEDIA_DIRECTORY .* is not writable/,
    );
  });

  test('names a pending migration', async () => {
    const renameMigration = (...names) =>
      server.database.queryRows('UPDATE schema_migrations SET name = $2 WHERE name = $1', names);
    await renameMigration('0001_create_accounts', 'other');
    onTestFinished(() => renameMigration('other', '0001_create_accounts'));

    await expect(startSecondServer()).rejects.toThrow(/0001_create_accounts.*npm run migrate/);
  });
});

describe('shutdown', () => {
  test('lets a running request finish', async () => {
    const { url, close } = await startSecondServer();
    const registration = request(`${url}/auth/register`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(registration, 'continue');

    const closePromise = close();
    registration.end('{"email":"mina@example.com","password":"long password","displayName":"M"}');
    const [response] = await once(registration, 'response');
    response.resume();
    await closePromise;

    expect(response.statusCode).toBe(201);
  });

  // With timers frozen, a shutdown that waits for a connection's timeout never ends.
  test.each([
    ['an idle keep-alive connection', ['GET /health HTTP/1.1']],
    [
      'a WebSocket whose phone has lost its signal',
      ['GET /socket.io/?EIO=4&transport=websocket HTTP/1.1', ...UPGRADE_HEADERS],
    ],
  ])('does not wait for %s or an unused connection', async (description, requestLines) => {
    const { url, close } = await startSecondServer();
    const unusedSocket = connect(new URL(url).port).resume();
    await once(unusedSocket, 'connect');
    const socket = connect(new URL(url).port);
    socket.write([...requestLines, 'Host: localhost', '\r\n'].join('\r\n'));
    await once(socket, 'data');
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    onTestFinished(() => vi.useRealTimers());

    await Promise.all([close(), once(socket, 'close'), once(unusedSocket, 'close')]);

    expect([socket.destroyed, unusedSocket.destroyed]).toEqual([true, true]);
  });
});
