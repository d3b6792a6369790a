import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { deleteStaleTemporaryMedia } from '../../../jobs/temporaryMedia.job.js';
import { TEMPORARY_MEDIA_PATH } from '../../../lib/mediaStore.js';
import { createUser } from '../../support/factories.js';
import { setUpSwingVideos } from '../../support/swingVideos.js';
import { setUpTestServer } from '../../support/testServer.js';
import {
  listMediaFiles,
  uploadSwing,
  waitForAnalysis,
  waitForNoMediaFiles,
  waitUntil,
} from './swingRequests.js';

const WORKER_PATH = path.join(import.meta.dirname, '../../../worker.js');

const server = setUpTestServer();
const videos = setUpSwingVideos();
let samplePath;
let user;

beforeAll(async () => {
  samplePath = await videos.renderSample();
});

beforeEach(async () => {
  user = await createUser(server);
});

/** Starts the production worker for one test. Returns a function that signals it and awaits its exit. */
function startWorkerProcess(environment = {}) {
  const { databaseUrl, mediaDirectory } = server.config;
  const child = spawn(process.execPath, [WORKER_PATH], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: mediaDirectory,
      ...environment,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exitPromise = once(child, 'exit');

  async function stopWorker(signal) {
    child.kill(signal);
    await exitPromise;
  }
  onTestFinished(() => stopWorker('SIGKILL'));
  return stopWorker;
}

function waitForAttemptFiles(swingId) {
  return waitUntil(async () =>
    expect(await listMediaFiles(server, `${swingId}/pending/attempt-`)).not.toEqual([]),
  );
}

describe('the worker', () => {
  test('finishes the swing of a worker that was killed mid-job', async () => {
    const stopWorker = startWorkerProcess();
    const { id } = await uploadSwing(user, samplePath);
    await waitForAttemptFiles(id);
    await stopWorker('SIGKILL');

    startWorkerProcess();

    expect((await waitForAnalysis(user, id)).status).toBe('done');
  });

  test('fails a swing with ANALYSIS_ERROR when every attempt throws', async () => {
    startWorkerProcess({ PATH: videos.getPath('directory-without-ffmpeg') });

    const { id } = await uploadSwing(user, samplePath);

    expect((await waitForAnalysis(user, id)).failureCode).toBe('ANALYSIS_ERROR');
  });

  test('leaves no file of an account that is deleted mid-job', async () => {
    const stopWorker = startWorkerProcess();
    const { id } = await uploadSwing(user, samplePath);
    await waitForAttemptFiles(id);

    await user.api.delete('/me').send({ password: user.password }).expect(200);
    await waitForNoMediaFiles(server, user.id);
    await stopWorker('SIGTERM');

    expect(await listMediaFiles(server, user.id)).toEqual([]);
  });
});

test('deleteStaleTemporaryMedia deletes an abandoned upload and keeps a running one', async () => {
  const directory = await server.dependencies.mediaStore.createDirectory(TEMPORARY_MEDIA_PATH);
  await Promise.all(
    ['abandoned', 'running'].map((name) => writeFile(path.join(directory, name), '')),
  );
  await utimes(path.join(directory, 'abandoned'), 0, 0);

  await deleteStaleTemporaryMedia(server.dependencies);

  expect(await listMediaFiles(server, TEMPORARY_MEDIA_PATH)).toEqual(['running']);
});
