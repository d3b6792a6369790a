function formatPoint({ x, y }) {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Returns the point up to `radius` from `corner` toward `neighbor`, and at most halfway there. */
function findCurveEnd(corner, neighbor, radius) {
  const fraction = Math.min(0.5, radius / Math.hypot(neighbor.x - corner.x, neighbor.y - corner.y));
  return {
    x: corner.x + (neighbor.x - corner.x) * fraction,
    y: corner.y + (neighbor.y - corner.y) * fraction,
  };
}

export function buildLinePath(points) {
  return `M${points.map(formatPoint).join('L')}`;
}

/** Returns the closed SVG path of `ring`, with each corner rounded by up to `radius`. */
export function buildSmoothRingPath(ring, radius) {
  const corners = ring.filter(
    ({ x, y }, index) => x !== ring.at(index - 1).x || y !== ring.at(index - 1).y,
  );
  const curves = corners.map((corner, index) => {
    const start = findCurveEnd(corner, corners.at(index - 1), radius);
    const end = findCurveEnd(corner, corners[(index + 1) % corners.length], radius);
    return `${formatPoint(start)}Q${formatPoint(corner)} ${formatPoint(end)}`;
  });
  return curves.length > 0 ? `M${curves.join('L')}Z` : '';
}
