import { useNavigation, useRoute } from '@react-navigation/native';
import { QueryFallback } from '../../components/common/QueryFallback.js';
import { StaleDataBanner } from '../../components/common/StaleDataBanner.js';
import { ShotRow } from '../../components/shots/ShotRow.js';
import { CardList, Header, ListSkeleton, Screen, StateView } from '../../design-system/index.js';
import { useShots } from '../../hooks/shots/useShots.js';

/** Lists the shots of the route's `roundId`, or every shot. */
export function ShotsScreen() {
  const navigation = useNavigation();
  const roundId = useRoute().params?.roundId;
  const shots = useShots(roundId);
  const hasShots = shots.data?.length > 0;

  return (
    <Screen
      header={<Header title={roundId ? 'Shots this round' : 'Your shots'} />}
      isScrollable={!hasShots}
    >
      {!shots.data && (
        <QueryFallback query={shots} errorTitle="Can't load your shots">
          <ListSkeleton rowCount={8} leadingWidth={0} />
        </QueryFallback>
      )}
      {shots.data?.length === 0 && (
        <StateView
          icon="locate-outline"
          title="No shots yet"
          message="Measure a few to learn how far each club goes."
          actionLabel="Measure a shot"
          onAction={() => navigation.popTo('ShotMeasure', { roundId })}
        />
      )}
      {hasShots && (
        <CardList
          items={shots.data}
          renderItem={(shot) => <ShotRow shot={shot} isDateShown={!roundId} />}
          ListHeaderComponent={<StaleDataBanner query={shots} subject="your shots" isListHeader />}
          onEndReached={shots.loadNextPage}
          onRefresh={shots.refetch}
        />
      )}
    </Screen>
  );
}
