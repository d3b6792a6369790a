export const DECIMETERS_PER_METER = 10;

/** A node with less weight is not read, so a point on a node or an edge needs no neighbor. */
const MIN_NODE_WEIGHT = 1e-6;

/**
 * Returns the bilinear interpolation of `getNodeValue(row, column)` at a fractional `row` and
 * `column`, or null when a surrounding node is null.
 */
export function interpolateGrid(getNodeValue, row, column) {
  let total = 0;
  for (let nodeRow = Math.floor(row); nodeRow < row + 1; nodeRow += 1) {
    for (let nodeColumn = Math.floor(column); nodeColumn < column + 1; nodeColumn += 1) {
      const weight = (1 - Math.abs(row - nodeRow)) * (1 - Math.abs(column - nodeColumn));
      const value = weight < MIN_NODE_WEIGHT ? 0 : getNodeValue(nodeRow, nodeColumn);
      if (value === null) {
        return null;
      }
      total += weight * value;
    }
  }
  return total;
}

/**
 * Returns the ground elevation at a point, or null for a null `terrain`, a void or a point outside
 * the grid. `terrain.elevationsDm` lists the nodes row by row from the south-west corner.
 */
export function getElevationM(terrain, { lat, lng }) {
  if (!terrain) {
    return null;
  }

  const { south, west, latStep, lngStep, rowCount, columnCount, elevationsDm } = terrain;
  const getNodeValue = (row, column) =>
    row >= 0 && row < rowCount && column >= 0 && column < columnCount
      ? elevationsDm[row * columnCount + column]
      : null;

  const elevationDm = interpolateGrid(
    getNodeValue,
    (lat - south) / latStep,
    (lng - west) / lngStep,
  );
  return elevationDm === null ? null : elevationDm / DECIMETERS_PER_METER;
}
