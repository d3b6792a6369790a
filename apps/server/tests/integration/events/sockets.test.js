import { describe, expect, test } from 'vitest';
import {
  createEvent,
  createMember,
  createMessage,
  createOrganizedEvent,
  fetchMessages,
  fetchRows,
  patchEventStatus,
  playEventRound,
} from '../../support/eventFactories.js';
import { createUser, putScore } from '../../support/factories.js';
import { setUpTestServer } from '../../support/testServer.js';
import {
  connectSocket,
  drainSocket,
  joinSocket,
  waitForPayload,
  waitUntil,
} from '../../support/testSockets.js';

const server = setUpTestServer();

async function createWatchedEvent() {
  const { organizer, event } = await createOrganizedEvent(server);
  return { organizer, event, socket: await joinSocket(server, organizer, event) };
}

/** Scores and chats, and returns the names of the packets with content that reach `otherSocket`. */
async function listLeakedPackets({ organizer, event, socket }, otherSocket) {
  const previousPacketCount = otherSocket.packets.length;
  await createMessage(organizer, event, 'Members only');
  await playEventRound(organizer, event, [3]);
  await waitForPayload(socket, 'score:update', { strokes: 3 });
  await waitForPayload(socket, 'chat:message', { text: 'Members only' });
  await drainSocket(otherSocket);
  return otherSocket.packets
    .slice(previousPacketCount)
    .map((packet) => packet.name)
    .filter((name) => name !== 'event:change');
}

describe('the connection', () => {
  test.each([undefined, 'unknown', { token: 1 }])('is refused for token %j', async (token) => {
    await expect(connectSocket(server, { token })).rejects.toMatchObject({
      data: { code: 'UNAUTHENTICATED' },
    });
  });

  test('ends at sign-out', async () => {
    const { organizer, socket } = await createWatchedEvent();

    await organizer.api.delete('/auth/session');

    await waitUntil(() => expect(socket.connected).toBe(false));
  });
});

describe('join', () => {
  test('sends the leaderboard', async () => {
    const { organizer, event, socket } = await createWatchedEvent();

    expect(socket.listPayloads('leaderboard')).toEqual([
      { eventId: event.id, rows: await fetchRows(organizer, event) },
    ]);
  });

  test("does not make a gallery member a player through role: 'player'", async () => {
    const { event } = await createOrganizedEvent(server);
    const spectator = await createMember(server, event, { role: 'gallery' });
    const socket = await connectSocket(server, spectator);

    await socket.emitWithAck('join', { eventId: event.id, role: 'player' });

    expect((await spectator.api.get(`/events/${event.id}`)).body.role).toBe('gallery');
  });

  test('is refused for a non-member', async () => {
    const { event } = await createOrganizedEvent(server);
    const socket = await connectSocket(server, await createUser(server));

    expect(await socket.emitWithAck('join', { eventId: event.id })).toMatchObject({
      ok: false,
      error: { code: 'EVENT_NOT_FOUND' },
    });
  });
});

describe('a member', () => {
  test('receives a score', async () => {
    const { event, socket } = await createWatchedEvent();

    const round = await playEventRound(await createMember(server, event), event, [3]);

    await waitForPayload(socket, 'score:update', {
      eventId: event.id,
      roundId: round.id,
      holeNumber: 1,
      strokes: 3,
    });
  });

  test('receives the leaderboard after the last of many scores', async () => {
    const { organizer, event, socket } = await createWatchedEvent();

    await playEventRound(organizer, event, Array(18).fill(5));

    await waitForPayload(socket, 'leaderboard', { rows: [{ playedHoleCount: 18, toPar: 18 }] });
  });

  test('is told that the event closed', async () => {
    const { organizer, event, socket } = await createWatchedEvent();

    await patchEventStatus(organizer, event, 'closed');

    await waitForPayload(socket, 'event:change', { eventId: event.id });
  });

  test('receives no score that syncs after closing', async () => {
    const { organizer, event, socket } = await createWatchedEvent();
    const round = await playEventRound(organizer, event);
    await patchEventStatus(organizer, event, 'closed');

    await putScore(organizer, round.id, 1, { strokes: 3 });
    await organizer.api.patch('/me').send({ displayName: 'Renamed' });
    await waitForPayload(socket, 'leaderboard', { rows: [{ displayName: 'Renamed' }] });
    await drainSocket(socket);

    expect(socket.listPayloads('score:update')).toEqual([]);
  });

  test('receives the deletion of a message', async () => {
    const { organizer, event, socket } = await createWatchedEvent();
    const { id } = await createMessage(organizer, event);

    await organizer.api.delete(`/events/${event.id}/messages/${id}`);

    await waitForPayload(socket, 'chat:delete', { id, eventId: event.id });
  });

  test('receives no message of a user whom they blocked', async () => {
    const { organizer, event, socket } = await createWatchedEvent();
    const blockedUser = await createMember(server, event);
    await organizer.api.put(`/blocks/${blockedUser.id}`);

    await createMessage(blockedUser, event, 'Blocked');
    await createMessage(organizer, event, 'Visible');
    await waitForPayload(socket, 'chat:message', { text: 'Visible' });

    expect(socket.listPayloads('chat:message')).toHaveLength(1);
  });
});

describe('nothing reaches', () => {
  test('a non-member who tried to join', async () => {
    const watchedEvent = await createWatchedEvent();
    const nonMemberSocket = await connectSocket(server, await createUser(server));
    await nonMemberSocket.emitWithAck('join', { eventId: watchedEvent.event.id });

    expect(await listLeakedPackets(watchedEvent, nonMemberSocket)).toEqual([]);
  });

  test('a removed member who is still connected', async () => {
    const watchedEvent = await createWatchedEvent();
    const { organizer, event } = watchedEvent;
    const member = await createMember(server, event);
    const memberSocket = await joinSocket(server, member, event);
    await waitForPayload(watchedEvent.socket, 'leaderboard', { rows: [{}, { userId: member.id }] });
    await drainSocket(memberSocket);
    await organizer.api.delete(`/events/${event.id}/members/${member.id}`);

    expect(await listLeakedPackets(watchedEvent, memberSocket)).toEqual([]);
  });

  test('a socket that has since joined another event', async () => {
    const watchedEvent = await createWatchedEvent();
    const { organizer, event } = watchedEvent;
    const movedSocket = await joinSocket(server, organizer, event);
    await movedSocket.emitWithAck('join', { eventId: (await createEvent(organizer)).id });

    expect(await listLeakedPackets(watchedEvent, movedSocket)).toEqual([]);
  });
});

describe('chat:send', () => {
  test('reaches the other members of the joined event', async () => {
    const { event, socket } = await createWatchedEvent();
    const spectator = await createMember(server, event, { role: 'gallery' });
    const spectatorSocket = await joinSocket(server, spectator, event);

    await spectatorSocket.emitWithAck('chat:send', { text: 'Go on!' });

    await waitForPayload(socket, 'chat:message', {
      userId: spectator.id,
      text: 'Go on!',
      sequenceNumber: 1,
    });
  });

  test('stores a retry once', async () => {
    const { organizer, event, socket } = await createWatchedEvent();
    await socket.emitWithAck('chat:send', { id: 'retry', text: 'Hi' });

    await socket.emitWithAck('chat:send', { id: 'retry', text: 'Hi' });

    expect(await fetchMessages(organizer, event)).toHaveLength(1);
  });

  test('keeps the order of messages sent without waiting', async () => {
    const { socket } = await createWatchedEvent();

    const acknowledgements = await Promise.all(
      ['a', 'b', 'c'].map((text) => socket.emitWithAck('chat:send', { text })),
    );

    expect(acknowledgements.map(({ message }) => message.sequenceNumber)).toEqual([1, 2, 3]);
  });

  test('is refused in a closed event', async () => {
    const { organizer, event, socket } = await createWatchedEvent();
    await patchEventStatus(organizer, event, 'closed');

    expect(await socket.emitWithAck('chat:send', { text: 'Late' })).toMatchObject({
      ok: false,
      error: { code: 'EVENT_CLOSED' },
    });
  });

  test('is refused for the eventId of an event that the user is not in', async () => {
    const { socket } = await createWatchedEvent();
    const { event } = await createOrganizedEvent(server);

    const acknowledgement = await socket.emitWithAck('chat:send', {
      eventId: event.id,
      text: 'Hi',
    });

    expect(acknowledgement.error.code).toBe('EVENT_NOT_FOUND');
  });
});

describe.each(['join', 'chat:send'])('a malformed %s', (name) => {
  const PAYLOADS = [null, 7, 'text', [], { eventId: {}, text: 5 }, { eventId: '\0', text: '\0' }];

  test.each(PAYLOADS.map((payload) => [payload]))('gets an error for %j', async (payload) => {
    const { socket } = await createWatchedEvent();

    expect(await socket.emitWithAck(name, payload)).toMatchObject({
      ok: false,
      error: { code: 'INVALID_INPUT' },
    });
  });

  test('without an acknowledgement callback leaves the socket working', async () => {
    const { socket } = await createWatchedEvent();

    socket.emit(name).emit(name, null, 'not a callback');

    expect(await socket.emitWithAck('chat:send', { text: 'Still here' })).toMatchObject({
      ok: true,
    });
  });
});
