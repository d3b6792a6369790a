import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

const SRTM_SIZE = 1201;

/** Writes a file that is deleted after the current test, and returns its path. */
export async function writeTemporaryFile(fileName, content) {
  const directory = await mkdtemp(path.join(tmpdir(), 'pipit-course-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await writeFile(path.join(directory, fileName), content);
  return path.join(directory, fileName);
}

export function buildSrtmTile(getElevationM) {
  const bytes = Buffer.alloc(SRTM_SIZE ** 2 * 2);
  for (let index = 0; index < SRTM_SIZE ** 2; index += 1) {
    bytes.writeInt16BE(getElevationM(Math.floor(index / SRTM_SIZE), index % SRTM_SIZE), index * 2);
  }
  return bytes;
}
