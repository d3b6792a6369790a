import { eventIdSchema, membershipSchema, newMessageSchema } from '@pipit/domain/events';
import { convertToApiError } from '../lib/errorConversion.js';
import { RateLimitError } from '../lib/errors.js';
import { parseInput } from '../lib/validation.js';
import { getChatCounts, sendMessage } from '../services/chat.service.js';
import { getMemberStandings } from '../services/events.leaderboard.service.js';
import { getMembership } from '../services/events.read.service.js';
import { verifySessionToken } from '../services/sessions.service.js';
import { getEventRoom, getSessionRoom, getUserRoom } from './rooms.js';

const MAX_PENDING_REQUEST_COUNT = 200;

// `role` is validated and then ignored: the stored role decides permissions.
const joinSchema = membershipSchema.partial().extend({ eventId: eventIdSchema });
const chatSendSchema = newMessageSchema.extend({ eventId: eventIdSchema });

/** Returns the Socket.IO middleware that requires `auth.token` in the handshake. */
export function createAuthenticator(dependencies) {
  return async function authenticateSocket(socket, next) {
    try {
      const session = await verifySessionToken(dependencies, socket.handshake.auth.token);
      Object.assign(socket.data, session);
      next();
    } catch (error) {
      const apiError = convertToApiError(error, dependencies.logger);
      next(Object.assign(new Error(apiError.message), { data: apiError.toJSON() }));
    }
  };
}

/** Answers the requests of `socket` one at a time, in order. `openChannel` returns an event's channel. */
export function registerSocketHandlers(socket, dependencies, openChannel) {
  const { userId, tokenHash } = socket.data;
  let joinedEventId;
  let lastRequest = Promise.resolve();
  let pendingRequestCount = 0;

  async function handleJoin(payload) {
    const { eventId } = parseInput(joinSchema, payload);
    const chatCounts = await getChatCounts(dependencies, eventId);
    const standings = await getMemberStandings(dependencies, userId, eventId);

    socket.leave(getEventRoom(joinedEventId));
    joinedEventId = eventId;
    openChannel({ standings, chatCounts }).addSocket(socket, standings);

    // The channel unsubscribes removed members from now on. This covers a removal during the read.
    await getMembership(dependencies.database, userId, eventId).catch((error) => {
      socket.leave(getEventRoom(eventId));
      throw error;
    });
    return { eventId };
  }

  async function handleChatSend(payload) {
    const fields = typeof payload === 'object' ? { eventId: joinedEventId, ...payload } : payload;
    const { eventId, ...message } = parseInput(chatSendSchema, fields);
    return { message: await sendMessage(dependencies, userId, eventId, message) };
  }

  function buildRefusal(error) {
    return { ok: false, error: convertToApiError(error, dependencies.logger).toJSON() };
  }

  async function runRequest(handleRequest, payload) {
    try {
      await verifySessionToken(dependencies, socket.handshake.auth.token);
      return { ok: true, ...(await handleRequest(payload)) };
    } catch (error) {
      return buildRefusal(error);
    } finally {
      pendingRequestCount -= 1;
    }
  }

  function enqueueRequest(handleRequest, args) {
    const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : () => {};
    if (pendingRequestCount >= MAX_PENDING_REQUEST_COUNT) {
      const message = `Unanswered requests exceed the limit of ${MAX_PENDING_REQUEST_COUNT}`;
      acknowledge(buildRefusal(new RateLimitError(message)));
      return;
    }

    pendingRequestCount += 1;
    lastRequest = lastRequest.then(() => runRequest(handleRequest, args[0])).then(acknowledge);
  }

  socket.join([getUserRoom(userId), getSessionRoom(tokenHash)]);
  socket.on('join', (...args) => enqueueRequest(handleJoin, args));
  socket.on('chat:send', (...args) => enqueueRequest(handleChatSend, args));
}
