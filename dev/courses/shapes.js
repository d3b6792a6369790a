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
  const getVariation = createWave(chance, lengthM > 60 ? [2, 3, 4, 7] : [2, 3, 3, 5]);

  return createRange(0, vertexCount - 1).map((index) => {
    const angle = (FULL_TURN * index) / vertexCount;
    const radius = (1 + roughness * getVariation(angle)) / 2;
    return { x: widthM * radius * Math.cos(angle), y: lengthM * radius * Math.sin(angle) };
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
