import { calculateRoundStats } from '@pipit/domain/stats';
import { DateTime } from 'luxon';
import { listClubs } from './clubs.service.js';

/**
 * Returns the start of `date` in `timeZone`. PostgreSQL is not used for this, because it lacks some
 * zone names that phones report, and reads the sign of an offset such as +05:30 in reverse.
 */
function parseLocalDate(date, timeZone) {
  // Luxon caches each spelling of a zone without limit, so it is given the canonical one.
  const zone = new Intl.DateTimeFormat('en-US', { timeZone }).resolvedOptions().timeZone;
  return DateTime.fromISO(date, { zone });
}

/** Returns the statistics of `userId`. `filter` is the output of `statsFilterSchema`. */
export async function getStats({ database }, userId, filter) {
  const { startDate, endDate, timeZone, courseId = null, holeCount } = filter;
  const startsAt = startDate ? parseLocalDate(startDate, timeZone).toUTC().toISO() : '-infinity';
  const endsAt = endDate
    ? parseLocalDate(endDate, timeZone).endOf('day').toUTC().toISO()
    : 'infinity';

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
