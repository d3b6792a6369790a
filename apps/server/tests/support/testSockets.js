import { io } from 'socket.io-client';
import { expect, onTestFinished, vi } from 'vitest';

const WAIT_OPTIONS = { timeout: 60_000, interval: 20 };

export function waitUntil(assertCondition) {
  return vi.waitFor(assertCondition, WAIT_OPTIONS);
}

/** Connects a socket for the current test. `listPayloads(name)` returns what it has received. */
export async function connectSocket(server, { token }) {
  const socket = io(server.url, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  const packets = [];
  socket.onAny((name, payload) => packets.push({ name, payload }));
  onTestFinished(() => {
    socket.close();
  });
  await new Promise((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });

  const listPayloads = (name) =>
    packets.filter((packet) => packet.name === name).map((packet) => packet.payload);
  return Object.assign(socket, { packets, listPayloads });
}

export async function joinSocket(server, user, event) {
  const socket = await connectSocket(server, user);
  expect(await socket.emitWithAck('join', { eventId: event.id })).toMatchObject({ ok: true });
  return socket;
}

/** Waits until the latest `name` packet that `socket` has received matches `expected`. */
export function waitForPayload(socket, name, expected) {
  return waitUntil(() => expect(socket.listPayloads(name).at(-1)).toMatchObject(expected));
}

/** Resolves once `socket` has received every packet that the server sent it before this call. */
export function drainSocket(socket) {
  return socket.emitWithAck('join', null);
}
