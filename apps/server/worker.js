import { startWorker } from './jobs/index.js';
import { readConfig } from './lib/config.js';
import { createLogger } from './lib/logger.js';
import { closeOnSignal, runMain } from './lib/processLifecycle.js';

await runMain(async () => {
  const config = readConfig(process.env);
  const worker = await startWorker({ config, logger: createLogger(config.logLevel) });
  closeOnSignal(worker.close);
});
