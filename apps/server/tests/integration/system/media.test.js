import { rename } from 'node:fs/promises';
import { describe, expect, onTestFinished, test } from 'vitest';
import { setUpFixtureServer } from './fixtures.js';
import { sendRequest } from './requests.js';
import { getRoute } from './routeTable.js';

const MEDIA_ROUTES = [
  'GET /courses/:id/holes/:holeNumber/video',
  'GET /photo-cards/:id/image',
  'GET /swings/:id/video',
].map(getRoute);

const server = setUpFixtureServer();

describe.each(MEDIA_ROUTES)('$name', (route) => {
  const sendRange = (range) => sendRequest(server, route, { headers: { range } });

  test.each(['bytes', 'bytes=a-b', 'bytes=5-2', 'bytes=0-1,5-6', 'bytes=0-99999999999999999999'])(
    'causes no server error for Range: %s',
    async (range) => {
      expect((await sendRange(range)).status).toBeOneOf([200, 206, 416]);
    },
  );

  test('refuses a range past the end of the file', async () => {
    expect((await sendRange('bytes=5000-')).code).toBe('RANGE_NOT_SATISFIABLE');
  });

  test('lets no cache keep that refusal', async () => {
    expect((await sendRange('bytes=5000-')).headers.get('cache-control')).toBe('no-store');
  });

  test('is 404 when the file is missing from the volume', async () => {
    const { mediaDirectory } = server.config;
    await rename(mediaDirectory, `${mediaDirectory}-moved`);
    onTestFinished(() => rename(`${mediaDirectory}-moved`, mediaDirectory));

    expect(await sendRequest(server, route)).toMatchObject({
      status: 404,
      code: 'MEDIA_FILE_MISSING',
    });
  });
});
