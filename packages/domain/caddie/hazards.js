import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { calculateDistanceM, calculatePathLengthM } from '../geometry/index.js';
import { createLineLocator, densifyPath } from './lineOfPlay.js';

const HAZARD_TYPES = ['bunker', 'water'];
const CORRIDOR_HALF_WIDTH_M = 35;
const SAMPLE_SPACING_M = 4;
const MAX_MERGED_GAP_M = 15;
const MIN_CARRY_M = 90;
const DIRECT_LINE_HALF_WIDTH_M = 8;
const CROSSING_MARGIN_M = 25;

/** Returns the located points of `outline` that lie in the corridor of play. */
function sampleOutline(outline, lineSamples, locatePoint) {
  const polygon = { type: 'Polygon', coordinates: outline.rings.map((ring) => [...ring, ring[0]]) };
  const edgePoints = polygon.coordinates.flatMap((ring) =>
    densifyPath(
      ring.map(([lng, lat]) => ({ lat, lng })),
      SAMPLE_SPACING_M,
    ),
  );
  // These join the near and far shores of water that spans the whole corridor.
  const innerPoints = lineSamples.filter(({ lat, lng }) =>
    booleanPointInPolygon([lng, lat], polygon),
  );

  return [...edgePoints, ...innerPoints]
    .map((point) => ({ ...point, ...locatePoint(point) }))
    .filter((sample) => sample.gapM <= CORRIDOR_HALF_WIDTH_M && sample.alongM > 0);
}

/** Splits `samples` into runs along the line of play, wherever there is room to land between them. */
function splitIntoRuns(samples) {
  const runs = [];
  for (const sample of [...samples].sort((a, b) => a.alongM - b.alongM)) {
    if (runs.length === 0 || sample.alongM - runs.at(-1).at(-1).alongM > MAX_MERGED_GAP_M) {
      runs.push([]);
    }
    runs.at(-1).push(sample);
  }
  return runs;
}

function classifySide(samples, holeLengthM) {
  if (samples.every((sample) => sample.alongM > holeLengthM)) {
    return 'long';
  }
  if (samples.every((sample) => sample.rightM < -1)) {
    return 'left';
  }
  return samples.every((sample) => sample.rightM > 1) ? 'right' : 'ahead';
}

/** Separates the part of a run that a straight shot must carry from what continues alongside. */
function splitAtCrossings(samples) {
  const crossingSamples = samples.filter((sample) => sample.gapM <= DIRECT_LINE_HALF_WIDTH_M);
  if (crossingSamples.every((sample) => sample.gapM > SAMPLE_SPACING_M / 2)) {
    return [samples];
  }

  const sideSamples = samples.filter((sample) =>
    crossingSamples.every(({ alongM }) => Math.abs(alongM - sample.alongM) > CROSSING_MARGIN_M),
  );
  return [...splitIntoRuns(crossingSamples), ...splitIntoRuns(sideSamples)];
}

/**
 * Returns the bunkers and water beside `lineOfPlay` as `{ type, side, samples }`, where `side` is
 * 'left', 'right', 'ahead' or 'long'. Neighbors of one type and side count as one hazard.
 */
export function findHazards(outlines, lineOfPlay) {
  const locatePoint = createLineLocator(lineOfPlay);
  const lineSamples = densifyPath(lineOfPlay, SAMPLE_SPACING_M);
  const holeLengthM = calculatePathLengthM(lineOfPlay);

  return HAZARD_TYPES.flatMap((type) => {
    const runs = outlines
      .filter((outline) => outline.type === type)
      .flatMap((outline) => splitIntoRuns(sampleOutline(outline, lineSamples, locatePoint)))
      .flatMap(splitAtCrossings);

    return ['left', 'right', 'ahead', 'long'].flatMap((side) => {
      const sideSamples = runs
        .filter((samples) => classifySide(samples, holeLengthM) === side)
        .flat();
      return splitIntoRuns(sideSamples).map((samples) => ({ type, side, samples }));
    });
  });
}

/**
 * Returns `{ id, type, side, reachM, carryM }` for each of `hazards` ahead of `origin`, nearest first.
 * One that any full shot toward the green clears is left out.
 */
export function measureHazardsAhead(hazards, lineOfPlay, origin) {
  const originAlongM = createLineLocator(lineOfPlay)(origin).alongM;
  const minCarryM = Math.min(MIN_CARRY_M, calculateDistanceM(origin, lineOfPlay.at(-1)) / 2);

  return hazards
    .map(({ type, side, samples }, id) => {
      const distancesM = samples
        .filter((sample) => sample.alongM > originAlongM)
        .map((sample) => calculateDistanceM(origin, sample));
      return { id, type, side, reachM: Math.min(...distancesM), carryM: Math.max(...distancesM) };
    })
    .filter(({ carryM }) => carryM > minCarryM)
    .sort((a, b) => a.reachM - b.reachM);
}
