import { waitFor } from '@testing-library/react-native';
import { listLocalSwings } from '../../src/services/swings/swingEntries.js';
import { throwApiError } from '../support/fakeApi.js';
import { CLIP, createSwingDevice } from '../support/fakeSwings.js';
import { ROUND_SETUP } from '../support/fixtures.js';
import {
  openTestSession,
  restartSession,
  saveStrokes,
  storeRound,
} from '../support/testSession.js';

async function submitClip(device) {
  const session = await openTestSession(device);
  const id = await session.swings.createSwing(CLIP);
  await session.swings.outbox.flushEntries();
  const { files } = device.platformAdapters;
  return { session, id, files, storedPath: files.storeFile.mock.calls[0][1] };
}

function createOfflineDevice() {
  const device = createSwingDevice();
  device.setOnline(false);
  return device;
}

function getLocalSwings({ swings: { outbox } }) {
  return listLocalSwings(outbox.store.getState().entries, outbox.attemptStore.getState());
}

describe('swing uploads', () => {
  test('deletes the stored clip once the server has it', async () => {
    const { files, storedPath } = await submitClip(createSwingDevice());

    expect(files.deletePath).toHaveBeenCalledWith(storedPath);
  });

  test('keeps the stored clip when its upload fails', async () => {
    const { files } = await submitClip(createOfflineDevice());

    expect(files.deletePath).not.toHaveBeenCalled();
  });

  test('deletes the temporary clips once one is stored', async () => {
    const { files } = await submitClip(createOfflineDevice());

    expect(files.deleteTemporaryFiles).toHaveBeenCalled();
  });

  test('counts a clip that is not uploaded as unsynced', async () => {
    const { session } = await submitClip(createOfflineDevice());

    expect(session.countUnsyncedItems()).toBe(1);
  });

  test('uploads a stored clip after a restart', async () => {
    const device = createOfflineDevice();
    const { session, id } = await submitClip(device);

    await restartSession(device, session);
    device.setOnline(true);

    await waitFor(() => expect([...device.serverSwings.keys()]).toEqual([id]));
  });

  test('keeps the date of a swing that is uploaded later', async () => {
    const device = createOfflineDevice();
    const { session, id } = await submitClip(device);
    const [{ createdAt }] = getLocalSwings(session);

    device.setOnline(true);
    await session.swings.outbox.flushEntries();

    expect(device.serverSwings.get(id).createdAt).toBe(createdAt);
  });

  test('keeps the reason for a refusal across a restart', async () => {
    const device = createSwingDevice();
    device.api.addRoute('POST /swings', () => throwApiError(413, 'VIDEO_RESOLUTION_TOO_HIGH'));
    const { session } = await submitClip(device);

    const nextSession = await restartSession(device, session);

    expect(getLocalSwings(nextSession)).toMatchObject([
      { status: 'failed', failureCode: 'VIDEO_RESOLUTION_TOO_HIGH' },
    ]);
  });

  test('sends a score while an upload is running', async () => {
    const device = createSwingDevice();
    await storeRound(device);
    const response = Promise.withResolvers();
    device.api.addRoute('POST /swings', () => response.promise);
    const session = await openTestSession(device);
    await session.swings.createSwing(CLIP);

    await saveStrokes(session, 1, 5);
    await session.outbox.flushEntries();

    expect(device.serverRounds.get(ROUND_SETUP.id).scores).toMatchObject([{ strokes: 5 }]);
    response.resolve({});
  });

  test('removes the copied clip when its entry cannot be stored', async () => {
    const device = createSwingDevice();
    const { files } = device.platformAdapters;
    const session = await openTestSession(device);
    device.storage.isFull = true;

    await expect(session.swings.createSwing(CLIP)).rejects.toMatchObject({
      code: 'STORAGE_FAILED',
    });

    expect(files.deletePath).toHaveBeenCalledWith(files.storeFile.mock.calls[0][1]);
  });

  test('never uploads a swing that was deleted offline', async () => {
    const device = createOfflineDevice();
    const { session, id } = await submitClip(device);

    await session.swings.deleteSwing(id);
    device.setOnline(true);
    await session.swings.outbox.flushEntries();

    expect(device.api.listRequests('POST /swings')).toEqual([]);
  });

  test('deletes the stored clip of a deleted swing', async () => {
    const { session, id, files, storedPath } = await submitClip(createOfflineDevice());

    await session.swings.deleteSwing(id);

    expect(files.deletePath).toHaveBeenCalledWith(storedPath);
  });
});
