import { AppError } from '../errors.js';
import { openOutbox, STAGES } from '../outbox/index.js';

const UPLOAD_TIMEOUT_MS = 120_000;

function listUncreatedIds({ entries }) {
  return entries.filter((entry) => entry.stage === STAGES.creation).map((entry) => entry.groupId);
}

/** Opens the cards' own outbox, so that a slow upload never delays a score. */
export async function openCardOutbox(core) {
  const { api, platformAdapters } = core;

  async function sendUpload({ data, ...request }, storedPath) {
    if (listUncreatedIds(core.outbox.store.getState()).includes(data.roundId)) {
      // An error without a status keeps the entry queued.
      throw new AppError('ROUND_NOT_FOUND', `Round ${data.roundId} is not on the server yet`);
    }

    const form = new FormData();
    Object.entries(data).forEach(([name, value]) => form.append(name, value));
    form.append('image', await platformAdapters.files.createFormPart(storedPath, 'image/jpeg'));
    return api.request({
      ...request,
      data: form,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: UPLOAD_TIMEOUT_MS,
    });
  }

  const outbox = await openOutbox({
    name: 'photoCardOutbox',
    recordStore: core.recordStore,
    sendRequest: (request, { storedPath }) =>
      storedPath ? sendUpload(request, storedPath) : api.request(request),
  });

  core.deviceState.subscribeToResume(outbox.flush);
  core.outbox.store.subscribe((state, previous) => {
    if (listUncreatedIds(state).length < listUncreatedIds(previous).length) {
      outbox.flush();
    }
  });
  return outbox;
}
