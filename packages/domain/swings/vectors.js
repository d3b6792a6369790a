// A vector is `[x, y, z]`.

export function addVectors(...vectors) {
  return vectors.reduce((sum, vector) => sum.map((value, axis) => value + vector[axis]));
}

export function scaleVector(vector, factor) {
  return vector.map((value) => value * factor);
}

export function subtractVectors(end, start) {
  return addVectors(end, scaleVector(start, -1));
}

export function resizeVector(vector, length) {
  return scaleVector(vector, length / Math.hypot(...vector));
}

/** Returns the unit vector nearest to `vector` that is perpendicular to the unit vector `axis`. */
export function orthonormalizeVector(vector, axis) {
  const dotProduct = vector[0] * axis[0] + vector[1] * axis[1] + vector[2] * axis[2];
  return resizeVector(subtractVectors(vector, scaleVector(axis, dotProduct)), 1);
}

export function getCrossProduct([ax, ay, az], [bx, by, bz]) {
  return [ay * bz - az * by, az * bx - ax * bz, ax * by - ay * bx];
}
