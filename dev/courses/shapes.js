import { createRange, sumBy } from '@pipit/domain/common';

const FULL_TURN = 2 * Math.PI;

/** Returns a smooth periodic function of an angle, from about -1 to 1, with random phases. */
export function createWave(chance, frequencies) {
  const terms = frequencies.map((frequency) => ({ frequency, phase: chance.random() * FULL_TURN }));
  return (angle) =>
    sumBy(terms, ({ frequency, phase }) => Math.sin(frequency * angle + phase)) / terms.length;
}

/** Returns the `{ x, y }` vertices of an ellipse whose radius varies by the fraction `roughness`. */
export function buildBlob(chance, { widthM, lengthM, roughness }) {
  const vertexCount = lengthM > 60 ? 96 : 36;
  const getVariation = createWave(chance, lengthM > 150 ? [2, 3, 5] : [2, 3]);

  return createRange(0, vertexCount - 1).map((index) => {
    const angle = (FULL_TURN * index) / vertexCount;
    const radius = (1 + roughness * getVariation(angle)) / 2;
    return { x: widthM * radius * Math.cos(angle), y: lengthM * radius * Math.sin(angle) };
  });
}

/** Returns the `vertices` of a blob of `lengthM`, narrowed at the waist and curved to one side. */
export function bendIntoKidney(vertices, lengthM, side) {
  return vertices.map(({ x, y }) => {
    const position = (2 * y) / lengthM;
    return { x: x * (0.75 + 0.8 * position ** 2) + side * 0.13 * lengthM * position ** 2, y };
  });
}

/** Returns the `{ x, y }` vertices of a rectangle with rounded corners (a superellipse). */
export function buildRoundedBox(widthM, lengthM) {
  const flatten = (value) => (Math.sign(value) * Math.abs(value) ** 0.4) / 2;
  return createRange(0, 19).map((index) => {
    const angle = (FULL_TURN * (index + 0.5)) / 20;
    return { x: widthM * flatten(Math.cos(angle)), y: lengthM * flatten(Math.sin(angle)) };
  });
}

/** Rounds the corners of the path through `points` by Chaikin's algorithm. Its ends stay fixed. */
export function smoothPath(points, passCount) {
  if (passCount === 0) {
    return points;
  }

  const cutPoints = points.slice(1).flatMap((end, index) =>
    [0.25, 0.75].map((fraction) => ({
      lat: points[index].lat + (end.lat - points[index].lat) * fraction,
      lng: points[index].lng + (end.lng - points[index].lng) * fraction,
    })),
  );
  return smoothPath([points[0], ...cutPoints, points.at(-1)], passCount - 1);
}
