import { once } from 'node:events';
import fs from 'node:fs';
import { request as createRequest } from 'node:http';
import { Writable } from 'node:stream';
import { json } from 'node:stream/consumers';
import { SWING_VIDEO_LIMITS } from '@pipit/domain/swings';
import { nanoid } from 'nanoid';
import { afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { TEMPORARY_MEDIA_PATH } from '../../../lib/mediaStore.js';
import { createUser } from '../../support/factories.js';
import { setUpSwingVideos } from '../../support/swingVideos.js';
import { setUpTestServer } from '../../support/testServer.js';
import { listMediaFiles, uploadSwing, waitForNoMediaFiles, waitUntil } from './swingRequests.js';

const FORM_TYPE = 'multipart/form-data; boundary=boundary';
const FILE_PART_HEADER =
  '--boundary\r\nContent-Disposition: form-data; name="video"; filename="swing.mp4"\r\n\r\n';

const server = setUpTestServer();
const videos = setUpSwingVideos();
let videoPath;
let user;

beforeAll(async () => {
  videoPath = await videos.createBlankVideo();
});

beforeEach(async () => {
  user = await createUser(server);
});

/** Starts an upload whose body stays open. */
function startUpload(headers = {}) {
  const request = createRequest(`${server.url}/swings`, {
    method: 'POST',
    headers: { authorization: `Bearer ${user.token}`, 'content-type': FORM_TYPE, ...headers },
  });
  request.write(`${FILE_PART_HEADER}first bytes of the video`);
  return request;
}

async function readErrorResponse(request) {
  const [response] = await once(request, 'response');
  const { error } = await json(response);
  request.destroy();
  return { status: response.statusCode, ...error };
}

describe('POST /swings', () => {
  test('returns an analyzing swing', async () => {
    expect(await uploadSwing(user, videoPath)).toMatchObject({
      id: expect.any(String),
      status: 'analyzing',
      phases: [],
      thumbnailPath: null,
    });
  });

  test('creates one swing from two concurrent uploads with the same id', async () => {
    const id = nanoid();

    await Promise.all([1, 2].map(() => uploadSwing(user, videoPath, { id })));

    expect((await user.api.get('/swings')).body.items).toMatchObject([{ id }]);
  });

  test('dates a late upload by its createdAt', async () => {
    const createdAt = '2026-06-09T17:20:04.000Z';

    expect(await uploadSwing(user, videoPath, { createdAt })).toMatchObject({ createdAt });
  });

  test('accepts portrait 4K', async () => {
    const filePath = await videos.createBlankVideo({ size: '2160x3840' });

    expect((await uploadSwing(user, filePath)).status).toBe('analyzing');
  });
});

describe('POST /swings leaves no file', () => {
  afterEach(async () => {
    vi.restoreAllMocks();
    await waitForNoMediaFiles(server, TEMPORARY_MEDIA_PATH);
    expect(await listMediaFiles(server, user.id)).toEqual([]);
  });

  async function postVideo(file, fields = {}, fieldName = 'video') {
    const { status, body } = await user.api
      .post('/swings')
      .field(fields)
      .attach(fieldName, file, 'swing.mp4');
    return { status, ...body.error };
  }

  test('without a session', async () => {
    await server.api.post('/swings').attach('video', videoPath).expect(401);
  });

  test('for a file that is not a video', async () => {
    expect(await postVideo(Buffer.from('not a video'))).toMatchObject({
      status: 400,
      code: 'UNREADABLE_VIDEO',
      message: 'video: must be an MP4, MOV or WebM video',
    });
  });

  test.each([
    [{ durationSeconds: 61 }, 'VIDEO_TOO_LONG'],
    [{ size: '4098x64' }, 'VIDEO_RESOLUTION_TOO_HIGH'],
  ])('for a video with %o', async (format, code) => {
    expect(await postVideo(await videos.createBlankVideo(format))).toMatchObject({
      status: 413,
      code,
    });
  });

  test('for a declared size past the limit, without waiting for the body', async () => {
    const request = startUpload({ 'content-length': 2 * SWING_VIDEO_LIMITS.maxSizeBytes });

    expect(await readErrorResponse(request)).toMatchObject({
      status: 413,
      message: 'video exceeds the limit of 200 MB',
    });
  });

  test('for a chunked body past the limit', async () => {
    const request = startUpload();
    request.write(Buffer.alloc(SWING_VIDEO_LIMITS.maxSizeBytes));
    request.end('\r\n--boundary--\r\n');

    expect(await readErrorResponse(request)).toMatchObject({ status: 413, code: 'FILE_TOO_LARGE' });
  });

  test('for an upload that the client aborts', async () => {
    const request = startUpload();
    await waitUntil(async () =>
      expect(await listMediaFiles(server, TEMPORARY_MEDIA_PATH)).toHaveLength(1),
    );

    await once(request.destroy(), 'error');
  });

  test('for a file in another field', async () => {
    expect(await postVideo(videoPath, {}, 'movie')).toMatchObject({
      status: 400,
      code: 'INVALID_INPUT',
    });
  });

  test('for a form that ends in the middle of the file', async () => {
    await user.api.post('/swings').type(FORM_TYPE).send(`${FILE_PART_HEADER}truncated`).expect(400);
  });

  test('for a JSON body', async () => {
    await user.api.post('/swings').send({ video: 'swing.mp4' }).expect(400);
  });

  test('for an id that is a path', async () => {
    expect(await postVideo(videoPath, { id: '../other' })).toMatchObject({
      status: 400,
      fieldErrors: { id: [expect.any(String)] },
    });
  });

  test("for the id of another user's swing", async () => {
    const { id } = await uploadSwing(await createUser(server), videoPath);

    expect(await postVideo(videoPath, { id })).toMatchObject({ status: 404 });
  });

  test('for an id that was deleted while the upload was in transit', async () => {
    const id = nanoid();
    await user.api.delete(`/swings/${id}`).expect(204);

    expect(await postVideo(videoPath, { id })).toMatchObject({
      status: 410,
      code: 'SWING_DELETED',
    });
  });

  test('when the media volume is full', async () => {
    const error = Object.assign(new Error('no space left on device'), {
      code: 'ENOSPC',
      syscall: 'write',
    });
    vi.spyOn(fs, 'createWriteStream').mockReturnValue(
      new Writable({ write: (chunk, encoding, callback) => callback(error) }),
    );

    expect(await postVideo(videoPath)).toMatchObject({ status: 503, code: 'MEDIA_STORAGE_FULL' });
  });
});
