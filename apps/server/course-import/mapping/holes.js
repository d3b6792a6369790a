import { calculateDistanceM } from '@pipit/domain/geometry';
import { calculateBounds } from '../bounds.js';
import { findNearest, measureDistanceToRingsM, sampleLine } from '../geometry.js';
import { parseHoleTags } from './tags.js';

export const SAMPLE_SPACING_M = 10;

const MAX_GREEN_GAP_M = 25;

/** Lines that end closer together than this aim at one target, as holes 1 and 10 of a nine do. */
const MIN_SHARED_GREEN_SPACING_M = 8;

/** Returns the nearest area of `type` with its distance from `point`, capped at `MAX_GREEN_GAP_M`. */
function findArea(areaIndex, type, point) {
  const measureDistanceM = (area) => measureDistanceToRingsM(point, area.rings.slice(0, 1));
  const areas = areaIndex.searchPoint(point, MAX_GREEN_GAP_M).filter((area) => area.type === type);
  const area = findNearest(areas, measureDistanceM, MAX_GREEN_GAP_M);
  return { area, distanceM: area ? measureDistanceM(area) : MAX_GREEN_GAP_M };
}

/** Returns `{ line, green }` in the direction whose ends lie closer to a tee and to a green. */
function orientLine(drawnLine, areaIndex) {
  const [forward, backward] = [drawnLine, drawnLine.toReversed()].map((line) => {
    const tee = findArea(areaIndex, 'tee', line[0]);
    const green = findArea(areaIndex, 'green', line.at(-1));
    return { line, green: green.area, gapM: tee.distanceM + green.distanceM };
  });
  const { line, green } = backward.gapM < forward.gapM ? backward : forward;
  return { line, green };
}

/**
 * Returns a hole for each number of each of `holeLines`, with its `line` from tee to green,
 * `samples` along that line, and the area of its `green` or null.
 */
export function buildHoles(holeLines, areaIndex) {
  const orientedLines = holeLines.map(({ line, tags }) => ({
    tags,
    ...orientLine(line, areaIndex),
  }));
  const linesByGreen = Map.groupBy(orientedLines, ({ green }) => green);

  return orientedLines.flatMap(({ tags, line, green }) => {
    const hasOtherTarget = (other) =>
      calculateDistanceM(other.line.at(-1), line.at(-1)) >= MIN_SHARED_GREEN_SPACING_M;
    const geometry = {
      line,
      green,
      isGreenShared: green !== null && linesByGreen.get(green).some(hasOtherTarget),
      samples: sampleLine(line, SAMPLE_SPACING_M),
      bounds: calculateBounds(line),
    };
    return parseHoleTags(tags).map((fields) => ({ ...fields, ...geometry }));
  });
}
