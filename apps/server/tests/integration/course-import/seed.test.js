import { seedCourses } from '@pipit/dev/seed/courses.js';
import { seedFlyovers } from '@pipit/dev/seed/flyovers.js';
import { calculateBearingDeg, offsetPoint } from '@pipit/domain/geometry';
import { getElevationM } from '@pipit/domain/terrain';
import { beforeAll, describe, expect, test } from 'vitest';
import { getCourse } from '../../../services/courses.read.service.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();
const readCourse = (courseId) => getCourse(server.dependencies, null, courseId);

describe('the sample courses', () => {
  let courseIds;

  beforeAll(async () => {
    courseIds = await seedCourses(server.dependencies);
  });

  test('have different flags and no third-party credit', async () => {
    expect(await Promise.all(Object.values(courseIds).map(readCourse))).toMatchObject([
      { name: 'Heron Lakes', par: 72, hasMap: true, terrain: expect.anything(), attribution: null },
      { name: 'Gorse Point Links', holeCount: 18, terrain: expect.anything(), attribution: null },
      { name: 'Larch Hill', holeCount: 9, hasMap: true, terrain: null, attribution: null },
      { name: 'Quarry Lane Municipal', holeCount: 18, hasMap: false, attribution: null },
    ]);
  });

  test('keep their IDs when seeded again', async () => {
    expect(await seedCourses(server.dependencies)).toEqual(courseIds);
  });

  test('rise 10 m over the last 140 m of hole 2 at Heron Lakes', async () => {
    const { holes, terrain } = await readCourse(courseIds.heronLakesId);
    const { greenCenter, line } = holes[1];
    const ball = offsetPoint(greenCenter, calculateBearingDeg(greenCenter, line[0]), 140);

    const riseM = getElevationM(terrain, greenCenter) - getElevationM(terrain, ball);

    expect(Math.abs(riseM - 10)).toBeLessThan(0.2);
  });

  test('get flyovers on the requested holes', async () => {
    await seedFlyovers(server.dependencies, courseIds.larchHillId, [2]);

    const { holes } = await readCourse(courseIds.larchHillId);
    expect(holes.filter((hole) => hole.videoUrl)).toMatchObject([{ number: 2 }]);
  });
});
