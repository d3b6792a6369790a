import { readConfig } from '@pipit/server/lib/config.js';
import { createLogger } from '@pipit/server/lib/logger.js';
import { closeOnSignal, runMain } from '@pipit/server/lib/processLifecycle.js';
import { DEV_ENVIRONMENT } from './devEnvironment.js';
import { startDevServer } from './devServer.js';
import { startSampleEvent } from './seed/events.js';
import { seedDatabase, seedMedia } from './seed/index.js';
import { TEST_LOGINS } from './testLogins.js';

const { RCT_METRO_PORT, PREVIEW_METRO_PORT } = DEV_ENVIRONMENT;

function redirectToMetro(request, response) {
  response.redirect(
    `http://${request.hostname}:${PREVIEW_METRO_PORT}/index.bundle?platform=web&dev=true`,
  );
}

await runMain(async () => {
  const config = readConfig(DEV_ENVIRONMENT);
  const logger = createLogger(config.logLevel);
  const server = await startDevServer({ config, logger, serveBundle: redirectToMetro });
  const samples = await seedDatabase(server.dependencies);
  const stopSampleEvent = await startSampleEvent(server.dependencies, samples);
  seedMedia(server.dependencies, samples).catch((error) =>
    logger.warn({ error }, 'Sample media failed'),
  );

  closeOnSignal(async () => {
    await stopSampleEvent();
    await server.close();
  });

  console.log(`
Pipit is running.
  Browser preview  ${server.url}/preview/
  API              ${server.url}
  Metro            http://localhost:${RCT_METRO_PORT}
Test logins:
${TEST_LOGINS.map(({ email, password, description }) => `  ${email} / ${password}  (${description})`).join('\n')}
`);
});
