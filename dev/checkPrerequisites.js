import { runMain } from '@pipit/server/lib/processLifecycle.js';
import { assertDatabaseReachable } from './database.js';
import { assertFfmpegInstalled, findChromium } from './prerequisites.js';

await runMain(async () => {
  await assertDatabaseReachable();
  assertFfmpegInstalled();
  findChromium();
});
