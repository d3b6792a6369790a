import { useState } from 'react';
import { useSession } from '../../context/AuthContext.js';
import { Card, CardList, Column, SPACING, StateView } from '../../design-system/index.js';
import { useLeaderboard } from '../../hooks/events/useEventQueries.js';
import { StaleDataBanner } from '../common/StaleDataBanner.js';
import { InvitationCard } from './InvitationCard.js';
import { LeaderboardHeader, LeaderboardRow } from './LeaderboardRow.js';
import { ParticipantCard } from './ParticipantCard.js';
import { eventPropType } from './propTypes.js';
import { SlidingCell } from './SlidingCell.js';
import { TabFallback } from './TabFallback.js';
import { WinnerCard } from './WinnerCard.js';

/** The user's ranked row is repeated above the list when its index is at least this. */
const MIN_PINNED_INDEX = 6;

export function LeaderboardTab({ event }) {
  const { userId } = useSession();
  const query = useLeaderboard(event.id);
  const [expandedId, setExpandedId] = useState(null);
  if (!query.data) {
    return <TabFallback query={query} errorTitle="Can't load the leaderboard" />;
  }

  const { rows } = query.data;
  const pinnedRow = rows
    .slice(MIN_PINNED_INDEX)
    .find((row) => row.userId === userId && row.rank !== null);
  const needsPlayers = event.status === 'open' && event.playerCount === 1;
  const renderRow = (row) => (
    <>
      <LeaderboardRow
        row={row}
        event={event}
        isOwn={row.userId === userId}
        isExpanded={row.participantId === expandedId}
        onToggle={setExpandedId}
      />
      {row.participantId === expandedId && (
        // A new score changes the key, which refetches the card.
        <ParticipantCard
          key={`${row.playedHoleCount}:${row.toPar}`}
          event={event}
          participantId={row.participantId}
        />
      )}
    </>
  );

  return (
    <CardList
      items={rows}
      keyExtractor={(row) => row.participantId}
      renderItem={renderRow}
      initialNumToRender={14}
      CellRendererComponent={SlidingCell}
      ListHeaderComponent={
        <Column gap="md">
          <StaleDataBanner query={query} subject="scores" />
          {event.status === 'closed' && <WinnerCard event={event} rows={rows} />}
          {pinnedRow && <Card isPadded={false}>{renderRow(pinnedRow)}</Card>}
          {rows.length > 0 && <LeaderboardHeader event={event} />}
        </Column>
      }
      ListEmptyComponent={
        <StateView
          icon="trophy-outline"
          title="No result"
          message="This event closed when its last player left."
        />
      }
      ListFooterComponent={needsPlayers ? <InvitationCard event={event} /> : null}
      ListFooterComponentStyle={{ marginTop: SPACING.lg }}
      onRefresh={query.refetch}
    />
  );
}

LeaderboardTab.propTypes = { event: eventPropType.isRequired };
