import { getEventQueryKey } from './queryKeys.js';

/** Returns the ranks that `row` has gained. The figure lasts until the player's next hole. */
function calculateRankChange(previousRow, row) {
  if (!previousRow?.rank || !row.rank) {
    return 0;
  }
  if (previousRow.rank !== row.rank) {
    return previousRow.rank - row.rank;
  }
  return previousRow.playedHoleCount === row.playedHoleCount ? previousRow.rankChange : 0;
}

function addRankChanges(previousLeaderboard, rows) {
  const previousRowsById = new Map(
    previousLeaderboard?.rows.map((row) => [row.participantId, row]),
  );
  return {
    rows: rows.map((row) => ({
      ...row,
      rankChange: calculateRankChange(previousRowsById.get(row.participantId), row),
    })),
  };
}

/** Keeps each event's `{ rows }` in the query cache, from HTTP responses and socket updates. */
export function createLeaderboardCache({ api, queryClient }) {
  const getQueryKey = (eventId) => getEventQueryKey(eventId, '/leaderboard');
  const countUpdates = (eventId) =>
    queryClient.getQueryState(getQueryKey(eventId))?.dataUpdateCount;

  async function fetchLeaderboard(eventId) {
    const updateCount = countUpdates(eventId);
    const { rows } = await api.get(`/events/${eventId}/leaderboard`);
    const cachedLeaderboard = queryClient.getQueryData(getQueryKey(eventId));
    // A socket update that arrived during the request may be newer than the response.
    return countUpdates(eventId) === updateCount
      ? addRankChanges(cachedLeaderboard, rows)
      : cachedLeaderboard;
  }

  return {
    buildLeaderboardQuery: (eventId) => ({
      queryKey: getQueryKey(eventId),
      queryFn: () => fetchLeaderboard(eventId),
    }),

    applyLeaderboard({ eventId, rows }) {
      queryClient.setQueryData(getQueryKey(eventId), (previous) => addRankChanges(previous, rows));
    },
  };
}
