import { calculateDistanceM } from '@pipit/domain/geometry';
import { calculateBounds, createSpatialIndex } from './bounds.js';
import { buildNameKey, containsName, LAYOUT_SEPARATOR, normalizeName } from './names.js';

export const MAX_MATCH_DISTANCE_M = 3000;

const MAX_GREEN_SHIFT_M = 40;
const MAX_SIMILAR_NAME_DISTANCE_M = 1500;
const MAX_ON_SITE_DISTANCE_M = 400;

const hasSameName = (a, b) => a.name === b.name || normalizeName(a.name) === normalizeName(b.name);
const hasSameNameKey = (a, b) => buildNameKey(a.name) === buildNameKey(b.name);
const hasSameOsmId = (a, b) => a.osmId !== null && a.osmId === b.osmId;
const hasOtherOsmId = (a, b) => a.osmId !== null && b.osmId !== null && a.osmId !== b.osmId;
const hasSamePars = (a, b) =>
  String(a.holes.map((hole) => hole.par)) === String(b.holes.map((hole) => hole.par));

function hasSimilarName(a, b) {
  return (
    calculateDistanceM(a, b) <= MAX_SIMILAR_NAME_DISTANCE_M &&
    !hasOtherOsmId(a, b) &&
    hasSameNameKey(a, b)
  );
}

/** A layout that is known only by its hole numbers is compared by the name of its facility. */
function hasNestedName(...courses) {
  const [first, second] = courses.map(({ name }) =>
    name
      .split(LAYOUT_SEPARATOR)
      .filter((part, index) => index === 0 || /\p{L}/u.test(part))
      .join(' '),
  );
  return containsName(first, second) || containsName(second, first);
}

/** Two pairs of a facility's nines share exactly half of their greens, which is not a match. */
function hasSameGreens(a, b) {
  const sameHoles = a.holes.filter(
    (hole, index) =>
      b.holes[index] &&
      calculateDistanceM(hole.greenCenter, b.holes[index].greenCenter) <= MAX_GREEN_SHIFT_M,
  );
  return sameHoles.length > Math.min(a.holes.length, b.holes.length) / 2;
}

function isOnSite(a, b) {
  const listPoints = (course) => [
    course,
    ...(course.hasMap ? course.holes.map((hole) => hole.greenCenter) : []),
  ];
  return listPoints(a).some((point) =>
    listPoints(b).some((other) => calculateDistanceM(point, other) <= MAX_ON_SITE_DISTANCE_M),
  );
}

/** The tests for two nearby records being one course, strongest first, by how many have holes. */
const CATALOG_RULES = [hasSameName, hasSameOsmId, hasSimilarName];
const UPGRADE_RULES = [
  ...CATALOG_RULES,
  (a, b) => isOnSite(a, b) && hasSameNameKey(a, b),
  (a, b) => isOnSite(a, b) && !hasOtherOsmId(a, b) && hasNestedName(a, b),
];
const SCORECARD_RULES = [
  hasSameName,
  (a, b) => hasSameOsmId(a, b) && hasSamePars(a, b),
  (a, b) => hasSimilarName(a, b) && a.holes.length === b.holes.length,
];
const MAP_RULES = [hasSameGreens, (a, b) => hasSameName(a, b) && !hasOtherOsmId(a, b)];

function selectRules(a, b) {
  if (a.hasMap && b.hasMap) {
    return MAP_RULES;
  }
  const playableCount = [a, b].filter((course) => course.holes.length > 0).length;
  return [CATALOG_RULES, UPGRADE_RULES, SCORECARD_RULES][playableCount];
}

/**
 * Returns a one-to-one map from `drafts` to the `knownCourses` that describe the same course.
 * Stronger rules win, then shorter distances.
 */
export function matchCourses(drafts, knownCourses) {
  const index = createSpatialIndex(knownCourses, (course) => calculateBounds([course]));
  const pairs = drafts.flatMap((draft) =>
    index
      .searchPoint(draft, MAX_MATCH_DISTANCE_M)
      .map((course) => ({
        draft,
        course,
        rank: selectRules(draft, course).findIndex((isMatch) => isMatch(draft, course)),
        distanceM: calculateDistanceM(draft, course),
      }))
      .filter(({ rank, distanceM }) => rank >= 0 && distanceM <= MAX_MATCH_DISTANCE_M),
  );

  const matches = new Map();
  const matchedCourses = new Set();
  for (const { draft, course } of pairs.sort(
    (a, b) => a.rank - b.rank || a.distanceM - b.distanceM,
  )) {
    if (!matches.has(draft) && !matchedCourses.has(course)) {
      matches.set(draft, course);
      matchedCourses.add(course);
    }
  }
  return matches;
}

/** Returns whether replacing `course` with `draft` would lose its map or some of its holes. */
export function isDowngrade(draft, course) {
  return (course.hasMap && !draft.hasMap) || draft.holes.length < course.holes.length;
}

/** Returns `drafts` without each catalog entry that repeats the name of an earlier one on its site. */
export function removeDuplicateEntries(drafts) {
  const keptDraftsByKey = new Map();
  return drafts.filter((draft) => {
    // The one-degree cell keeps each list short when many entries share a generic name.
    const key = [normalizeName(draft.name), Math.floor(draft.lat), Math.floor(draft.lng)].join();
    const keptDrafts = keptDraftsByKey.get(key) ?? [];
    if (draft.holes.length === 0 && keptDrafts.some((kept) => isOnSite(kept, draft))) {
      return false;
    }
    keptDraftsByKey.set(key, keptDrafts.concat(draft));
    return true;
  });
}
