import { runMain } from '@pipit/server/lib/processLifecycle.js';
import { assertDatabaseReachable } from './database.js';
import { assertFfmpegConvertsHdr, assertFfmpegInstalled, findChromium } from './prerequisites.js';

await runMain(async () => {
  await assertDatabaseReachable();
  assertFfmpegInstalled();
  assertFfmpegConvertsHdr();
  findChromium();
});
