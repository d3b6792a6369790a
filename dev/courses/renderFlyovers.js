import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { closeDependencies, openDependencies } from '@pipit/server/dependencies.js';
import { readConfig } from '@pipit/server/lib/config.js';
import { createLogger } from '@pipit/server/lib/logger.js';
import { runMain } from '@pipit/server/lib/processLifecycle.js';
import { getCourse } from '@pipit/server/services/courses.read.service.js';
import { attachFlyover } from '@pipit/server/services/flyovers.service.js';
import { renderFlyover } from './flyover.js';

const [courseId, ...holeNumbers] = process.argv.slice(2);
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'pipit-flyover-'));

process.on('exit', () => rmSync(temporaryDirectory, { recursive: true, force: true }));
// This process, which `seedFlyovers` forks, ends with its parent.
for (const eventName of ['disconnect', 'SIGINT', 'SIGTERM']) {
  process.on(eventName, () => process.exit(0));
}

await runMain(async () => {
  const logger = createLogger('warn', process.stderr);
  const dependencies = await openDependencies({ config: readConfig(process.env), logger });
  const course = await getCourse(dependencies, null, courseId);
  const videoPath = path.join(temporaryDirectory, 'flyover.mp4');

  for (const holeNumber of holeNumbers.map(Number)) {
    await renderFlyover(course, course.holes[holeNumber - 1], videoPath);
    await attachFlyover(dependencies, courseId, holeNumber, videoPath);
  }
  await closeDependencies(dependencies);
  process.exit(0);
});
