import { clampNumber } from '@pipit/domain/common';
import { interpolateGrid } from '@pipit/domain/terrain';

/** Files mark voids with values such as -32768 and -9999, often without declaring them. */
const MIN_ELEVATION_M = -500;
const MAX_ELEVATION_M = 9000;

function calculateIndexRange(values, count) {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  return [Math.floor(min), Math.min(count, Math.ceil(max) + 1)];
}

/**
 * Returns the elevation of each of `points` in `raster`, or null for a void or a point outside it.
 * `raster.locatePixel(point)` gives a `{ row, column }` that is integral at a pixel's center, and
 * `raster.readWindow([left, top, right, bottom])` gives a function from row and column to meters.
 */
export async function readRasterElevationsM({ width, height, locatePixel, readWindow }, points) {
  // An edge pixel covers half a pixel beyond its center, which closes the seam between two tiles.
  const pixels = points
    .map(locatePixel)
    .map(({ row, column }) =>
      row >= -0.5 && row <= height - 0.5 && column >= -0.5 && column <= width - 0.5
        ? { row: clampNumber(row, 0, height - 1), column: clampNumber(column, 0, width - 1) }
        : null,
    );
  const insidePixels = pixels.filter(Boolean);
  if (insidePixels.length === 0) {
    return points.map(() => null);
  }

  const [top, bottom] = calculateIndexRange(
    insidePixels.map((pixel) => pixel.row),
    height,
  );
  const [left, right] = calculateIndexRange(
    insidePixels.map((pixel) => pixel.column),
    width,
  );
  const getPixelM = await readWindow([left, top, right, bottom]);
  const getValidPixelM = (row, column) => {
    const elevationM = getPixelM(row, column);
    return elevationM >= MIN_ELEVATION_M && elevationM <= MAX_ELEVATION_M ? elevationM : null;
  };
  return pixels.map((pixel) => pixel && interpolateGrid(getValidPixelM, pixel.row, pixel.column));
}
