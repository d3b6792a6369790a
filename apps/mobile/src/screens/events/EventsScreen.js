import { useNavigation } from '@react-navigation/native';
import { QueryFallback } from '../../components/common/QueryFallback.js';
import { EventList } from '../../components/events/EventList.js';
import { Button, ListSkeleton, Screen, StateView, TabHeader } from '../../design-system/index.js';
import { useEventList } from '../../hooks/events/useEventQueries.js';

export function EventsScreen() {
  const navigation = useNavigation();
  const query = useEventList();
  const hasEvents = query.data?.length > 0;

  const footer = (
    <>
      <Button
        label="Create event"
        variant="secondary"
        isFlexible
        onPress={() => navigation.navigate('CreateEvent')}
      />
      <Button label="Join event" isFlexible onPress={() => navigation.navigate('JoinEvent')} />
    </>
  );

  return (
    <Screen header={<TabHeader title="Events" />} footer={footer} isScrollable={!hasEvents}>
      {!query.data && (
        <QueryFallback query={query} errorTitle="Can't load your events">
          <ListSkeleton rowCount={4} leadingHeight={52} />
        </QueryFallback>
      )}
      {query.data?.length === 0 && (
        <StateView
          icon="trophy-outline"
          title="No events yet"
          message="Put every group on one live leaderboard, with a chat for players and friends."
        />
      )}
      {hasEvents && <EventList query={query} />}
    </Screen>
  );
}
