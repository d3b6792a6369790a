import { ROUND_SETUP, USER } from '../support/fixtures.js';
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

function getRounds(session) {
  return session.roundStore.store.getState().roundsById;
}

describe('round storage', () => {
  test('keeps both of two concurrent edits to one hole', async () => {
    await storeRound(device);
    const session = await openTestSession(device);

    await Promise.all(
      [{ strokes: 5 }, { putts: 2 }].map((changes) =>
        session.roundStore.saveScore({ roundId, holeNumber: 1, changes }),
      ),
    );

    expect(getRounds(session)[roundId].scores).toMatchObject([{ strokes: 5, putts: 2 }]);
  });

  test('writes no other round for a score', async () => {
    await storeRound(device, { id: 'past-round', status: 'abandoned' });
    await storeRound(device);
    const session = await openTestSession(device);
    device.storage.writtenKeys.length = 0;

    await saveStrokes(session, 1, 4);
    await session.outbox.flushEntries();

    expect(device.storage.writtenKeys.filter((key) => key.includes('round'))).toEqual([
      'round:round-1',
      'outbox:entry:saveScore:round-1::1',
    ]);
  });

  test('refuses to clear strokes in a finished round', async () => {
    await storeRound(device, { holeCount: 9, strokesByHole: Array(9).fill(4), status: 'finished' });

    await expect(saveStrokes(await openTestSession(device), 1, null)).rejects.toMatchObject({
      code: 'ROUND_FINISHED',
    });
  });

  test.each(['{"formatVersion":1,"val', '{"formatVersion":1,"value":{"id":7}}'])(
    'opens the other rounds when one record is %s',
    async (text) => {
      await storeRound(device, { id: 'past-round', status: 'abandoned' });
      await storeRound(device);
      getStoredTexts().set('round:past-round', text);

      expect(Object.keys(getRounds(await openTestSession(device)))).toEqual([roundId]);
    },
  );
});
