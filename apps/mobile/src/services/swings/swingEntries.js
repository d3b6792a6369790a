import { STAGES } from '../outbox/index.js';

// The outbox entries of a swing. Both have its ID as their `key`, so a deletion replaces an upload.

export function buildUploadEntry({ id, storedPath, mimeType }) {
  return {
    key: id,
    operation: 'uploadSwing',
    groupId: id,
    stage: STAGES.creation,
    request: { method: 'post', url: '/swings', data: { id, createdAt: new Date().toISOString() } },
    file: { fieldName: 'video', storedPath, mimeType },
  };
}

export function buildDeletionEntry(id) {
  return {
    key: id,
    operation: 'deleteSwing',
    groupId: id,
    stage: STAGES.status,
    request: { method: 'delete', url: `/swings/${id}` },
  };
}

/** Returns a summary of each swing that is only on this phone, newest first. */
export function listLocalSwings(entries, attemptsById) {
  return entries
    .filter((entry) => entry.file)
    .map(({ key: id, request, rejection }) => {
      const failureCode = rejection?.code ?? attemptsById[id]?.errorCode;
      return {
        id,
        createdAt: request.data.createdAt,
        isLocal: true,
        status: failureCode ? 'failed' : 'uploading',
        failureCode,
        uploadProgress: attemptsById[id]?.progress ?? 0,
      };
    })
    .reverse();
}
