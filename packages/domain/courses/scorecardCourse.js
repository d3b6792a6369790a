import { sumBy } from '../common/index.js';

/** The tee set of a course whose tees have no known names. */
export const DEFAULT_TEE_SET = { name: 'Standard', courseRating: null, slopeRating: null };

/** Returns a course hole that has a par but no geometry. */
export function buildUnmappedHole({ number, par, strokeIndex }) {
  return {
    number,
    par,
    strokeIndex,
    teePoints: [],
    line: [],
    greenFront: null,
    greenCenter: null,
    greenBack: null,
    videoUrl: null,
  };
}

/**
 * Returns `course` with a player's `scorecardHoles` applied: as its holes when it has no imported
 * pars, or as its stroke indexes when the import lacks any.
 */
export function applyScorecard(course, scorecardHoles) {
  if (!course.hasImportedPars) {
    const holes = scorecardHoles.map(buildUnmappedHole).sort((a, b) => a.number - b.number);
    return { ...course, holes, holeCount: holes.length, par: sumBy(holes, (hole) => hole.par) };
  }
  if (course.hasImportedStrokeIndexes) {
    return course;
  }

  const strokeIndexes = new Map(scorecardHoles.map((hole) => [hole.number, hole.strokeIndex]));
  const holes = course.holes.map((hole) => ({
    ...hole,
    strokeIndex: strokeIndexes.get(hole.number) ?? hole.strokeIndex,
  }));
  return { ...course, holes };
}

/** Returns the scorecard-only course that a player adds. */
export function buildScorecardCourse({ id, name, lat, lng, holes }) {
  const course = {
    id,
    name,
    town: null,
    lat,
    lng,
    timeZone: null,
    isOwn: true,
    hasImportedPars: false,
    hasImportedStrokeIndexes: false,
    hasMap: false,
    hasVideo: false,
    hasCheckin: false,
    attribution: null,
    teeSets: [DEFAULT_TEE_SET],
    holes: [],
    outlines: [],
    terrain: null,
  };
  return applyScorecard(course, holes);
}
