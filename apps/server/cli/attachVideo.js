import { program } from 'commander';
import { attributeErrorsToFile } from '../course-import/fileErrors.js';
import { closeDependencies, openDependencies } from '../dependencies.js';
import { readConfig } from '../lib/config.js';
import { createLogger } from '../lib/logger.js';
import { runMain } from '../lib/processLifecycle.js';
import { parseInput } from '../lib/validation.js';
import { attachFlyover, flyoverParamsSchema } from '../services/flyovers.service.js';
import { resolveCallerPath } from './paths.js';

program
  .name('courses:attach-video')
  .description(
    'Converts a flyover for phones, stores it in MEDIA_DIRECTORY and attaches it to a hole.',
  )
  .argument('<course-id>', 'ID of the course, which courses:import prints')
  .argument('<hole-number>', 'hole from 1 to 18')
  .argument('<file>', 'MP4, MOV or WebM video')
  .parse();

await runMain(async () => {
  const [courseIdText, holeNumberText, fileName] = program.args;
  const { id, holeNumber } = parseInput(flyoverParamsSchema, {
    id: courseIdText,
    holeNumber: holeNumberText,
  });
  const dependencies = await openDependencies({
    config: readConfig(process.env),
    logger: createLogger('warn', process.stderr),
  });

  console.error(`Converting ${fileName}`);
  await attributeErrorsToFile(fileName, () =>
    attachFlyover(dependencies, id, holeNumber, resolveCallerPath(fileName)),
  );
  console.error(`Attached it to hole ${holeNumber} of course ${id}.`);
  await closeDependencies(dependencies);
});
