import { formatToPar } from '@pipit/domain/rounds';

/** Returns "87.4", or a dash for null. */
export function formatAverage(average) {
  return average === null ? '–' : average.toFixed(1);
}

/** Returns an average against par to one decimal place: "+15.4". */
export function formatAverageToPar(averageToPar) {
  return formatToPar(Number(averageToPar.toFixed(1)));
}
