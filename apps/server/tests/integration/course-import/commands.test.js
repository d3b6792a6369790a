import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, test } from 'vitest';
import { createUser } from '../../support/factories.js';
import { buildHoleRow, formatFacility } from '../../unit/course-import/builders.js';
import { buildSrtmTile, writeTemporaryFile } from '../../unit/course-import/files.js';
import { setUpImporter } from './importer.js';
import { createTestVideo } from './videos.js';

const { server, importCourse, listStoredCourses } = setUpImporter();
const mapText = formatFacility(buildHoleRow(9));

function runCommand(name, args, environment = {}) {
  const scriptPath = path.join(import.meta.dirname, '../../../cli', `${name}.js`);
  return promisify(execFile)(process.execPath, [scriptPath, ...args], {
    env: {
      ...process.env,
      DATABASE_URL: server.config.databaseUrl,
      MEDIA_DIRECTORY: server.config.mediaDirectory,
      ...environment,
    },
  });
}

describe('courses:import', () => {
  test('prints with --json what the API returns', async () => {
    const user = await createUser(server);

    const { stdout } = await runCommand('importCourses', [
      await writeTemporaryFile('map.geojson', mapText),
      '--json',
    ]);

    const [course] = JSON.parse(stdout).courses;
    expect(course).toEqual((await user.api.get(`/courses/${course.id}`)).body);
  });

  test('previews the same course without a database', async () => {
    const filePath = await writeTemporaryFile('map.geojson', mapText);

    const { stdout } = await runCommand('importCourses', [filePath, '--dry-run', '--json'], {
      DATABASE_URL: '',
    });

    expect(JSON.parse(stdout)).toEqual({
      courses: [{ ...(await importCourse(mapText)), id: null }],
      skippedCourses: [],
    });
  });

  test("resolves a path from the caller's directory", async () => {
    const filePath = await writeTemporaryFile('map.geojson', mapText);

    await runCommand('importCourses', ['map.geojson'], { INIT_CWD: path.dirname(filePath) });

    expect(await listStoredCourses()).toHaveLength(1);
  });

  test('names a truncated file and imports none of the files', async () => {
    const filePaths = [
      await writeTemporaryFile('map.geojson', mapText),
      await writeTemporaryFile('cut.geojson', mapText.slice(0, 500)),
    ];

    await expect(runCommand('importCourses', filePaths)).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('cut.geojson: is truncated'),
    });
    expect(await listStoredCourses()).toEqual([]);
  });
});

test('courses:import-elevation reports the coverage of each course', async () => {
  await importCourse(mapText);
  const filePath = await writeTemporaryFile(
    'N50E008.hgt',
    buildSrtmTile((row) => row),
  );

  const { stderr } = await runCommand('importElevation', [filePath]);

  expect(stderr).toContain('Fox Hollow Golf Club: elevation on 9 of 9 holes');
});

test('courses:attach-video gives the course its video flag', async () => {
  const { id } = await importCourse(mapText);

  await runCommand('attachVideo', [id, '3', await createTestVideo()]);

  expect(await server.database.queryRows('SELECT id FROM courses WHERE has_video')).toEqual([
    { id },
  ]);
});
