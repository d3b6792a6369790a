import { convertToInstant } from '@pipit/domain/bookings';
import { calculateRoundStats } from '@pipit/domain/stats';
import { listClubs } from './clubs.service.js';

/**
 * Returns the instant of `date` and `time` in `timeZone`. PostgreSQL is not used, because it lacks
 * some zone names that phones report, and reads the sign of an offset such as +05:30 in reverse.
 */
function resolveInstant(date, time, timeZone) {
  // date-fns-tz caches each spelling of a zone without limit, so it is given the canonical one.
  const zone = new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
  return convertToInstant(date, time, zone);
}

/** Returns the statistics of `userId`. `filter` is the output of `statsFilterSchema`. */
export async function getStats({ database }, userId, filter) {
  const { startDate, endDate, timeZone, courseId = null, holeCount } = filter;
  const startsAt = startDate ? resolveInstant(startDate, '00:00', timeZone) : '-infinity';
  const endsAt = endDate ? resolveInstant(endDate, '23:59:59.999', timeZone) : 'infinity';

  const [rounds, clubs] = await Promise.all([
    database.queryRows(
      `SELECT id, started_at AS "startedAt", totals
       FROM rounds
       WHERE user_id = $1 AND status = 'finished' AND started_at BETWEEN $2 AND $3
         AND ($4::text IS NULL OR course_id = $4)
       ORDER BY started_at, id`,
      [userId, startsAt, endsAt, courseId],
    ),
    listClubs({ database }, userId, { startsAt, endsAt, courseId }),
  ]);

  return {
    ...calculateRoundStats(rounds, holeCount),
    clubs: clubs.filter((club) => club.shotCount > 0),
  };
}
