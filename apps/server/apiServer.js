import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app.js';
import { closeDependencies, openDependencies } from './dependencies.js';
import { createRealtime } from './realtime/index.js';

/** Longer than the 60 s idle timeout of common proxies, so that the proxy closes first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/**
 * Starts HTTP and Socket.IO on `config.port`. `externalServices` holds `bookingProvider`, `mailer`
 * and `identityProviders`. Returns `{ url, dependencies, close }`.
 */
export async function startApiServer({
  config,
  logger,
  externalServices,
  createRequestHandler = createApp,
}) {
  const dependencies = { ...(await openDependencies({ config, logger })), ...externalServices };
  dependencies.realtime = createRealtime(dependencies);

  const httpServer = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    createRequestHandler(dependencies),
  );
  await dependencies.realtime.attachServer(httpServer);
  await once(httpServer.listen(config.port), 'listening');

  const { port } = httpServer.address();
  logger.info({ port }, 'API listening');

  /** Stops accepting connections, lets running requests finish, then disconnects from PostgreSQL. */
  async function close() {
    httpServer.keepAliveTimeout = 1;
    httpServer.prependListener('request', (request, response) =>
      response.setHeader('Connection', 'close'),
    );
    // Socket.IO closes its sockets and then the HTTP server.
    await dependencies.realtime.close();
    await closeDependencies(dependencies);
    logger.info('API stopped');
  }

  return { url: `http://localhost:${port}`, dependencies, close };
}
