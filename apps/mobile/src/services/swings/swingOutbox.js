import { createStore } from 'zustand/vanilla';
import { uploadFile } from '../fileUpload.js';
import { openOutbox } from '../outbox/index.js';

/**
 * Opens the swings' own outbox, so that a slow upload never delays a score. `attemptStore` holds
 * the latest upload attempt by swing ID: `{ progress }`, or `{ errorCode }` once it has failed.
 */
export async function openSwingOutbox(core) {
  const attemptStore = createStore(() => ({}));
  const abortControllersById = new Map();

  async function sendUpload(request, { key: id, file }) {
    const abortController = new AbortController();
    // Progress events are throttled, so the last one can arrive after the request has failed.
    const onProgress = (progress) =>
      abortControllersById.has(id) && attemptStore.setState({ [id]: { progress } });

    abortControllersById.set(id, abortController);
    try {
      return await uploadFile(core, { request, file, abortController, onProgress });
    } catch (error) {
      attemptStore.setState({ [id]: { errorCode: error.code } });
      throw error;
    } finally {
      abortControllersById.delete(id);
    }
  }

  const outbox = await openOutbox({
    name: 'swingOutbox',
    recordStore: core.recordStore,
    sendRequest: (request, entry) =>
      entry.file ? sendUpload(request, entry) : core.api.request(request),
  });

  // A clip is deleted after its entry, so a crash between the two never leaves an unsendable entry.
  outbox.store.subscribe(({ entries }, previous) => {
    const isQueued = ({ key }) => entries.some((entry) => entry.key === key && entry.file);
    Promise.allSettled(
      previous.entries
        .filter((entry) => entry.file && !isQueued(entry))
        .map(({ file }) => core.platformAdapters.files.deletePath(file.storedPath)),
    );
  });
  core.deviceState.subscribeToResume(outbox.flushEntries);

  return {
    ...outbox,
    attemptStore,
    abortUpload: (id) => abortControllersById.get(id)?.abort(),

    retryUpload(id) {
      attemptStore.setState({ [id]: { progress: 0 } });
      return outbox.retryRejectedEntries((entry) => entry.key === id);
    },

    stop() {
      outbox.stop();
      abortControllersById.forEach((abortController) => abortController.abort());
    },
  };
}
