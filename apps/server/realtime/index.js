import { Server } from 'socket.io';
import { convertToApiError } from '../lib/errorConversion.js';
import { verifySessionToken } from '../services/sessions.service.js';

/** Returns the Socket.IO channel. Services call its methods after their transaction commits. */
export function createRealtime(dependencies) {
  const io = new Server({ transports: ['websocket'], serveClient: false });

  io.use(async (socket, next) => {
    try {
      const { userId, tokenHash } = await verifySessionToken(
        dependencies,
        socket.handshake.auth.token,
      );
      socket.join([`user:${userId}`, `session:${tokenHash}`]);
      next();
    } catch (error) {
      const apiError = convertToApiError(error, dependencies.logger);
      next(Object.assign(new Error(apiError.message), { data: apiError.toJSON() }));
    }
  });

  return {
    attachServer: (httpServer) => io.attach(httpServer),
    publishScore: (update) => io.to(`event:${update.eventId}`).emit('score:update', update),
    publishEventChange: (eventId) => io.to(`event:${eventId}`).emit('event:change', { eventId }),
    disconnectSession: (tokenHash) => io.in(`session:${tokenHash}`).disconnectSockets(true),
    disconnectUser: (userId) => io.in(`user:${userId}`).disconnectSockets(true),
    close: () => io.close(),
  };
}
