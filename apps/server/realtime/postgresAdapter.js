import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';

/** Connects `io` to the other API processes, and resolves once it receives their notifications. */
export function attachPostgresAdapter(io, { database: { pool }, logger }) {
  const { promise: listeningPromise, resolve: handleListening } = Promise.withResolvers();
  const logError = (error) => logger.warn({ error }, 'Realtime notification channel failed');

  // The adapter never releases a LISTEN connection that drops. Taken from the pool, each database
  // restart would leak one of its slots, so that connection is opened outside the pool.
  async function connectListener() {
    const client = new pg.Client(pool.options);
    client.on('error', logError);
    client.once('drain', handleListening);
    await client.connect();
    return Object.assign(client, { release: () => client.end() });
  }

  const connections = { connect: connectListener, query: pool.query.bind(pool) };
  io.adapter(createAdapter(connections, { errorHandler: logError }));
  return listeningPromise;
}
