import { runMain } from '@pipit/server/lib/processLifecycle.js';
import concurrently from 'concurrently';
import { prepareDatabase } from './database.js';
import { DEV_ENVIRONMENT, REPOSITORY_ROOT } from './devEnvironment.js';
import { assertFfmpegInstalled } from './prerequisites.js';

const COMMANDS = {
  api: 'node dev/server.js',
  worker: 'node apps/server/worker.js',
  metro: `npm start --silent --workspace apps/mobile -- --no-interactive --port ${DEV_ENVIRONMENT.RCT_METRO_PORT}`,
  preview: 'node dev/previewBundler.js',
};

await runMain(async () => {
  assertFfmpegInstalled();
  await prepareDatabase(DEV_ENVIRONMENT.DATABASE_URL);

  const commands = Object.entries(COMMANDS).map(([name, command]) => ({
    name,
    command,
    env: DEV_ENVIRONMENT,
  }));
  await concurrently(commands, {
    cwd: REPOSITORY_ROOT,
    killOthersOn: ['failure', 'success'],
    prefixColors: ['auto'],
  }).result.catch(() => {
    throw new Error('A development process failed. Its output above names the cause.');
  });
});
