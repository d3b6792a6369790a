import { program } from 'commander';
import { attributeErrorsToFile } from '../course-import/fileErrors.js';
import { runWithTerrainFile } from '../course-import/terrain/terrainFile.js';
import { readDatabaseConfig } from '../lib/config.js';
import { createDatabase } from '../lib/database.js';
import { createLogger } from '../lib/logger.js';
import { runMain } from '../lib/processLifecycle.js';
import { importTerrain } from '../services/courses.importTerrain.service.js';
import { resolveCallerPath } from './paths.js';

program
  .name('courses:import-elevation')
  .description('Samples terrain files into every mapped course at DATABASE_URL that they cover.')
  .argument('<files...>', 'GeoTIFF or SRTM .hgt files; where two overlap, the later one wins')
  .parse();

function describeCoverage({ name, holeCount, coveredHoleCount }) {
  return `${name}: elevation on ${coveredHoleCount} of ${holeCount} holes`;
}

await runMain(async () => {
  const database = createDatabase(
    readDatabaseConfig(process.env),
    createLogger('warn', process.stderr),
  );

  for (const fileName of program.args) {
    console.error(`Reading ${fileName}`);
    const courses = await attributeErrorsToFile(fileName, () =>
      runWithTerrainFile(resolveCallerPath(fileName), (source) =>
        importTerrain({ database }, source),
      ),
    );
    console.error(
      courses.map(describeCoverage).join('\n') || `${fileName} covers no mapped course.`,
    );
  }
  await database.close();
});
