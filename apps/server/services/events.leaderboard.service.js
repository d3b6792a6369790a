import { LRUCache } from 'lru-cache';
import { NotFoundError } from '../lib/errors.js';
import { throwEventNotFound } from './events.read.service.js';
import { loadStandings, STANDINGS_VERSION_SQL } from './events.standings.service.js';

const MAX_CACHED_CARD_COUNT = 10_000;

// Every read compares the cached version with the database's, so no process serves a stale entry.
const standingsCache = new LRUCache({
  maxSize: MAX_CACHED_CARD_COUNT,
  sizeCalculation: (standings) => standings.participants.length + 1,
});
const runningLoadsByEventId = new Map();

async function loadIntoCache(database, eventId) {
  const standings = await loadStandings(database, eventId, standingsCache.get(eventId));
  const leaderboardJson = Buffer.from(JSON.stringify({ eventId, rows: standings.rows }));
  const cacheEntry = { ...standings, leaderboardJson };
  standingsCache.set(eventId, cacheEntry);
  return cacheEntry;
}

/** Concurrent callers share one load. */
function reloadStandings(database, eventId) {
  if (!runningLoadsByEventId.has(eventId)) {
    runningLoadsByEventId.set(
      eventId,
      loadIntoCache(database, eventId).finally(() => runningLoadsByEventId.delete(eventId)),
    );
  }
  return runningLoadsByEventId.get(eventId);
}

async function getStandingsAtVersion(database, eventId, version) {
  const cachedStandings = standingsCache.get(eventId);
  if (cachedStandings?.version === version) {
    return cachedStandings;
  }

  // A shared load may have begun before `version` was committed. The next one cannot have.
  const standings = await reloadStandings(database, eventId);
  return standings.version >= version ? standings : reloadStandings(database, eventId);
}

/** Returns an event's current standings, without checking any user's permission. */
export async function getStandings({ database }, eventId) {
  const { version } =
    (await database.queryRow(
      `SELECT ${STANDINGS_VERSION_SQL} AS version FROM events WHERE id = $1`,
      [eventId],
    )) ?? throwEventNotFound(eventId);
  return getStandingsAtVersion(database, eventId, version);
}

/**
 * Returns the result of `loadStandings` to a member, plus `leaderboardJson`, the serialized
 * `{ eventId, rows }`. While nothing has changed, this takes one small query.
 */
export async function getMemberStandings({ database }, userId, eventId) {
  const { version } =
    (await database.queryRow(
      `SELECT ${STANDINGS_VERSION_SQL} AS version
       FROM events JOIN event_members ON event_id = events.id
       WHERE events.id = $1 AND user_id = $2`,
      [eventId, userId],
    )) ?? throwEventNotFound(eventId);
  return getStandingsAtVersion(database, eventId, version);
}

/** Returns the card behind a leaderboard row. */
export async function getParticipantCard(dependencies, userId, eventId, participantId) {
  const { participants } = await getMemberStandings(dependencies, userId, eventId);
  const participant = participants.find((candidate) => candidate.participantId === participantId);
  if (!participant) {
    throw new NotFoundError(
      'PARTICIPANT_NOT_FOUND',
      `participantId ${participantId} is not in event ${eventId}`,
    );
  }
  return participant.card;
}
