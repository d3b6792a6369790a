import {
  buildLeaderboardRows,
  buildUnscoredParticipant,
  listRoundParticipants,
} from '@pipit/domain/events';
import { throwEventNotFound } from './events.read.service.js';
import { loadRounds } from './rounds.read.service.js';

const DELETED_PLAYER_NAME = 'Deleted player';

/** For a row of `events`, a number that rises with every change to its leaderboard. */
export const STANDINGS_VERSION_SQL = `events.revision + (
  SELECT coalesce(sum(revision), 0) FROM event_entries WHERE event_entries.event_id = events.id
)`;

const LIVE_PLAYERS_SQL = `
  SELECT json_agg(json_build_object(
    'userId', user_id, 'displayName', display_name, 'roundId', round_id,
    'revision', event_entries.revision
  ) ORDER BY joined_at, user_id)
  FROM event_members
  LEFT JOIN event_entries USING (event_id, user_id)
  JOIN users ON users.id = user_id
  WHERE event_id = $1 AND role = 'player'`;

const FROZEN_PLAYERS_SQL = `
  SELECT json_agg(json_build_object(
    'userId', user_id, 'displayName', display_name, 'participants', participants
  ) ORDER BY join_order)
  FROM event_results LEFT JOIN users ON users.id = user_id
  WHERE event_id = $1`;

/** Adds `participants` to each of `players`, reading only the rounds that have changed. */
async function loadLiveParticipants(database, event, players, previousPlayers) {
  const previousByUserId = new Map(previousPlayers.map((player) => [player.userId, player]));
  function findUnchangedParticipants({ userId, roundId, revision }) {
    const previous = previousByUserId.get(userId);
    const isUnchanged = previous?.roundId === roundId && previous.revision === revision;
    return isUnchanged ? previous.participants : null;
  }

  const changedRoundIds = players
    .filter((player) => player.roundId && !findUnchangedParticipants(player))
    .map((player) => player.roundId);
  const rounds = changedRoundIds.length > 0 ? await loadRounds(database, changedRoundIds) : [];
  const roundsById = new Map(rounds.map((round) => [round.id, round]));

  function buildParticipants({ roundId, revision }) {
    // An entry without a round is a withdrawal. A player without an entry has not started.
    const hasEntry = revision !== null;
    return roundsById.has(roundId)
      ? listRoundParticipants(roundsById.get(roundId))
      : [buildUnscoredParticipant(event, hasEntry)];
  }

  return players.map((player) => ({
    ...player,
    participants: findUnchangedParticipants(player) ?? buildParticipants(player),
  }));
}

function identifyParticipants({ userId, displayName, participants }, playerIndex) {
  const playerId = userId ?? `deleted-${playerIndex}`;
  return participants.map(({ guestName, isWithdrawn, card }, index) => ({
    participantId: guestName === null ? playerId : `${playerId}-${index}`,
    userId: guestName === null ? userId : null,
    displayName: guestName ?? displayName ?? DELETED_PLAYER_NAME,
    isGuest: guestName !== null,
    isWithdrawn,
    card,
  }));
}

/**
 * Reads `{ version, event, players, participants, rows }` of an event. One statement reads the
 * version and the entries, so the result is never older than its `version`.
 */
export async function loadStandings(database, eventId, previousStandings) {
  const { version, storedPlayers, ...event } =
    (await database.queryRow(
      `SELECT id, status, revision, holes, scoring_format AS "scoringFormat",
              uses_countback AS "usesCountback", ${STANDINGS_VERSION_SQL} AS version,
              coalesce(
                CASE status WHEN 'open' THEN (${LIVE_PLAYERS_SQL}) ELSE (${FROZEN_PLAYERS_SQL}) END,
                '[]'
              ) AS "storedPlayers"
       FROM events WHERE id = $1`,
      [eventId],
    )) ?? throwEventNotFound(eventId);

  const players =
    event.status === 'open'
      ? await loadLiveParticipants(database, event, storedPlayers, previousStandings?.players ?? [])
      : storedPlayers;
  const participants = players.flatMap(identifyParticipants);
  return { version, event, players, participants, rows: buildLeaderboardRows(event, participants) };
}
