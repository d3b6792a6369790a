import { calculatePathLengthM } from '@pipit/domain/geometry';
import { calculateBounds } from '../bounds.js';
import { bufferLine, convertToPoint } from '../geometry.js';
import {
  parseFacilityTags,
  parseOutlineType,
  parseTeeSetNames,
  parseWaterwayWidthM,
} from './tags.js';

const MIN_HOLE_LENGTH_M = 10;
const MAX_HOLE_LENGTH_M = 1200;

function isClosedRing(ring) {
  return ring.length >= 4 && ring[0][0] === ring.at(-1)[0] && ring[0][1] === ring.at(-1)[1];
}

/** Returns the coordinates of each part of `geometry` if it is a `partType` or a collection of them. */
function listParts({ type, coordinates }, partType) {
  if (type === partType) {
    return [coordinates];
  }
  return type === `Multi${partType}` ? coordinates : [];
}

/** Some converters write a closed way as a line, so a closed line counts as a polygon. */
function listPolygons(geometry) {
  return [
    ...listParts(geometry, 'Polygon'),
    ...listParts(geometry, 'LineString').map((ring) => [ring]),
  ].filter((rings) => rings.every(isClosedRing));
}

function listPoints({ coordinates }) {
  const listPositions = (value) =>
    Array.isArray(value[0]) ? value.flatMap(listPositions) : [value];
  return listPositions(coordinates).map(convertToPoint);
}

function buildArea(type, rings) {
  return { type, rings, bounds: calculateBounds(rings[0].map(convertToPoint)) };
}

function extractAreas({ geometry, properties: tags }) {
  const type = parseOutlineType(tags);
  const polygons = type ? listPolygons(geometry) : [];
  if (polygons.length > 0) {
    return polygons.map((rings) => buildArea(type, rings));
  }

  const widthM = parseWaterwayWidthM(tags);
  const waterways = widthM ? listParts(geometry, 'LineString') : [];
  return waterways.map((line) =>
    buildArea('water', [bufferLine(line.map(convertToPoint), widthM)]),
  );
}

function extractHoleLines({ geometry, properties: tags }) {
  const line =
    tags.golf === 'hole' ? listParts(geometry, 'LineString').flat().map(convertToPoint) : [];
  const lengthM = calculatePathLengthM(line);
  return lengthM >= MIN_HOLE_LENGTH_M && lengthM <= MAX_HOLE_LENGTH_M ? [{ line, tags }] : [];
}

function extractNamedTees({ geometry, properties: tags }) {
  const teeSetNames = tags.golf === 'tee' ? parseTeeSetNames(tags) : [];
  return teeSetNames.length > 0
    ? [{ teeSetNames, bounds: calculateBounds(listPoints(geometry)) }]
    : [];
}

/** Returns the facility that a boundary or point describes. A point has no `polygons`. */
export function buildFacility({ geometry, properties: tags }) {
  return {
    ...parseFacilityTags(tags),
    polygons: listPolygons(geometry),
    bounds: calculateBounds(listPoints(geometry)),
    isClipped: Boolean(tags['@tainted']),
  };
}

/** Sorts GeoJSON `features` with OpenStreetMap tags into `{ facilities, holeLines, areas, namedTees }`. */
export function classifyFeatures(features) {
  // The converter marks a feature as tainted when the export lacks some of its nodes.
  const wholeFeatures = features.filter((feature) => !feature.properties['@tainted']);
  return {
    facilities: features
      .filter(
        ({ properties: tags }) =>
          tags.leisure === 'golf_course' && !parseOutlineType(tags) && tags.golf !== 'hole',
      )
      .map(buildFacility),
    holeLines: wholeFeatures.flatMap(extractHoleLines),
    areas: wholeFeatures.flatMap(extractAreas),
    namedTees: wholeFeatures.flatMap(extractNamedTees),
  };
}
