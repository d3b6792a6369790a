import { uploadFile } from '../../src/services/fileUpload.js';

/** Starts an upload that gets no response, and returns its axios configuration. */
async function startUpload(onProgress) {
  const api = { request: jest.fn(() => new Promise(() => {})) };
  const files = { createFormPart: async (storedPath) => storedPath };
  uploadFile(
    { api, platformAdapters: { files } },
    {
      request: { method: 'post', url: '/swings', data: { id: 'swing1' } },
      file: { fieldName: 'video', storedPath: 'swing1.mp4', mimeType: 'video/mp4' },
      onProgress,
    },
  );
  await jest.advanceTimersByTimeAsync(0);
  return api.request.mock.calls[0][0];
}

describe('uploadFile', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('sends the fields before the file', async () => {
    const { data } = await startUpload();

    expect([...data]).toEqual([
      ['id', 'swing1'],
      ['video', 'swing1.mp4'],
    ]);
  });

  test('reports the fraction that has been sent', async () => {
    const onProgress = jest.fn();
    const { onUploadProgress } = await startUpload(onProgress);

    onUploadProgress({ progress: 0.4 });

    expect(onProgress).toHaveBeenCalledWith(0.4);
  });

  test('has no time limit while it makes progress', async () => {
    const { onUploadProgress, signal, timeout } = await startUpload();

    for (const progress of [0.2, 0.4, 0.6, 0.8]) {
      jest.advanceTimersByTime(50_000);
      onUploadProgress({ progress });
    }

    expect({ timeout, isAborted: signal.aborted }).toEqual({ timeout: 0, isAborted: false });
  });

  test('aborts after a minute without progress', async () => {
    const { signal } = await startUpload();

    jest.advanceTimersByTime(60_000);

    expect(signal.aborted).toBe(true);
  });
});
