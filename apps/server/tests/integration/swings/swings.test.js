import { createRange } from '@pipit/domain/common';
import { interpolatePose, SWING_PHASE_NAMES } from '@pipit/domain/swings';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startWorker } from '../../../jobs/index.js';
import { createUser } from '../../support/factories.js';
import { setUpSwingVideos } from '../../support/swingVideos.js';
import { setUpTestServer } from '../../support/testServer.js';
import { uploadSwing, waitForAnalysis, waitForNoMediaFiles } from './swingRequests.js';

const LOCATION = '+56.3433-002.8027/';

const server = setUpTestServer();
const videos = setUpSwingVideos();
let worker;
let user;

beforeAll(async () => {
  worker = await startWorker({ config: server.config, logger: server.dependencies.logger });
  user = await createUser(server);
});

afterAll(() => worker.close());

async function analyzeVideo(filePath) {
  const { id } = await uploadSwing(user, filePath);
  return waitForAnalysis(user, id);
}

async function downloadFile(urlPath) {
  return (await user.api.get(urlPath).responseType('blob').expect(200)).body;
}

describe('a swing at the end of a 16 s video', () => {
  let swing;

  beforeAll(async () => {
    const filePath = await videos.convertVideo(await videos.renderSample({ fault: 'sway' }), [
      ...['-vf', 'tpad=start_mode=clone:start_duration=12'],
      ...['-metadata', `location=${LOCATION}`, '-metadata', `comment=${LOCATION}`],
    ]);
    swing = await analyzeVideo(filePath);
  });

  test('is done, with six phases', () => {
    expect(swing).toMatchObject({
      status: 'done',
      cameraView: 'face-on',
      handedness: 'right',
      phases: SWING_PHASE_NAMES.map((name) => ({ name })),
    });
  });

  test('has the improvement point that the video shows', () => {
    expect(swing.phases[2].issues).toEqual(['Your hips slide away from the target']);
  });

  test('is trimmed to 5 s', () => {
    expect(swing.video).toEqual({ width: 540, height: 960, durationMs: 5000, frameRate: 30 });
  });

  test('is listed with its thumbnail and points', async () => {
    const { body } = await user.api.get('/swings');

    expect(body.items).toMatchObject([
      { id: swing.id, thumbnailPath: swing.phases[2].stillPath, issues: swing.phases[2].issues },
    ]);
  });

  test.each(SWING_PHASE_NAMES)('has a still of %s in the size of the video', async (phaseName) => {
    const still = await downloadFile(swing.phases.find(({ name }) => name === phaseName).stillPath);

    expect(await sharp(still).metadata()).toMatchObject({
      format: 'jpeg',
      width: 540,
      height: 960,
    });
  });

  test('has a skeleton whose forearm at the top lies on the skin in the still', async () => {
    const { frameMs, stillPath } = swing.phases[2];
    const { body: skeleton } = await user.api.get(swing.skeletonPath);
    const { rightElbow, rightWrist } = interpolatePose(skeleton, frameMs);
    const [left, top] = ['x', 'y'].map((axis) =>
      Math.round((rightElbow[axis] + rightWrist[axis]) / 2),
    );

    const still = sharp(await downloadFile(stillPath));
    const [red, , blue] = await still.extract({ left, top, width: 1, height: 1 }).raw().toBuffer();

    expect(red).toBeGreaterThan(blue);
  });

  test('serves a byte range of the video', async () => {
    const response = await user.api
      .get(swing.videoPath)
      .set('Range', 'bytes=4-7')
      .responseType('blob')
      .expect(206);

    expect(response.body.toString()).toBe('ftyp');
  });

  test('has no location in the video', async () => {
    const bytes = await downloadFile(swing.videoPath);
    const header = bytes.subarray(0, bytes.indexOf('mdat'));

    expect([LOCATION, 'loci'].filter((text) => header.includes(text))).toEqual([]);
  });

  test('has its upload deleted', async () => {
    await waitForNoMediaFiles(server, `${swing.id}/pending`);
  });

  test('is unchanged by a retry', async () => {
    expect((await user.api.post(`/swings/${swing.id}/retry`)).body).toEqual(swing);
  });

  describe.each([
    ['get', ''],
    ['get', '/video'],
    ['get', '/skeleton'],
    ['get', '/stills/top'],
    ['post', '/retry'],
    ['delete', ''],
  ])('%s /swings/:id%s', (method, suffix) => {
    test('is 404 for another user', async () => {
      const otherUser = await createUser(server);

      await otherUser.api[method](`/swings/${swing.id}${suffix}`).expect(404);
    });

    test('is 401 without a session', async () => {
      await server.api[method](`/swings/${swing.id}${suffix}`).expect(401);
    });
  });
});

describe('a swing with nobody in the video', () => {
  const createFailedSwing = async () => analyzeVideo(await videos.createBlankVideo());

  test('fails with NO_PERSON', async () => {
    expect(await createFailedSwing()).toMatchObject({ status: 'failed', failureCode: 'NO_PERSON' });
  });

  test('has no video to fetch', async () => {
    const { id } = await createFailedSwing();

    expect((await user.api.get(`/swings/${id}/video`)).body.error.code).toBe(
      'SWING_MEDIA_NOT_FOUND',
    );
  });

  test('is analyzed again on a retry', async () => {
    const { id } = await createFailedSwing();

    const { body } = await user.api.post(`/swings/${id}/retry`).expect(202);

    expect([body, await waitForAnalysis(user, id)]).toMatchObject([
      { status: 'analyzing' },
      { failureCode: 'NO_PERSON' },
    ]);
  });

  test('is 410 after its deletion', async () => {
    const { id } = await createFailedSwing();

    await user.api.delete(`/swings/${id}`).expect(204);

    await user.api.get(`/swings/${id}`).expect(410);
  });

  test('loses its files when it is deleted', async () => {
    const { id } = await createFailedSwing();

    await user.api.delete(`/swings/${id}`).expect(204);

    await waitForNoMediaFiles(server, id);
  });
});

test('GET /swings pages through swings that were created in the same instant', async () => {
  const owner = await createUser(server);
  const swingIds = createRange(10, 34).map((number) => `swing${number}`);
  await server.database.queryRows(
    'INSERT INTO swings (id, user_id) SELECT unnest($1::text[]), $2',
    [swingIds, owner.id],
  );

  const { body: firstPage } = await owner.api.get('/swings');
  const { body: secondPage } = await owner.api
    .get('/swings')
    .query({ cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPage.items].map(({ id }) => id)).toEqual(
    swingIds.toReversed(),
  );
});
