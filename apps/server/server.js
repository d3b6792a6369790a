import { startApiServer } from './apiServer.js';
import { readConfig } from './lib/config.js';
import { createExternalServices } from './lib/externalServices.js';
import { createLogger } from './lib/logger.js';
import { closeOnSignal, runMain } from './lib/processLifecycle.js';

await runMain(async () => {
  const config = readConfig(process.env);
  const server = await startApiServer({
    config,
    logger: createLogger(config.logLevel),
    externalServices: createExternalServices(process.env),
  });
  closeOnSignal(server.close);
});
