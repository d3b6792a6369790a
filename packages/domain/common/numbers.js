export function sumBy(items, getValue) {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Returns the integers from `first` to `last`, both included. */
export function createRange(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

export function clampNumber(value, min, max) {
  return Math.min(Math.max(value, min), max);
}
