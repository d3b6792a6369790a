import { createRange } from '@pipit/domain/common';
import { createLocalProjection } from '@pipit/domain/geometry';
import { DECIMETERS_PER_METER, getElevationM } from '@pipit/domain/terrain';
import { calculateBounds, expandBounds } from '../bounds.js';

const MARGIN_M = 100;
const MIN_SPACING_M = 10;

/** A larger course gets a coarser grid, which bounds the size of its download. */
const MAX_NODE_COUNT = 30_000;

function planGrid(coursePoints) {
  const { minX, minY, maxX, maxY } = expandBounds(calculateBounds(coursePoints), MARGIN_M);
  const size = createLocalProjection({ lat: minY, lng: minX }).projectPoint({
    lat: maxY,
    lng: maxX,
  });
  const spacingM = Math.max(MIN_SPACING_M, Math.sqrt((size.x * size.y) / MAX_NODE_COUNT));
  const rowCount = Math.ceil(size.y / spacingM) + 1;
  const columnCount = Math.ceil(size.x / spacingM) + 1;

  return {
    south: minY,
    west: minX,
    latStep: (maxY - minY) / (rowCount - 1),
    lngStep: (maxX - minX) / (columnCount - 1),
    rowCount,
    columnCount,
  };
}

function listNodes({ south, west, latStep, lngStep, rowCount, columnCount }) {
  return createRange(0, rowCount * columnCount - 1).map((index) => ({
    lat: south + Math.floor(index / columnCount) * latStep,
    lng: west + (index % columnCount) * lngStep,
  }));
}

/**
 * Returns the terrain grid around `coursePoints`, or null when `source` has no elevation there.
 * Nodes that `source` lacks come from `previousTerrain`, so adjoining tiles combine.
 */
export async function sampleTerrain(source, coursePoints, previousTerrain) {
  const grid = planGrid(coursePoints);
  const nodes = listNodes(grid);
  const elevationsM = await source.readElevationsM(nodes);
  if (elevationsM.every((elevationM) => elevationM === null)) {
    return null;
  }

  const elevationsDm = nodes.map((node, index) => {
    const elevationM = elevationsM[index] ?? getElevationM(previousTerrain, node);
    return elevationM === null ? null : Math.round(elevationM * DECIMETERS_PER_METER);
  });
  return { ...grid, elevationsDm };
}
