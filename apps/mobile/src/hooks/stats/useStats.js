import { addDays } from 'date-fns/addDays';
import { sub } from 'date-fns/sub';
import { formatIsoDate } from '../../utils/dates.js';
import { useApiQuery } from '../useApiQuery.js';

const PERIOD_DURATIONS = { month: { days: 30 }, quarter: { days: 90 }, year: { years: 1 } };

/** Returns the first day of a preset period, whose last day is today. */
export function getPeriodStart(period) {
  return addDays(sub(new Date(), PERIOD_DURATIONS[period]), 1);
}

function getPeriodDates({ period, customStart, customEnd }) {
  if (period === 'custom') {
    return { startDate: formatIsoDate(customStart), endDate: formatIsoDate(customEnd) };
  }
  return period === 'all' ? {} : { startDate: formatIsoDate(getPeriodStart(period)) };
}

function useStatsQuery(filter, holeCount, isEnabled) {
  const dates = getPeriodDates(filter);
  const courseId = filter.course?.id;
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

  return useApiQuery('/stats', {
    params: { ...dates, timeZone, courseId, holeCount },
    // A preset is keyed by its name, so its stored response still shows offline on a later day.
    queryKey: [
      '/stats',
      filter.period === 'custom' ? dates : filter.period,
      { courseId, holeCount },
    ],
    enabled: isEnabled,
  });
}

/**
 * Returns the stats `query` for `filter`, and whether it has rounds of both lengths. Where it has
 * only one length, that takes the place of `filter.holeCount`.
 */
export function useStats(filter) {
  const eighteenHoleQuery = useStatsQuery(filter, 18, true);
  const roundCounts = eighteenHoleQuery.data?.roundCountsByHoleCount ?? {};
  const nineHoleQuery = useStatsQuery(filter, 9, roundCounts[9] > 0);
  const showsNineHoles = roundCounts[9] > 0 && (filter.holeCount === 9 || roundCounts[18] === 0);

  return {
    query: showsNineHoles ? nineHoleQuery : eighteenHoleQuery,
    hasBothHoleCounts: roundCounts[9] > 0 && roundCounts[18] > 0,
    refreshStats: () => Promise.all([eighteenHoleQuery.refetch(), nineHoleQuery.refetch()]),
  };
}
