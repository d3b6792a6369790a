import { nanoid } from 'nanoid';
import { AppError } from '../errors.js';
import { createSwingCache } from './swingCache.js';
import { buildDeletionEntry, buildUploadEntry } from './swingEntries.js';
import { openSwingOutbox } from './swingOutbox.js';

const FILE_EXTENSIONS = { 'video/mp4': 'mp4', 'video/quicktime': 'mov' };

/** Opens the user's swing uploads and deletions. A clip stays on the phone until the server has it. */
export async function openSwingServices(core) {
  const { api, fileDirectory } = core;
  const { files } = core.platformAdapters;
  const cache = createSwingCache(core.queryClient);
  const outbox = await openSwingOutbox(core);

  /** Stores the temporary video at `uri`, queues its upload and returns the new swing's ID. */
  async function createSwing({ uri, mimeType }) {
    const id = nanoid();
    const storedPath = `${fileDirectory}/swings/${id}.${FILE_EXTENSIONS[mimeType]}`;
    try {
      await files.storeFile(uri, storedPath);
      await outbox.enqueue({ entries: [buildUploadEntry({ id, storedPath, mimeType })] });
    } catch (cause) {
      await files.deletePath(storedPath);
      throw new AppError('STORAGE_FAILED', `Cannot store a clip at ${storedPath}`, { cause });
    }
    // Each take leaves tens of megabytes in the cache. After a failure, the next swing deletes them.
    await files.deleteTemporaryFiles().catch(() => {});
    return id;
  }

  async function deleteSwing(id) {
    await outbox.enqueue({ entries: [buildDeletionEntry(id)] });
    outbox.abortUpload(id);
  }

  /** Repeats the step at which a swing failed: its upload or its analysis. */
  async function retrySwing({ id, isLocal }) {
    if (isLocal) {
      await outbox.retryUpload(id);
    } else {
      await cache.replaceSwing(await api.post(`/swings/${id}/retry`));
    }
  }

  outbox.registerOperation('uploadSwing', {
    onAcknowledged: (entry, swing) => cache.addSwing(swing),
  });
  outbox.registerOperation('deleteSwing', {
    onAcknowledged: (entry) => cache.removeSwing(entry.key),
  });
  outbox.flushEntries();

  return {
    outbox,
    createSwing,
    deleteSwing,
    retrySwing,
    countUnsyncedItems: () => outbox.store.getState().entries.length,
    close: outbox.stop,
  };
}
