import { throwApiError } from '../support/fakeApi.js';
import { buildShot, createShotDevice } from '../support/fakeShotRoutes.js';
import { ROUND_SETUP } from '../support/fixtures.js';
import { openTestSession, restartSession, storeRound } from '../support/testSession.js';

const SHOT_ID = 'shot-1';

let device;
let session;

beforeEach(async () => {
  device = createShotDevice();
  await storeRound(device);
  session = await openTestSession(device);
  await session.shots.clubStore.downloadClubs();
});

function addShot(fields) {
  return session.shots.shotStore.addShot(SHOT_ID, buildShot(SHOT_ID, fields));
}

async function addSyncedShot(fields) {
  await addShot(fields);
  await session.outbox.flushEntries();
}

function getLocalShot() {
  return session.shots.shotStore.getShot(SHOT_ID);
}

async function syncShots(options) {
  await session.shots.shotStore.downloadShots(options);
  await session.outbox.flushEntries();
}

function reconnectDevice() {
  device.setOnline(true);
  return session.outbox.flushEntries();
}

/** Downloads the shots, running `action` after the server has answered and before the app knows. */
function downloadAround(action) {
  device.api.transport = async (deliverRequest, request) => {
    const response = await deliverRequest();
    if (request.line === 'GET /shots') {
      await action();
      await session.outbox.flushEntries();
    }
    return response;
  };
  return session.shots.shotStore.downloadShots();
}

describe('offline writes', () => {
  test('uploads a shot after a restart', async () => {
    device.setOnline(false);
    await addShot({ roundId: ROUND_SETUP.id });
    session = await restartSession(device, session);

    await reconnectDevice();

    expect(device.serverShots.get(SHOT_ID).roundId).toBe(ROUND_SETUP.id);
  });

  test('sends a new club before its shot, also when the club was edited later', async () => {
    device.setOnline(false);
    await session.shots.clubStore.saveClub('lob', { label: 'LW', type: 'wedge' });
    await addShot({ clubId: 'lob' });
    await session.shots.clubStore.saveClub('lob', { label: '60°' });

    await reconnectDevice();

    expect(device.serverShots.get(SHOT_ID).clubId).toBe('lob');
  });

  test('never uploads a shot that was deleted while it was queued', async () => {
    device.setOnline(false);
    await addShot();
    await session.shots.shotStore.deleteShot(getLocalShot());

    await reconnectDevice();

    expect(device.api.listRequests('PUT /shots/:id')).toEqual([]);
  });

  test('gives a retag a later updatedAt after the clock has moved back', async () => {
    await addShot({ createdAt: '2099-01-01T00:00:00.000Z' });

    await session.shots.shotStore.retagShot(SHOT_ID, '8i');

    expect(getLocalShot().updatedAt).toBe('2099-01-01T00:00:00.001Z');
  });

  test('does not keep a shot that full storage refused', async () => {
    device.storage.isFull = true;

    await expect(addShot()).rejects.toMatchObject({ code: 'STORAGE_FAILED' });

    expect(getLocalShot()).toBeUndefined();
  });

  test("removes a deleted round's shots from the phone", async () => {
    await addSyncedShot({ roundId: ROUND_SETUP.id });
    device.setOnline(false);
    const shotsChange = new Promise((resolve) => {
      session.shots.shotStore.store.subscribe(resolve);
    });

    await session.roundStore.deleteRound(ROUND_SETUP.id);

    expect(await shotsChange).toEqual({ itemsById: {} });
  });
});

describe("the server's answers", () => {
  test('saves a shot without the club that the server refuses', async () => {
    await addSyncedShot({ clubId: 'unknown' });

    expect([getLocalShot().clubId, device.serverShots.get(SHOT_ID).clubId]).toEqual([null, null]);
  });

  test('takes the later retag of another phone', async () => {
    device.api.addRoute('PUT /shots/:id', () =>
      buildShot(SHOT_ID, { clubId: '8i', updatedAt: '2099-01-01T00:00:00.000Z' }),
    );

    await addSyncedShot({ clubId: '7i' });

    expect(getLocalShot().clubId).toBe('8i');
  });

  test('drops a shot that gets a 410', async () => {
    device.api.addRoute('PUT /shots/:id', () => throwApiError(410, 'SHOT_DELETED'));

    await addSyncedShot();

    expect(getLocalShot()).toBeUndefined();
  });
});

describe('downloading shots', () => {
  test('removes a shot that another phone deleted', async () => {
    await addSyncedShot();
    device.serverShots.clear();
    device.api.addRoute('PUT /shots/:id', () => throwApiError(410, 'SHOT_DELETED'));

    await syncShots();

    expect(getLocalShot()).toBeUndefined();
  });

  test('does not upload again a shot that is older than the downloaded page', async () => {
    await addSyncedShot();
    const items = [buildShot('newer', { createdAt: '2021-01-01T00:00:00.000Z' })];
    device.api.addRoute('GET /shots', () => ({ items, nextCursor: 'next' }));

    await syncShots();

    expect(device.api.listRequests('PUT /shots/:id')).toHaveLength(1);
  });

  test("does not upload again a practice shot when one round's shots are downloaded", async () => {
    await addSyncedShot();

    await syncShots({ roundId: ROUND_SETUP.id });

    expect(device.api.listRequests('PUT /shots/:id')).toHaveLength(1);
  });

  test('keeps a shot that was saved while the response was in transit', async () => {
    await downloadAround(addShot);

    expect(getLocalShot()).toBeDefined();
  });

  test('does not restore a shot that was deleted while the response was in transit', async () => {
    await addSyncedShot();

    await downloadAround(() => session.shots.shotStore.deleteShot(getLocalShot()));

    expect(getLocalShot()).toBeUndefined();
  });
});

describe('after the server is restored from a backup', () => {
  test('uploads a lost shot with its lost round', async () => {
    await addSyncedShot({ roundId: ROUND_SETUP.id });
    device.serverShots.clear();
    device.serverRounds.clear();

    await syncShots();

    expect(device.serverShots.get(SHOT_ID).roundId).toBe(ROUND_SETUP.id);
  });

  test('uploads a lost retag', async () => {
    await addSyncedShot({ clubId: '7i' });
    const backupShot = device.serverShots.get(SHOT_ID);
    await session.shots.shotStore.retagShot(SHOT_ID, '8i');
    await session.outbox.flushEntries();
    device.serverShots.set(SHOT_ID, backupShot);

    await syncShots();

    expect(device.serverShots.get(SHOT_ID).clubId).toBe('8i');
  });

  test('uploads a lost club', async () => {
    await session.shots.clubStore.saveClub('lob', { label: 'LW', type: 'wedge' });
    await session.outbox.flushEntries();
    device.serverClubs.delete('lob');

    await session.shots.clubStore.downloadClubs();
    await session.outbox.flushEntries();

    expect(device.serverClubs.get('lob').label).toBe('LW');
  });
});
