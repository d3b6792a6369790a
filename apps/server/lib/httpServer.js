import { once } from 'node:events';
import { createServer } from 'node:http';

const SERVER_OPTIONS = {
  // Longer than the 60 s idle timeout of common proxies, so that the proxy closes first.
  keepAliveTimeout: 65_000,
  // The default of 5 minutes would cut off a swing video on a weak mobile connection.
  requestTimeout: 30 * 60_000,
};

/** Returns `{ httpServer, drainRequests }`, a server for `handleRequest` and its graceful stop. */
export function createHttpServer(handleRequest) {
  const httpServer = createServer(SERVER_OPTIONS, handleRequest);
  const sockets = new Set();
  const upgradedSockets = new WeakSet();
  httpServer.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  httpServer.on('upgrade', (request, socket) => upgradedSockets.add(socket));

  /** Stops accepting connections, and resolves once the running requests have finished. */
  async function drainRequests() {
    httpServer.keepAliveTimeout = 1;
    httpServer.prependListener('request', (request, response) =>
      response.setHeader('Connection', 'close'),
    );
    httpServer.close();
    // `close` would wait for a connection that has sent no request yet, and for the closing
    // handshake of a WebSocket whose phone has no signal.
    [...sockets]
      .filter((socket) => socket.bytesRead === 0 || upgradedSockets.has(socket))
      .forEach((socket) => socket.destroy());
    await once(httpServer, 'close');
  }

  return { httpServer, drainRequests };
}
