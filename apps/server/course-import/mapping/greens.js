import { calculateBearingDeg, createLocalProjection } from '@pipit/domain/geometry';
import { centerOfMass } from '@turf/center-of-mass';
import { convertToPoint, isInsideRings, roundPoint } from '../geometry.js';

/** Returns the y of each point where the ring through `vertices` crosses the y axis. */
function listAxisCrossings(vertices) {
  return vertices.slice(1).flatMap((end, index) => {
    const start = vertices[index];
    const isCrossing = Math.min(start.x, end.x) <= 0 && Math.max(start.x, end.x) > 0;
    return isCrossing ? [start.y + ((end.y - start.y) * start.x) / (start.x - end.x)] : [];
  });
}

/** Returns the near and far edges of `ring` on the line from `approachPoint` through `center`. */
function findEdges(ring, center, approachPoint) {
  const projection = createLocalProjection(center, calculateBearingDeg(approachPoint, center));
  const vertices = ring.map((position) => projection.projectPoint(convertToPoint(position)));
  const crossings = listAxisCrossings(vertices);
  const nearY = Math.max(...crossings.filter((y) => y <= 0));
  const farY = Math.min(...crossings.filter((y) => y > 0));

  // The center of a crescent can lie off the green, whose whole depth then counts.
  const depths = vertices.map((vertex) => vertex.y);
  const edges =
    isInsideRings(center, [ring]) && Number.isFinite(farY - nearY)
      ? [nearY, farY]
      : [Math.min(0, ...depths), Math.max(0, ...depths)];
  return edges.map((y) => projection.unprojectPoint({ x: 0, y }));
}

function findCenter({ line, green, isGreenShared }) {
  if (!green || isGreenShared) {
    return line.at(-1);
  }
  const { geometry } = centerOfMass({ type: 'Polygon', coordinates: [green.rings[0]] });
  return convertToPoint(geometry.coordinates);
}

/**
 * Returns the front, center and back of the green of `hole`. The center of a shared green is the
 * end of the hole's line, and a green with no outline has all three points there.
 */
export function locateGreenPoints(hole) {
  const center = findCenter(hole);
  const approachPoint =
    hole.green &&
    hole.line.slice(0, -1).findLast((point) => !isInsideRings(point, hole.green.rings));
  const [front, back] = approachPoint
    ? findEdges(hole.green.rings[0], center, approachPoint)
    : [center, center];

  return {
    greenFront: roundPoint(front),
    greenCenter: roundPoint(center),
    greenBack: roundPoint(back),
  };
}
