import { readdir, rename, writeFile } from 'node:fs/promises';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { listStoredRows, setUpFixtureServer } from './fixtures.js';
import { sendRequest } from './requests.js';
import { getRoute } from './routeTable.js';

vi.mock('node:fs/promises', { spy: true });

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

describe('a photo card that fills the media volume', () => {
  async function putCardOnFullVolume() {
    const { writeFile: writeRealFile } = await vi.importActual('node:fs/promises');
    writeFile.mockImplementationOnce(async (filePath) => {
      await writeRealFile(filePath, 'partial');
      throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    });
    return sendRequest(server, { ...getRoute('PUT /photo-cards/:id'), params: { id: 'new-card' } });
  }

  test('gets MEDIA_STORAGE_FULL', async () => {
    expect(await putCardOnFullVolume()).toMatchObject({ status: 503, code: 'MEDIA_STORAGE_FULL' });
  });

  test('leaves no row', async () => {
    await putCardOnFullVolume();

    expect(await listStoredRows(server)).toEqual(server.fixtureRows);
  });

  test('leaves no partial file', async () => {
    await putCardOnFullVolume();

    const filePaths = await readdir(server.config.mediaDirectory, { recursive: true });
    expect(filePaths.join()).not.toContain('new-card');
  });
});
