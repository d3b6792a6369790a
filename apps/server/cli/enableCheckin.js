import { program } from 'commander';
import { readDatabaseConfig } from '../lib/config.js';
import { createDatabase } from '../lib/database.js';
import { createLogger } from '../lib/logger.js';
import { runMain } from '../lib/processLifecycle.js';
import { enableCheckin } from '../services/checkins.keys.service.js';

program
  .name('courses:enable-checkin')
  .description(
    "Enables check-in at a course and prints its scanner's new key. Any earlier key stops working.",
  )
  .argument('<course-id>', 'ID of the course, which courses:import prints')
  // A course ID can start with a hyphen.
  .allowUnknownOption()
  .parse();

await runMain(async () => {
  const [courseId] = program.args;
  const database = createDatabase(
    readDatabaseConfig(process.env),
    createLogger('warn', process.stderr),
  );

  const { courseName, checkinKey } = await enableCheckin({ database }, courseId);
  console.error(`Enabled check-in at ${courseName}. Store this key; it cannot be shown again.`);
  console.log(checkinKey);
  await database.close();
});
