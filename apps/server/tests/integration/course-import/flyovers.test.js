import { readdir, stat, truncate } from 'node:fs/promises';
import { beforeEach, describe, expect, test } from 'vitest';
import { probeVideo } from '../../../lib/ffmpeg.js';
import { MEDIA_DELETION_QUEUE } from '../../../lib/jobQueue.js';
import { attachFlyover, getFlyoverPath } from '../../../services/flyovers.service.js';
import { createCourse, createUser } from '../../support/factories.js';
import { buildHoleRow, formatFacility } from '../../unit/course-import/builders.js';
import { writeTemporaryFile } from '../../unit/course-import/files.js';
import { setUpImporter } from './importer.js';
import { createTestVideo } from './videos.js';

const { server, importCourse } = setUpImporter();
const mapText = formatFacility(buildHoleRow(9));

let user;
let courseId;
let videoUrl;

beforeEach(async () => {
  user = await createUser(server);
  courseId = (await importCourse(mapText)).id;
  videoUrl = `/courses/${courseId}/holes/1/video`;
  await attachFlyover(server.dependencies, courseId, 1, await createTestVideo());
});

describe('GET /courses/:id/holes/:holeNumber/video', () => {
  test('returns H.264 with an even size', async () => {
    const { body } = await user.api.get(videoUrl).expect('Content-Type', 'video/mp4');

    expect(await probeVideo(await writeTemporaryFile('flyover.mp4', body))).toMatchObject({
      codecName: 'h264',
      width: 162,
      height: 92,
    });
  });

  test('returns the index before the frames, so that playback starts at once', async () => {
    const { body } = await user.api.get(videoUrl);

    expect(body.toString('latin1').match(/moov|mdat/)[0]).toBe('moov');
  });

  test('returns a requested range', async () => {
    const response = await user.api.get(videoUrl).set('Range', 'bytes=4-7').expect(206);

    expect(response.body.toString()).toBe('ftyp');
  });

  test('refuses a range past the end', async () => {
    expect((await user.api.get(videoUrl).set('Range', 'bytes=99999999-')).status).toBe(416);
  });

  test('needs a session', async () => {
    expect((await server.api.get(videoUrl)).status).toBe(401);
  });

  test('returns 404 for a hole without a video', async () => {
    const { body } = await user.api.get(`/courses/${courseId}/holes/2/video`).expect(404);

    expect(body.error.code).toBe('VIDEO_NOT_FOUND');
  });

  test("hides the video of another player's own course", async () => {
    const { id } = await createCourse(await createUser(server));
    await attachFlyover(server.dependencies, id, 1, await createTestVideo());

    expect((await user.api.get(`/courses/${id}/holes/1/video`)).status).toBe(404);
  });
});

describe('attachFlyover', () => {
  test('survives another import of the course', async () => {
    const { hasVideo, holes } = await importCourse(mapText);

    expect([hasVideo, holes[0].videoUrl]).toEqual([true, videoUrl]);
  });

  test('queues the deletion of the video that it replaces', async () => {
    const replacedPath = await getFlyoverPath(server.dependencies, user.id, courseId, 1);

    await attachFlyover(server.dependencies, courseId, 1, await createTestVideo());

    const [job] = await server.dependencies.jobQueue.fetch(MEDIA_DELETION_QUEUE);
    expect(job.data.mediaPaths).toEqual([replacedPath]);
  });

  test('stores nothing of a truncated file', async () => {
    const filePath = await createTestVideo();
    await truncate(filePath, Math.floor((await stat(filePath)).size / 2));

    await expect(attachFlyover(server.dependencies, courseId, 2, filePath)).rejects.toThrow(
      'ffmpeg failed',
    );
    expect(
      await readdir(server.dependencies.mediaStore.resolvePath(`courses/${courseId}`)),
    ).toHaveLength(1);
  });

  test('refuses a hole that the course lacks', async () => {
    await expect(
      attachFlyover(server.dependencies, courseId, 10, 'drone.mov'),
    ).rejects.toMatchObject({ code: 'HOLE_NOT_FOUND' });
  });
});
