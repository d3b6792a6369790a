import { throwApiError } from '../support/fakeApi.js';
import { COURSE, ROUND_SETUP, USER } from '../support/fixtures.js';
import { createTestDevice } from '../support/testDevice.js';
import { openTestSession, saveStrokes, storeRound } from '../support/testSession.js';

const roundId = ROUND_SETUP.id;

let device;

beforeEach(() => {
  device = createTestDevice();
});

function getStoredTexts() {
  return device.storage.databases.get(`pipit-user-${USER.id}`);
}

async function reconcileWithServer(session) {
  await session.roundSync.reconcileRounds(await session.api.get('/rounds'));
  await session.outbox.flushEntries();
}

describe('reconciling with the server', () => {
  test('downloads a round that the phone lacks', async () => {
    await storeRound(device, { strokesByHole: [4, 5] });
    getStoredTexts().clear();
    const session = await openTestSession(device);

    await reconcileWithServer(session);

    expect(session.roundStore.store.getState().roundsById[roundId].scores).toHaveLength(2);
  });

  test('downloads nothing when phone and server agree', async () => {
    await storeRound(device, { strokesByHole: [4, 5] });

    await reconcileWithServer(await openTestSession(device));

    expect(device.api.listRequests('GET /rounds/:id')).toEqual([]);
  });

  test('removes a round that another phone has deleted', async () => {
    await storeRound(device);
    const session = await openTestSession(device);
    await session.api.delete(`/rounds/${roundId}`);

    await reconcileWithServer(session);

    expect(session.roundStore.store.getState().roundsById).toEqual({});
  });

  test('does not store a round that arrives after the account was deleted', async () => {
    await storeRound(device);
    getStoredTexts().clear();
    const session = await openTestSession(device);
    device.api.addRoute('GET /rounds/:id', async () => {
      await session.closeSession('accountDeleted');
      return device.serverRounds.get(roundId);
    });

    await reconcileWithServer(session);

    expect([...getStoredTexts().keys()]).toEqual([]);
  });

  test.each(['createRound:round-1', 'saveScore:round-1::1'])(
    'uploads every score when the outbox entry %s is corrupt',
    async (key) => {
      const offlineSession = await openTestSession(device);
      device.setOnline(false);
      await offlineSession.roundStore.startRound(COURSE, ROUND_SETUP);
      await saveStrokes(offlineSession, 1, 4);
      await saveStrokes(offlineSession, 2, 5);
      await offlineSession.closeSession('appClosed');
      getStoredTexts().set(`outbox:entry:${key}`, '{');

      device.setOnline(true);
      const session = await openTestSession(device);
      await session.outbox.flushEntries();
      await reconcileWithServer(session);

      expect(device.serverRounds.get(roundId).scores).toMatchObject([
        { strokes: 4 },
        { strokes: 5 },
      ]);
    },
  );
});

describe('after the server is restored from a backup', () => {
  let session;
  let backupRound;

  beforeEach(async () => {
    await storeRound(device, {
      eventId: 'K7QM4XTD',
      guests: [{ id: 'ana', displayName: 'Ana' }],
      strokesByHole: [4],
    });
    backupRound = device.serverRounds.get(roundId);
    session = await openTestSession(device);
  });

  async function restoreBackup(rounds) {
    await session.outbox.flushEntries();
    device.serverRounds.clear();
    rounds.forEach((round) => device.serverRounds.set(round.id, round));
  }

  function saveFirstHole(guestId, changes) {
    return session.roundStore.saveScore({ roundId, guestId, holeNumber: 1, changes });
  }

  test('uploads a lost round with its event and its guests', async () => {
    await saveFirstHole('ana', { strokes: 6 });
    await restoreBackup([]);

    await reconcileWithServer(session);

    expect(device.serverRounds.get(roundId)).toMatchObject({
      eventId: 'K7QM4XTD',
      scores: [{ strokes: 4 }],
      guests: [{ scores: [{ strokes: 6 }] }],
    });
  });

  test('uploads a lost score', async () => {
    await saveStrokes(session, 2, 5);
    await restoreBackup([backupRound]);

    await reconcileWithServer(session);

    expect(device.serverRounds.get(roundId).scores).toHaveLength(2);
  });

  test('uploads a lost score of a guest', async () => {
    await saveFirstHole('ana', { strokes: 6 });
    await restoreBackup([backupRound]);

    await reconcileWithServer(session);

    expect(device.serverRounds.get(roundId).guests).toMatchObject([{ scores: [{ strokes: 6 }] }]);
  });

  test('uploads a lost correction that changes no total', async () => {
    await saveFirstHole(null, { teeResult: 'left' });
    await restoreBackup([backupRound]);

    await reconcileWithServer(session);

    expect(device.serverRounds.get(roundId).scores).toMatchObject([{ teeResult: 'left' }]);
  });

  test('repeats a lost deletion', async () => {
    await session.roundStore.deleteRound(roundId);
    await restoreBackup([backupRound]);

    await reconcileWithServer(session);

    expect(device.serverRounds.size).toBe(0);
  });

  test('uploads a lost active round with its next score', async () => {
    await restoreBackup([]);

    await saveStrokes(session, 2, 5);
    await session.outbox.flushEntries();

    expect(device.serverRounds.get(roundId).scores).toHaveLength(2);
  });
});

describe('a round on a course that the server has lost', () => {
  test('adds the course again if the player had added it', async () => {
    const serverCourseIds = new Set();
    device.api.addRoute('POST /courses', ({ body }) => serverCourseIds.add(body.id));
    device.api.addRoute('PUT /rounds/:id', ({ params, body }) =>
      serverCourseIds.has(body.courseId)
        ? { ...body, id: params.id, status: 'active', scores: [] }
        : throwApiError(404, 'COURSE_NOT_FOUND'),
    );
    const { courseStore, outbox, roundStore } = await openTestSession(device);
    await courseStore.addCourse({ id: 'meadow', name: 'Meadow', holes: COURSE.holes });
    await outbox.flushEntries();
    serverCourseIds.clear();

    await roundStore.startRound(await courseStore.loadCourse('meadow'), ROUND_SETUP);
    await outbox.flushEntries();

    expect(outbox.store.getState().entries).toEqual([]);
  });
});
