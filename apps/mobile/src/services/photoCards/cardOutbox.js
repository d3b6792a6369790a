import { AppError } from '../errors.js';
import { uploadFile } from '../fileUpload.js';
import { openOutbox, STAGES } from '../outbox/index.js';

function listUncreatedIds({ entries }) {
  return entries.filter((entry) => entry.stage === STAGES.creation).map((entry) => entry.groupId);
}

/** Opens the cards' own outbox, so that a slow upload never delays a score. */
export async function openCardOutbox(core) {
  async function sendUpload(request, storedPath) {
    if (listUncreatedIds(core.outbox.store.getState()).includes(request.data.roundId)) {
      // An error without a status keeps the entry queued.
      throw new AppError(
        'ROUND_NOT_FOUND',
        `Round ${request.data.roundId} is not on the server yet`,
      );
    }

    const file = { fieldName: 'image', storedPath, mimeType: 'image/jpeg' };
    return uploadFile(core, { request, file });
  }

  const outbox = await openOutbox({
    name: 'photoCardOutbox',
    recordStore: core.recordStore,
    sendRequest: (request, { storedPath }) =>
      storedPath ? sendUpload(request, storedPath) : core.api.request(request),
  });

  core.deviceState.subscribeToResume(outbox.flushEntries);
  core.outbox.store.subscribe((state, previous) => {
    if (listUncreatedIds(state).length < listUncreatedIds(previous).length) {
      outbox.flushEntries();
    }
  });
  return outbox;
}
