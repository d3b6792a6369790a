import { calculateDistanceM } from '@pipit/domain/geometry';
import { getBoundsCenter } from '../bounds.js';
import { findNearest, roundPoint } from '../geometry.js';
import { SAMPLE_SPACING_M } from './holes.js';

const MAX_TEE_OFFSET_M = 60;
const MAX_TEE_ADVANCE_M = 150;

/** Of two lines equally near a tee, the one that starts nearer wins. */
const ADVANCE_WEIGHT = 0.15;

function measureTeeOffsetM(point, { samples }) {
  const sampleCount = Math.min(samples.length * 0.6, MAX_TEE_ADVANCE_M / SAMPLE_SPACING_M);
  return Math.min(
    ...samples
      .slice(0, sampleCount)
      .map(
        (sample, index) =>
          calculateDistanceM(point, sample) + index * SAMPLE_SPACING_M * ADVANCE_WEIGHT,
      ),
  );
}

/** Returns the line of the hole that is played from `tee`, or undefined. */
export function findTeeLine(tee, holeIndex) {
  const center = getBoundsCenter(tee.bounds);
  const holes = holeIndex.searchPoint(center, MAX_TEE_OFFSET_M);
  return findNearest(holes, (hole) => measureTeeOffsetM(center, hole), MAX_TEE_OFFSET_M)?.line;
}

/** Returns `{ teeSet, lat, lng }` for each tee set that a tee of `hole` names. */
export function listNamedTeePoints(hole, { namedTeeIndex, holeIndex }) {
  return namedTeeIndex
    .searchBounds(hole.bounds, MAX_TEE_OFFSET_M)
    .filter((tee) => findTeeLine(tee, holeIndex) === hole.line)
    .flatMap((tee) =>
      tee.teeSetNames.map((teeSet) => ({ teeSet, ...roundPoint(getBoundsCenter(tee.bounds)) })),
    );
}

/** Returns the names of the tee sets that have a tee on at least half of `holes`. */
export function listTeeSetNames(holes) {
  const names = new Set(holes.flatMap((hole) => hole.teePoints.map((point) => point.teeSet)));
  const countHoles = (name) =>
    holes.filter((hole) => hole.teePoints.some((point) => point.teeSet === name)).length;
  return [...names].filter((name) => countHoles(name) >= holes.length / 2).sort();
}
