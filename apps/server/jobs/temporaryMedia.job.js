import { statSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import { TEMPORARY_MEDIA_PATH } from '../lib/mediaStore.js';

/** A running upload keeps writing to its file, so one that is this old has no request. */
export const MAX_TEMPORARY_AGE_MS = 60 * 60 * 1000;

/** Deletes the uploads that a killed API process left behind. */
export async function deleteStaleTemporaryMedia({ mediaStore }) {
  for (const fileName of await readdir(await mediaStore.createDirectory(TEMPORARY_MEDIA_PATH))) {
    const mediaPath = `${TEMPORARY_MEDIA_PATH}/${fileName}`;
    const stats = statSync(mediaStore.resolvePath(mediaPath), { throwIfNoEntry: false });
    if (stats && Date.now() - stats.mtimeMs > MAX_TEMPORARY_AGE_MS) {
      await mediaStore.deletePath(mediaPath);
    }
  }
}
