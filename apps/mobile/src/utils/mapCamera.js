import {
  calculateBearingDeg,
  calculateDistanceM,
  createLocalProjection,
  offsetPoint,
} from '@pipit/domain/geometry';

const SIDE_MARGIN_M = 22;
const END_MARGIN_M = 18;

/** Returns the part of `lineOfPlay` that is within `depthM` of the green. */
export function clipLine(lineOfPlay, depthM) {
  const greenCenter = lineOfPlay.at(-1);
  const innerPoints = lineOfPlay.filter((point) => calculateDistanceM(point, greenCenter) < depthM);
  const outerPoint = lineOfPlay[lineOfPlay.length - innerPoints.length - 1];

  return outerPoint
    ? [
        offsetPoint(greenCenter, calculateBearingDeg(greenCenter, outerPoint), depthM),
        ...innerPoints,
      ]
    : innerPoints;
}

/**
 * Returns the camera that fits `path` into `size` less `padding`, with its first point at the
 * bottom and its last point straight above. The aerial image, the drawing and the overlay all use it.
 */
export function fitCamera(path, size, { top = 0, right = 0, bottom = 0, left = 0 } = {}) {
  const headingDeg = calculateBearingDeg(path[0], path.at(-1));
  const projection = createLocalProjection(path[0], headingDeg);
  const xs = path.map((point) => projection.projectPoint(point).x);
  const ys = path.map((point) => projection.projectPoint(point).y);
  const [minX, maxX] = [Math.min(...xs) - SIDE_MARGIN_M, Math.max(...xs) + SIDE_MARGIN_M];
  const [minY, maxY] = [Math.min(...ys), Math.max(...ys) + END_MARGIN_M];

  const metersPerPoint = Math.max(
    (maxX - minX) / (size.width - left - right),
    (maxY - minY) / (size.height - top - bottom),
  );
  const center = projection.unprojectPoint({
    x: (minX + maxX + (right - left) * metersPerPoint) / 2,
    y: (minY + maxY + (top - bottom) * metersPerPoint) / 2,
  });
  return { center, headingDeg, metersPerPoint, width: size.width, height: size.height };
}

/** Returns the conversions between `{ lat, lng }` and `{ x, y }` in the view of `camera`. */
export function createScreenProjection({ center, headingDeg, metersPerPoint, width, height }) {
  const projection = createLocalProjection(center, headingDeg);

  return {
    projectPoint(point) {
      const { x, y } = projection.projectPoint(point);
      return { x: width / 2 + x / metersPerPoint, y: height / 2 - y / metersPerPoint };
    },
    unprojectPoint({ x, y }) {
      return projection.unprojectPoint({
        x: (x - width / 2) * metersPerPoint,
        y: (height / 2 - y) * metersPerPoint,
      });
    },
  };
}
