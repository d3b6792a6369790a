import { access, constants, mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { enqueueJob, MEDIA_DELETION_QUEUE } from './jobQueue.js';

/** Holds files that are still being written. Being on the media volume makes their rename atomic. */
export const TEMPORARY_MEDIA_PATH = 'temporary';

/** Returns the media path of the directory that holds every file of one user. */
export function getUserMediaPath(userId) {
  return `users/${userId}`;
}

/** Deletes the files or directories at `mediaPaths` after `transaction` commits. */
export function enqueueMediaDeletion(jobQueue, transaction, mediaPaths) {
  return enqueueJob(jobQueue, transaction, MEDIA_DELETION_QUEUE, { mediaPaths });
}

/** Returns access to the files under `mediaDirectory`. A media path is relative to it. */
export function createMediaStore(mediaDirectory) {
  function resolvePath(mediaPath) {
    const filePath = path.resolve(mediaDirectory, mediaPath);
    if (!filePath.startsWith(mediaDirectory + path.sep)) {
      throw new Error(`mediaPath ${mediaPath} is outside MEDIA_DIRECTORY`);
    }
    return filePath;
  }

  /** Creates the directory at `mediaPath` if it is missing, and returns its absolute path. */
  async function createDirectory(mediaPath) {
    await mkdir(resolvePath(mediaPath), { recursive: true });
    return resolvePath(mediaPath);
  }

  return {
    resolvePath,
    createDirectory,

    /** Checks permissions and writes no file, so that a server with a full volume still starts. */
    async assertWritable() {
      try {
        await access(await createDirectory(TEMPORARY_MEDIA_PATH), constants.W_OK);
        await access(mediaDirectory, constants.W_OK);
      } catch (error) {
        throw new Error(`MEDIA_DIRECTORY ${mediaDirectory} is not writable (${error.message})`);
      }
    },

    deletePath(mediaPath) {
      return rm(resolvePath(mediaPath), { recursive: true, force: true });
    },
  };
}
