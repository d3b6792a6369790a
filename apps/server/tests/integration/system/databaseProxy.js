import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

const DEFAULT_POSTGRES_PORT = 5432;

/**
 * Starts a loopback TCP proxy to the PostgreSQL at `databaseUrl`. `stop` drops its connections and
 * refuses new ones until `start`.
 */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: url.port || DEFAULT_POSTGRES_PORT };
  const sockets = new Set();
  const tcpServer = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    pipeline(socket, connect({ ...target, noDelay: true }), socket, () => sockets.delete(socket));
  });

  await once(tcpServer.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${tcpServer.address().port}`;

  return {
    databaseUrl: url.href,

    stop() {
      tcpServer.maxConnections = 0;
      sockets.forEach((socket) => socket.destroy());
    },

    start() {
      tcpServer.maxConnections = Infinity;
    },

    close: () => tcpServer.close(),
  };
}
