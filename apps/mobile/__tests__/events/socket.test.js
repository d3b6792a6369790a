import { waitFor } from '@testing-library/react-native';
import { getEventQueryKey } from '../../src/services/events/queryKeys.js';
import {
  buildRow,
  createEventDevice,
  EVENT,
  OTHER_MEMBER,
  OWN_MEMBER,
} from '../support/fakeEvents.js';
import { openTestSession } from '../support/testSession.js';

const RECONNECTION_OPTIONS = { timeout: 60_000 };

function waitForConnection(session, expected) {
  return waitFor(
    () => expect(session.events.socketManager.store.getState()).toMatchObject(expected),
    RECONNECTION_OPTIONS,
  );
}

function waitForRows(session, rows) {
  return waitFor(
    () =>
      expect(
        session.queryClient.getQueryData(getEventQueryKey(EVENT.id, '/leaderboard')),
      ).toMatchObject({ rows }),
    RECONNECTION_OPTIONS,
  );
}

async function watchEvent(handshakeErrorCode = null) {
  const device = await createEventDevice();
  device.realtime.handshakeErrorCode = handshakeErrorCode;
  const session = await openTestSession(device);
  session.events.socketManager.watchEvent(EVENT.id);
  await waitForConnection(
    session,
    handshakeErrorCode ? { hasFailed: true } : { liveEventId: EVENT.id },
  );
  return { device, session, realtime: device.realtime };
}

describe('the socket', () => {
  test('disconnects in the background', async () => {
    const { session, realtime } = await watchEvent();

    session.deviceState.store.setState({ isForeground: false });

    await waitFor(() => expect(realtime.countSockets()).toBe(0));
  });

  test('disconnects when the session closes', async () => {
    const { session, realtime } = await watchEvent();

    await session.closeSession('signedOut');

    await waitFor(() => expect(realtime.countSockets()).toBe(0));
  });

  test('catches up after airplane mode', async () => {
    const { device, session, realtime } = await watchEvent();
    device.setOnline(false);
    realtime.eventsById.get(EVENT.id).rows = [buildRow(OWN_MEMBER, { toPar: -4 })];

    device.setOnline(true);

    await waitForRows(session, [{ toPar: -4 }]);
  });

  test('rejoins after the connection drops', async () => {
    const { session, realtime } = await watchEvent();
    realtime.eventsById.get(EVENT.id).rows = [buildRow(OWN_MEMBER, { toPar: -4 })];

    realtime.dropConnections();

    await waitForRows(session, [{ toPar: -4 }]);
  });

  test('retries a handshake that failed while the database was down', async () => {
    const { session, realtime } = await watchEvent('DATABASE_UNAVAILABLE');

    realtime.handshakeErrorCode = null;

    await waitForConnection(session, { liveEventId: EVENT.id });
  });

  test('ends the session when its token is refused', async () => {
    const { session } = await watchEvent('UNAUTHENTICATED');

    expect(session.onSessionExpired).toHaveBeenCalled();
  });

  test('moves to the event that was watched last', async () => {
    const { session, realtime } = await watchEvent();
    realtime.eventsById.set('BBBB2222', { status: 'open', rows: [], messages: [] });

    session.events.socketManager.watchEvent('BBBB2222');

    await waitForConnection(session, { liveEventId: 'BBBB2222' });
  });
});

describe('the cached leaderboard', () => {
  test('records how many ranks each player moved', async () => {
    const { session, realtime } = await watchEvent();

    realtime.publishRows(EVENT.id, [buildRow(OWN_MEMBER), buildRow(OTHER_MEMBER, { rank: 2 })]);

    await waitForRows(session, [{ rankChange: 1 }, { rankChange: -1 }]);
  });

  test('is not set back by a response older than a socket update', async () => {
    const { device, session, realtime } = await watchEvent();
    device.api.addRoute('GET /events/:id/leaderboard', async () => {
      realtime.publishRows(EVENT.id, [buildRow(OWN_MEMBER, { toPar: -4 })]);
      await waitForRows(session, [{ toPar: -4 }]);
      return { rows: [buildRow(OWN_MEMBER, { toPar: 9 })] };
    });

    const { rows } = await session.queryClient.fetchQuery(
      session.events.buildLeaderboardQuery(EVENT.id),
    );

    expect(rows).toMatchObject([{ toPar: -4 }]);
  });
});

describe('the cached chat', () => {
  test('keeps a message that arrives while the history is being fetched', async () => {
    const { device, session, realtime } = await watchEvent();
    const { chat } = session.events;
    device.api.addRoute('GET /events/:id/messages', () => {
      chat.applyMessage(realtime.storeMessage(EVENT.id, { ...OTHER_MEMBER, text: 'Just now' }));
      return { items: [], nextCursor: null };
    });

    const { items } = await session.queryClient.fetchQuery(chat.buildHistoryQuery(EVENT.id));

    expect(items).toMatchObject([{ text: 'Just now' }]);
  });
});
