import { formatRank } from '@pipit/domain/events';
import { useSession } from '../../context/AuthContext.js';
import { useEventConnection } from './useEventConnection.js';
import { useLeaderboard } from './useEventQueries.js';

/** Returns the user's live `{ rankLabel, playerCount }` in the event, or null without a rank. */
export function useEventRank(eventId) {
  const { userId } = useSession();
  const { data, error } = useLeaderboard(eventId);
  useEventConnection(eventId);

  const ownRow = data?.rows.find((row) => row.userId === userId);
  if (!ownRow?.rank || error?.code === 'EVENT_NOT_FOUND') {
    return null;
  }
  return { rankLabel: formatRank(ownRow), playerCount: data.rows.length };
}
