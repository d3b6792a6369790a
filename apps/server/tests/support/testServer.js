import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase, dropDatabase } from '@pipit/dev/database.js';
import supertest from 'supertest';
import { afterAll, beforeAll, inject } from 'vitest';
import { startApiServer } from '../../apiServer.js';
import { readConfig } from '../../lib/config.js';
import { createExternalServices } from '../../lib/externalServices.js';
import { createLogger } from '../../lib/logger.js';

/**
 * Runs the API for one test file, on its own database and media directory. Inside tests, the
 * result has `url`, `config`, `dependencies`, `database`, `logLines` and `api`, a Supertest client
 * with no session.
 */
export function setUpTestServer(externalServices = {}) {
  const server = { logLines: [] };

  beforeAll(async () => {
    const config = readConfig({
      DATABASE_URL: await createTemporaryDatabase(inject('templateDatabaseUrl')),
      DATABASE_POOL_SIZE: '6',
      MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'pipit-media-')),
      PORT: '0',
    });
    const apiServer = await startApiServer({
      config,
      logger: createLogger('info', { write: (line) => server.logLines.push(line) }),
      externalServices: { ...createExternalServices({}), ...externalServices },
    });
    Object.assign(server, apiServer, {
      config,
      database: apiServer.dependencies.database,
      api: supertest(apiServer.url),
    });
  });

  afterAll(async () => {
    await server.close();
    await dropDatabase(server.config.databaseUrl);
    await rm(server.config.mediaDirectory, { recursive: true, force: true });
  });

  return server;
}
