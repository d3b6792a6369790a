/** A large file on a weak signal can take any time, so only a lack of progress is a timeout. */
const STALL_TIMEOUT_MS = 60_000;

/**
 * Sends `request` as a multipart form of its `data` and the stored `file`, which is
 * `{ fieldName, storedPath, mimeType }`. `onProgress` receives the fraction that has been sent.
 */
export async function uploadFile(
  { api, platformAdapters },
  { request, file, abortController = new AbortController(), onProgress },
) {
  const form = new FormData();
  Object.entries(request.data).forEach(([name, value]) => form.append(name, value));
  form.append(
    file.fieldName,
    await platformAdapters.files.createFormPart(file.storedPath, file.mimeType),
  );

  let stallTimer;
  function restartStallTimer() {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => abortController.abort(), STALL_TIMEOUT_MS);
  }

  restartStallTimer();
  try {
    return await api.request({
      ...request,
      data: form,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: 0,
      signal: abortController.signal,
      onUploadProgress({ progress = 0 }) {
        restartStallTimer();
        onProgress?.(progress);
      },
    });
  } finally {
    clearTimeout(stallTimer);
  }
}
