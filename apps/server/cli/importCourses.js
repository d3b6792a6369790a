import { sumBy } from '@pipit/domain/common';
import { program } from 'commander';
import { attributeErrorsToFile } from '../course-import/fileErrors.js';
import { readCourseFile } from '../course-import/formats/courseFile.js';
import { planImport, previewImport } from '../course-import/plan.js';
import { readDatabaseConfig } from '../lib/config.js';
import { createDatabase } from '../lib/database.js';
import { createLogger } from '../lib/logger.js';
import { runMain } from '../lib/processLifecycle.js';
import { getImportedCourse, importCourses } from '../services/courses.import.service.js';
import { resolveCallerPath } from './paths.js';

const PROGRESS_INTERVAL = 5000;
const MAX_LISTED_COUNT = 50;

program
  .name('courses:import')
  .description(
    'Imports courses into the database at DATABASE_URL. Either every file is imported or none is.',
  )
  .argument(
    '<files...>',
    'Overpass JSON, OSM XML, GeoJSON, CSV catalog or CSV scorecard; each may be gzipped',
  )
  .option('--name <name>', 'name of a facility that the file leaves unnamed')
  .option('--attribution <text>', 'credit that the app shows for the courses in the files')
  .option('--dry-run', 'report the result for an empty database, without connecting to one')
  .option('--json', 'print { courses, skippedCourses } on stdout')
  .parse();

const options = program.opts();

async function readPlan() {
  const files = [];
  for (const fileName of program.args) {
    console.error(`Reading ${fileName}`);
    const file = await attributeErrorsToFile(fileName, () =>
      readCourseFile(resolveCallerPath(fileName), options),
    );
    if (file.duplicateCount > 0) {
      console.error(`Left out ${file.duplicateCount} repeated entries`);
    }
    files.push(file);
  }
  return planImport(files);
}

function printProgress(savedCount, totalCount) {
  if (savedCount % PROGRESS_INTERVAL === 0) {
    console.error(`Saved ${savedCount} of ${totalCount}`);
  }
}

async function storeFiles() {
  const database = createDatabase(
    readDatabaseConfig(process.env),
    createLogger('warn', process.stderr),
  );
  const { importedCourses, skippedCourses } = await importCourses(
    { database },
    await readPlan(),
    printProgress,
  );

  const courses = [];
  for (const course of importedCourses) {
    courses.push(options.json ? await getImportedCourse({ database }, course) : course.draft);
  }
  await database.close();
  return {
    courses,
    skippedCourses,
    addedCount: importedCourses.filter(({ status }) => status === 'added').length,
  };
}

function describeCourse({ id, name, holes, hasMap }) {
  const par = sumBy(holes, (hole) => hole.par);
  return `${name}: ${holes.length} holes, par ${par}, ${hasMap ? 'mapped' : 'scorecard only'}${id ? `, ID ${id}` : ''}`;
}

function printList(lines) {
  lines.slice(0, MAX_LISTED_COUNT).forEach((line) => console.error(line));
  if (lines.length > MAX_LISTED_COUNT) {
    console.error(`…and ${lines.length - MAX_LISTED_COUNT} more, which --json lists`);
  }
}

await runMain(async () => {
  const { courses, skippedCourses, addedCount } = options.dryRun
    ? previewImport(await readPlan())
    : await storeFiles();

  printList(courses.filter((course) => course.holes.length > 0).map(describeCourse));
  printList(skippedCourses.map(({ name, reason }) => `Skipped ${name}: ${reason}`));
  console.error(
    options.dryRun
      ? `Dry run: ${courses.length} to import, ${skippedCourses.length} skipped.`
      : `${courses.length} imported (${addedCount} new), ${skippedCourses.length} skipped.`,
  );
  if (options.json) {
    console.log(JSON.stringify({ courses, skippedCourses }));
  }
});
