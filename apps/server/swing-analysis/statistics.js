import { interpolateNumber } from '@pipit/domain/swings';

/** Returns the quantile of `values` at `fraction`, interpolating between neighbors. */
export function calculateQuantile(values, fraction) {
  const sortedValues = values.toSorted((a, b) => a - b);
  const position = fraction * (values.length - 1);
  return interpolateNumber(
    sortedValues[Math.floor(position)],
    sortedValues[Math.ceil(position)],
    position % 1,
  );
}

export function calculateMedian(values) {
  return calculateQuantile(values, 0.5);
}

/** Returns the first of `items` with the highest `getValue(item)`. */
export function findMaxBy(items, getValue) {
  const values = items.map(getValue);
  return items[values.indexOf(Math.max(...values))];
}

export function roundNumber(value, decimalCount) {
  return Number(value.toFixed(decimalCount));
}
