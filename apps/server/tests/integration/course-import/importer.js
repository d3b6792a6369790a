import { beforeEach } from 'vitest';
import { getImportedCourse, importCourses } from '../../../services/courses.import.service.js';
import { setUpTestServer } from '../../support/testServer.js';
import { planTexts } from '../../unit/course-import/builders.js';

/** Runs a test server that starts each test with no courses, and returns it with import functions. */
export function setUpImporter() {
  const server = setUpTestServer();
  beforeEach(() => server.database.queryRows('TRUNCATE courses, incomplete_courses CASCADE'));

  async function importTexts(...fileTexts) {
    const { importedCourses, skippedCourses } = await importCourses(
      server.dependencies,
      planTexts(...fileTexts),
    );
    const courses = await Promise.all(
      importedCourses.map((course) => getImportedCourse(server.dependencies, course)),
    );
    return { courses, skippedCourses };
  }

  return {
    server,
    importTexts,
    importCourse: async (...fileTexts) => (await importTexts(...fileTexts)).courses[0],
    listStoredCourses: () =>
      server.database.queryRows(
        'SELECT id, name, town, par, has_map AS "hasMap" FROM courses ORDER BY name',
      ),
  };
}
