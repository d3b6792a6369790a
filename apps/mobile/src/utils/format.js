import { convertDistance } from '@pipit/domain/geometry';

const METERS_PER_MILE = 1609.344;

export const SCORING_FORMAT_LABELS = {
  stroke: 'Stroke play',
  net: 'Net',
  stableford: 'Stableford',
};

export const TEE_RESULT_LABELS = {
  left: 'Left',
  fairway: 'Fairway',
  right: 'Right',
  short: 'Short',
  ob: 'OB',
};

/** Joins the non-empty `parts` into one line: "18 holes · Par 72". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Returns "1 putt" or "2 putts". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatPercent(percent) {
  return percent === null ? '–' : `${Math.round(percent)}%`;
}

/** Returns a distance on the course: "164 yd". */
export function formatDistance(distanceM, units) {
  return `${convertDistance(distanceM, units)} ${units}`;
}

/** Returns a distance to a course: "3.4 mi" or "11 km". */
export function formatTravelDistance(distanceM, units) {
  const [value, unit] =
    units === 'yd' ? [distanceM / METERS_PER_MILE, 'mi'] : [distanceM / 1000, 'km'];
  return `${value.toFixed(value < 9.95 ? 1 : 0)} ${unit}`;
}
