import { once } from 'node:events';
import { createApp } from './app.js';
import { closeDependencies, openDependencies } from './dependencies.js';
import { createHttpServer } from './lib/httpServer.js';
import { createRealtime } from './realtime/index.js';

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

  const { httpServer, drainRequests } = createHttpServer(createRequestHandler(dependencies));
  await dependencies.realtime.attachServer(httpServer);
  await once(httpServer.listen(config.port), 'listening');

  const { port } = httpServer.address();
  logger.info({ port }, 'API listening');

  /** Stops accepting connections, lets running requests finish, then disconnects from PostgreSQL. */
  async function closeServer() {
    await drainRequests();
    await dependencies.realtime.close();
    await closeDependencies(dependencies);
    logger.info('API stopped');
  }

  return { url: `http://localhost:${port}`, dependencies, close: closeServer };
}
