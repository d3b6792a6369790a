import { createLocalProjection } from '@pipit/domain/geometry';
import RBush from 'rbush';

/** Returns the bounds of `points`, with longitude as x and latitude as y. */
export function calculateBounds(points) {
  const bounds = { minX: Infinity, minY: Infinity, maxX: -Infinity, maxY: -Infinity };
  for (const { lat, lng } of points) {
    bounds.minX = Math.min(bounds.minX, lng);
    bounds.minY = Math.min(bounds.minY, lat);
    bounds.maxX = Math.max(bounds.maxX, lng);
    bounds.maxY = Math.max(bounds.maxY, lat);
  }
  return bounds;
}

export function getBoundsCenter({ minX, minY, maxX, maxY }) {
  return { lat: (minY + maxY) / 2, lng: (minX + maxX) / 2 };
}

export function expandBounds({ minX, minY, maxX, maxY }, marginM) {
  // A degree of longitude is shortest at the latitude farthest from the equator.
  const origin = { lat: Math.max(Math.abs(minY), Math.abs(maxY)), lng: 0 };
  const { lat, lng } = createLocalProjection(origin).unprojectPoint({ x: marginM, y: marginM });
  const latMargin = lat - origin.lat;
  return { minX: minX - lng, minY: minY - latMargin, maxX: maxX + lng, maxY: maxY + latMargin };
}

export function isInsideBounds({ lat, lng }, { minX, minY, maxX, maxY }) {
  return lng >= minX && lng <= maxX && lat >= minY && lat <= maxY;
}

/** Returns an R-tree of `items`. Its searches compare bounds, so callers check exact distances. */
export function createSpatialIndex(items, getBounds = (item) => item.bounds) {
  const tree = new RBush().load(items.map((item) => ({ ...getBounds(item), item })));
  const searchBounds = (bounds, marginM = 0) =>
    tree.search(expandBounds(bounds, marginM)).map((entry) => entry.item);

  return {
    searchBounds,
    searchPoint: (point, marginM) => searchBounds(calculateBounds([point]), marginM),
  };
}

/** Returns the groups of `items` connected by pairs within `maxGapM` for which `isLinked(a, b)`. */
export function findClusters(items, maxGapM, isLinked = () => true) {
  const index = createSpatialIndex(items);
  const remainingItems = new Set(items);
  const clusters = [];

  for (const firstItem of remainingItems) {
    remainingItems.delete(firstItem);
    const cluster = [firstItem];
    for (const item of cluster) {
      const neighbors = index
        .searchBounds(item.bounds, maxGapM)
        .filter((other) => remainingItems.has(other) && isLinked(item, other));
      neighbors.forEach((neighbor) => remainingItems.delete(neighbor));
      cluster.push(...neighbors);
    }
    clusters.push(cluster);
  }
  return clusters;
}
