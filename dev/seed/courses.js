import { parseCourseText } from '@pipit/server/course-import/formats/courseFile.js';
import { planImport } from '@pipit/server/course-import/plan.js';
import { importCourses } from '@pipit/server/services/courses.import.service.js';
import { importTerrain } from '@pipit/server/services/courses.importTerrain.service.js';
import { buildCourseGeoJson, buildScorecardCsv } from '../courses/courseFiles.js';
import { GORSE_POINT, HERON_LAKES, LARCH_HILL, QUARRY_LANE } from '../courses/designs.js';
import { createTerrainSource } from '../courses/terrain.js';

const MAPPED_DESIGNS = [HERON_LAKES, GORSE_POINT, LARCH_HILL];

/** Loads the four fictional courses through the importer. A second call returns the same IDs. */
export async function seedCourses(dependencies) {
  const fileTexts = [
    ...MAPPED_DESIGNS.map((design) => JSON.stringify(buildCourseGeoJson(design))),
    ...[...MAPPED_DESIGNS, QUARRY_LANE].map(buildScorecardCsv),
  ];
  const plan = planImport(fileTexts.map((text) => parseCourseText(text)));
  const { importedCourses } = await importCourses(dependencies, plan);

  for (const design of MAPPED_DESIGNS.filter(({ terrain }) => terrain)) {
    await importTerrain(dependencies, createTerrainSource(design));
  }

  const getCourseId = ({ name }) =>
    importedCourses.find(({ draft }) => draft.name === name).draft.id;
  return {
    heronLakesId: getCourseId(HERON_LAKES),
    gorsePointId: getCourseId(GORSE_POINT),
    larchHillId: getCourseId(LARCH_HILL),
    quarryLaneId: getCourseId(QUARRY_LANE),
  };
}
