import { NotFoundError } from '../lib/errors.js';
import { getUserMediaPath } from '../lib/mediaStore.js';
import { getSwing } from './swings.read.service.js';

/**
 * Returns the media paths of a swing. `pending` holds the upload, which can contain a location and
 * is never served, and the output of unfinished attempts. It is deleted once `result` exists.
 */
export function getSwingMediaPaths(userId, swingId) {
  const root = `${getUserMediaPath(userId)}/swings/${swingId}`;
  return {
    root,
    pending: `${root}/pending`,
    upload: `${root}/pending/upload`,
    result: `${root}/result`,
  };
}

/** Returns the media path of `fileName` in the result of a swing of `userId`. */
export async function getSwingFilePath(dependencies, userId, swingId, fileName) {
  const { status } = await getSwing(dependencies, userId, swingId);
  if (status !== 'done') {
    throw new NotFoundError(
      'SWING_MEDIA_NOT_FOUND',
      `Swing ${swingId} has no media in status ${status}`,
    );
  }
  return `${getSwingMediaPaths(userId, swingId).result}/${fileName}`;
}
