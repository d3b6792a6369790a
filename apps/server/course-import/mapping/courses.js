import { buildUnmappedHole, DEFAULT_TEE_SET } from '@pipit/domain/courses';
import { calculateBounds, createSpatialIndex, getBoundsCenter } from '../bounds.js';
import { buildDraft } from '../drafts.js';
import { roundPoint } from '../geometry.js';
import { assignTeeSets } from '../teeSets.js';
import { groupHolesByFacility, isInsideFacility } from './facilities.js';
import { classifyFeatures } from './features.js';
import { locateGreenPoints } from './greens.js';
import { buildHoles } from './holes.js';
import { findLayouts } from './layouts.js';
import { buildOutlines } from './outlines.js';
import { parseHoleTags } from './tags.js';
import { listNamedTeePoints, listTeeSetNames } from './tees.js';

const MAX_NEIGHBOR_GAP_M = 500;
const UNNUMBERED_HOLES_MESSAGE = 'no golf=hole line has a hole number in its ref or name';

/** Returns `holes` without geometry. A stroke index that several holes claim is unknown for each. */
function buildCardHoles(holes) {
  const holesByStrokeIndex = Map.groupBy(holes, (hole) => hole.strokeIndex);
  return holes.map(({ number, par, strokeIndex }) =>
    buildUnmappedHole({
      number,
      par,
      strokeIndex: holesByStrokeIndex.get(strokeIndex).length === 1 ? strokeIndex : null,
    }),
  );
}

/** A course has a map when more than half of its `holes` end at a green outline. */
function buildCourseFields(holes, indexes) {
  const cardHoles = buildCardHoles(holes);
  if (holes.filter((hole) => hole.green).length <= holes.length / 2) {
    return { holes: cardHoles };
  }

  const mappedHoles = holes.map((hole, index) => ({
    ...cardHoles[index],
    ...locateGreenPoints(hole),
    line: hole.line.map(roundPoint),
    teePoints: listNamedTeePoints(hole, indexes),
  }));
  const teeSets = listTeeSetNames(mappedHoles).map((name) => ({ ...DEFAULT_TEE_SET, name }));
  return {
    hasMap: true,
    outlines: buildOutlines(holes, indexes),
    ...assignTeeSets(mappedHoles, teeSets),
  };
}

/** Returns a draft of `facility` at the center of its bounds, or a report when it has no name. */
export function buildFacilityDraft({ name, town, osmId, bounds }, fields) {
  const { lat, lng } = roundPoint(getBoundsCenter(bounds));
  return name
    ? buildDraft({ name, town, osmId, lat, lng, ...fields })
    : {
        name: `Unnamed course at ${lat}, ${lng}`,
        reason: 'the file does not name it; import it on its own with --name',
      };
}

/** The export of one facility also catches the boundaries of its neighbors, without their holes. */
function isSingleFacilityExport(facilities) {
  const [facility, otherFacility] = facilities.filter(({ holes }) => holes.length > 0);
  return (
    Boolean(facility) &&
    !otherFacility &&
    createSpatialIndex(facilities).searchBounds(facility.bounds, MAX_NEIGHBOR_GAP_M).length ===
      facilities.length
  );
}

function hasUnnumberedLines(facility, { unnumberedLineIndex }) {
  return unnumberedLineIndex
    .searchBounds(facility.bounds)
    .some(({ line }) => isInsideFacility(line[0], facility));
}

function buildFacilityResults(facility, indexes, isSingleExport) {
  if (facility.holes.length === 0 && (facility.isClipped || isSingleExport)) {
    return [
      {
        name: facility.name,
        reason: 'incomplete: it lies at the edge of the export, which has none of its holes',
      },
    ];
  }
  if (facility.holes.length === 0 && facility.name && hasUnnumberedLines(facility, indexes)) {
    return [
      buildFacilityDraft(facility),
      { name: facility.name, reason: UNNUMBERED_HOLES_MESSAGE },
    ];
  }
  if (facility.holes.length === 0 || !facility.name) {
    return [buildFacilityDraft(facility)];
  }

  return findLayouts(facility).map(({ name, holes, reason }) => {
    const bounds = calculateBounds(holes.flatMap((hole) => hole.line));
    return reason
      ? { name, reason }
      : buildFacilityDraft({ ...facility, name, bounds }, buildCourseFields(holes, indexes));
  });
}

/**
 * Returns a draft or a report, `{ name, reason }`, for each course among GeoJSON `features` with
 * OpenStreetMap tags. `defaultName` names the unnamed facility that has the most holes.
 */
export function buildMappedCourses(features, defaultName) {
  const { facilities: mappedFacilities, holeLines, areas, namedTees } = classifyFeatures(features);
  const areaIndex = createSpatialIndex(areas);
  const holes = buildHoles(holeLines, areaIndex);
  if (holeLines.length > 0 && holes.length === 0 && mappedFacilities.length === 0) {
    throw new Error(UNNUMBERED_HOLES_MESSAGE);
  }

  const indexes = {
    areaIndex,
    holeIndex: createSpatialIndex(holes),
    namedTeeIndex: createSpatialIndex(namedTees),
    unnumberedLineIndex: createSpatialIndex(
      holeLines.filter(({ tags }) => parseHoleTags(tags).length === 0),
      ({ line }) => calculateBounds(line),
    ),
  };
  const groupedFacilities = groupHolesByFacility(holes, indexes.holeIndex, mappedFacilities);
  const facilities =
    groupedFacilities.length > 0
      ? groupedFacilities
      : mappedFacilities.map((facility) => ({ ...facility, holes: [] }));
  const [unnamedFacility] = facilities
    .filter((facility) => !facility.name)
    .sort((a, b) => b.holes.length - a.holes.length);

  const isSingleExport = isSingleFacilityExport(facilities);
  return facilities
    .map((facility) =>
      facility === unnamedFacility ? { ...facility, name: defaultName } : facility,
    )
    .flatMap((facility) => buildFacilityResults(facility, indexes, isSingleExport));
}
