import { API_VERSION_HEADER, createRange } from '@pipit/domain/common';
import { calculateRetryDelayMs, STAGES } from '../../src/services/outbox/sendOrder.js';
import { throwApiError } from '../support/fakeApi.js';
import { COURSE, ROUND_SETUP } from '../support/fixtures.js';
import { createTestDevice } from '../support/testDevice.js';
import { openTestSession, restartSession, saveStrokes } from '../support/testSession.js';

let device;
let session;

beforeEach(async () => {
  jest.useFakeTimers();
  device = createTestDevice();
  device.setOnline(false);
  session = await openTestSession(device);
});

afterEach(() => jest.useRealTimers());

function startRound(fields) {
  return session.roundStore.startRound(COURSE, { ...ROUND_SETUP, ...fields });
}

function restoreConnection() {
  device.setOnline(true);
  return jest.advanceTimersByTimeAsync(0);
}

function listWrites() {
  return device.api.requests.map(({ line }) => line).filter((line) => !line.startsWith('GET'));
}

function getQueuedEntries() {
  return session.outbox.store.getState().entries;
}

describe('outbox order', () => {
  test('sends the creation, then a correction made after finishing, then the status', async () => {
    await startRound({ holeCount: 9 });
    await Promise.all(createRange(1, 9).map((holeNumber) => saveStrokes(session, holeNumber, 4)));
    await session.roundStore.endRound(ROUND_SETUP.id, 'finished');
    await saveStrokes(session, 1, 5);

    await restoreConnection();

    expect(listWrites()[0]).toBe('PUT /rounds/round-1');
    expect(listWrites().slice(-2)).toEqual([
      'PUT /rounds/round-1/scores/1',
      'PATCH /rounds/round-1',
    ]);
  });

  test('holds a round back until the course added for it has uploaded', async () => {
    await session.courseStore.addCourse({ id: 'meadow', name: 'Meadow', holes: COURSE.holes });
    await session.roundStore.startRound(
      await session.courseStore.loadCourse('meadow'),
      ROUND_SETUP,
    );
    device.api.addRoute('POST /courses', () => throwApiError(503, 'DATABASE_UNAVAILABLE'));

    await restoreConnection();

    expect([...new Set(listWrites())]).toEqual(['POST /courses']);
  });

  test.each([
    [503, 0],
    [409, 1],
  ])('after status %i for its tee time, sends a round %i times', async (status, expectedCount) => {
    const request = { method: 'put', url: '/bookings/tee-time' };
    await session.outbox.enqueue({
      entries: [{ key: 'booking', groupId: 'tee-time', stage: STAGES.creation, request }],
    });
    await startRound({ bookingId: 'tee-time' });
    device.api.addRoute('PUT /bookings/:id', () => throwApiError(status, 'FAILED'));

    await restoreConnection();

    expect(device.api.listRequests('PUT /rounds/:id')).toHaveLength(expectedCount);
  });

  test('sends only the latest of several edits to one hole', async () => {
    await startRound();
    await saveStrokes(session, 1, 4);
    await saveStrokes(session, 1, 6);

    await restoreConnection();

    expect(device.api.listRequests('PUT /rounds/:id/scores/1')).toMatchObject([
      { body: { strokes: 6 } },
    ]);
  });

  test('sends only the deletion of a round that was deleted offline', async () => {
    await startRound();
    await saveStrokes(session, 1, 4);
    await session.roundStore.deleteRound(ROUND_SETUP.id);

    await restoreConnection();

    expect(listWrites()).toEqual(['DELETE /rounds/round-1']);
  });

  test('sends the deletion of an event round before the round that replaces it', async () => {
    await startRound({ eventId: 'K7QM4XTD' });
    await session.roundStore.deleteRound(ROUND_SETUP.id);
    await startRound({ id: 'round-2', eventId: 'K7QM4XTD' });

    await restoreConnection();

    expect(listWrites()).toEqual(['DELETE /rounds/round-1', 'PUT /rounds/round-2']);
  });
});

describe('outbox failures', () => {
  test('loses nothing when the app restarts while the server hangs', async () => {
    const { transport } = device.api;
    device.api.transport = () => new Promise(() => {});
    await restoreConnection();
    await startRound();
    await saveStrokes(session, 1, 4);

    device.api.transport = transport;
    await (await restartSession(device, session)).outbox.flushEntries();

    expect(device.serverRounds.get(ROUND_SETUP.id).scores).toMatchObject([{ strokes: 4 }]);
  });

  test.each([429, 500, 503])('still retries after an hour of status %i', async (status) => {
    device.api.addRoute('PUT /rounds/:id', () => throwApiError(status, 'FAILED'));
    await startRound();

    await restoreConnection();
    await jest.advanceTimersByTimeAsync(3_600_000);

    expect(listWrites().length).toBeGreaterThan(60);
    expect(getQueuedEntries()).toMatchObject([{ rejection: null }]);
  });

  test.each([
    [1, 1000],
    [4, 8000],
    [30, 60_000],
  ])('after %i failures waits between half of %i ms and all of it', (failureCount, maxDelayMs) => {
    const delayMs = calculateRetryDelayMs(failureCount);

    expect(delayMs).toBeGreaterThanOrEqual(maxDelayMs / 2);
    expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
  });

  test.each([200, 404])('keeps an entry that a captive portal answers with %i', async (status) => {
    device.api.transport = () => ({ status, headers: {}, data: '<html>Wi-Fi</html>' });
    await startRound();

    await restoreConnection();

    expect(getQueuedEntries()).toMatchObject([{ rejection: null }]);
  });

  test('pauses after a 401', async () => {
    device.api.addRoute('PUT /rounds/:id', () => throwApiError(401, 'UNAUTHENTICATED'));
    await startRound();
    await restoreConnection();

    await saveStrokes(session, 1, 4);
    await jest.advanceTimersByTimeAsync(600_000);

    expect(listWrites()).toHaveLength(1);
  });

  test('keeps a refused round and still uploads the next one', async () => {
    device.api.addRoute('PUT /rounds/round-1', () => throwApiError(404, 'COURSE_NOT_FOUND'));
    await startRound();
    await session.roundStore.endRound(ROUND_SETUP.id, 'abandoned');
    await startRound({ id: 'round-2' });

    await restoreConnection();

    expect([...device.serverRounds.keys()]).toEqual(['round-2']);
    expect(getQueuedEntries()[0].rejection).toEqual({ code: 'COURSE_NOT_FOUND' });
  });

  test('resends a round without a refused event and records a notice', async () => {
    const error = { code: 'EVENT_NOT_FOUND', fieldErrors: { eventId: ['not found'] } };
    const refusal = { status: 404, headers: { [API_VERSION_HEADER]: '1' }, data: { error } };
    await startRound({ eventId: 'K7QM4XTD' });
    device.api.transport = (deliverRequest, { body }) =>
      body?.eventId ? refusal : deliverRequest();

    await restoreConnection();

    expect(device.serverRounds.get(ROUND_SETUP.id).eventId).toBeNull();
    expect(session.outbox.store.getState().notices).toMatchObject([{ field: 'eventId' }]);
  });

  test('drops a round that another phone has deleted', async () => {
    await startRound();
    await saveStrokes(session, 1, 4);
    device.api.addRoute('PUT /rounds/:id', () => throwApiError(410, 'ROUND_DELETED'));

    await restoreConnection();

    expect(getQueuedEntries()).toEqual([]);
    expect(session.roundStore.store.getState().roundsById).toEqual({});
  });
});
