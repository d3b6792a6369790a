import { ActivityIndicator } from 'react-native';
import { QueryFallback } from '../../components/common/QueryFallback.js';
import { StaleDataBanner } from '../../components/common/StaleDataBanner.js';
import { RoundRow } from '../../components/rounds/RoundRow.js';
import {
  CardList,
  Header,
  ListSkeleton,
  Screen,
  SPACING,
  StateView,
} from '../../design-system/index.js';
import { useRoundHistory } from '../../hooks/rounds/useRoundHistory.js';
import { useNewRoundNavigation } from '../../hooks/rounds/useRoundNavigation.js';

export function RoundHistoryScreen() {
  const history = useRoundHistory();
  const openNewRound = useNewRoundNavigation();
  const hasRounds = history.data?.length > 0;

  return (
    <Screen header={<Header title="Your rounds" />} isScrollable={!hasRounds}>
      {!history.data && (
        <QueryFallback query={history} errorTitle="Can't load your rounds">
          <ListSkeleton rowCount={8} />
        </QueryFallback>
      )}
      {history.data?.length === 0 && (
        <StateView
          icon="golf-outline"
          title="No rounds yet"
          message="Each round you finish is kept here."
          actionLabel="Start round"
          onAction={openNewRound}
        />
      )}
      {hasRounds && (
        <CardList
          items={history.data}
          renderItem={(summary) => <RoundRow summary={summary} />}
          ListHeaderComponent={
            <StaleDataBanner query={history} subject="your rounds" isListHeader />
          }
          ListFooterComponent={
            history.isFetchingNextPage ? (
              <ActivityIndicator style={{ marginTop: SPACING.lg }} />
            ) : null
          }
          onEndReached={history.loadNextPage}
          onRefresh={history.refetch}
        />
      )}
    </Screen>
  );
}
