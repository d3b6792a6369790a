import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createTemporaryDatabase, dropDatabase } from '@pipit/dev/database.js';
import { startDevServer } from '@pipit/dev/devServer.js';
import { previewMetroConfig } from '@pipit/dev/previewMetroConfig.js';
import { seedFlyovers } from '@pipit/dev/seed/flyovers.js';
import { seedDatabase } from '@pipit/dev/seed/index.js';
import { startWorker } from '@pipit/server/jobs/index.js';
import { readConfig } from '@pipit/server/lib/config.js';
import { createLogger } from '@pipit/server/lib/logger.js';
import { runBuild } from 'metro';

/** Builds the preview and starts the real API and worker on a new, seeded database. */
export default async function startBackend() {
  const bundle = await runBuild(previewMetroConfig, {
    entry: 'index.js',
    platform: 'web',
    dev: false,
    minify: false,
  });
  const config = readConfig({
    DATABASE_URL: await createTemporaryDatabase(),
    MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'pipit-e2e-')),
    PORT: '0',
  });
  const logger = createLogger('warn');
  const server = await startDevServer({
    config,
    logger,
    serveBundle: (request, response) => response.type('js').end(bundle.code),
  });
  const worker = await startWorker({ config, logger });
  const samples = await seedDatabase(server.dependencies);
  await seedFlyovers(server.dependencies, samples.heronLakesId, [1]);

  process.env.E2E_BACKEND = JSON.stringify({
    url: server.url,
    databaseUrl: config.databaseUrl,
    samples,
  });

  return async () => {
    await Promise.all([server.close(), worker.close()]);
    await dropDatabase(config.databaseUrl);
    await rm(config.mediaDirectory, { recursive: true, force: true });
  };
}
