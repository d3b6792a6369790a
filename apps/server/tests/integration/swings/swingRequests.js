import { readdir } from 'node:fs/promises';
import { expect, vi } from 'vitest';

const WAIT_OPTIONS = { timeout: 110_000, interval: 100 };

export async function uploadSwing(user, filePath, fields = {}) {
  const { body } = await user.api
    .post('/swings')
    .field(fields)
    .attach('video', filePath)
    .expect(202);
  return body;
}

/** Repeats `assertCondition` until it no longer throws, and resolves to its result. */
export function waitUntil(assertCondition) {
  return vi.waitFor(assertCondition, WAIT_OPTIONS);
}

/** Resolves to the swing once its analysis has ended. */
export function waitForAnalysis(user, swingId) {
  return waitUntil(async () => {
    const { body } = await user.api.get(`/swings/${swingId}`).expect(200);
    expect(body.status).not.toBe('analyzing');
    return body;
  });
}

/** Returns the sorted names of the files on the media volume whose path contains `pathPart`. */
export async function listMediaFiles(server, pathPart) {
  const entries = await readdir(server.config.mediaDirectory, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter((entry) => entry.isFile() && entry.parentPath.includes(pathPart))
    .map((entry) => entry.name)
    .sort();
}

export function waitForNoMediaFiles(server, pathPart) {
  return waitUntil(async () => expect(await listMediaFiles(server, pathPart)).toEqual([]));
}
