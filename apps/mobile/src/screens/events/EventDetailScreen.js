import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ChatTab } from '../../components/chat/ChatTab.js';
import { MessageComposer } from '../../components/chat/MessageComposer.js';
import { QueryFallback } from '../../components/common/QueryFallback.js';
import { DetailsTab } from '../../components/events/DetailsTab.js';
import { EventHeader } from '../../components/events/EventHeader.js';
import { LeaderboardTab } from '../../components/events/LeaderboardTab.js';
import { eventPropType } from '../../components/events/propTypes.js';
import { useSession } from '../../context/AuthContext.js';
import {
  Button,
  Header,
  ListSkeleton,
  RADII,
  Screen,
  SegmentedControl,
  Skeleton,
  SPACING,
  StateView,
} from '../../design-system/index.js';
import { useUnreadCount } from '../../hooks/chat/useChat.js';
import { useEventConnection } from '../../hooks/events/useEventConnection.js';
import { useChatHistory, useEvent } from '../../hooks/events/useEventQueries.js';
import { useMainAction } from '../../hooks/events/useMainAction.js';
import { useApiQuery } from '../../hooks/useApiQuery.js';

const REPORT_POLLING_INTERVAL_MS = 30_000;

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});

function useReportedMessages(event) {
  const isOrganizer = event.organizerId === useSession().userId;
  const { data } = useApiQuery(`/events/${event.id}/reports`, {
    enabled: isOrganizer,
    refetchInterval: REPORT_POLLING_INTERVAL_MS,
  });
  return data?.items ?? [];
}

function MemberView({ event }) {
  const navigation = useNavigation();
  const { tab = 'leaderboard' } = useRoute().params;
  const connection = useEventConnection(event.id);
  const chatQuery = useChatHistory(event.id);
  const unreadCount = useUnreadCount(event.id, chatQuery.data, tab === 'chat');
  const reportedMessages = useReportedMessages(event);
  const mainAction = useMainAction(event);

  const tabOptions = [
    { value: 'leaderboard', label: 'Leaderboard' },
    { value: 'chat', label: 'Chat', count: unreadCount },
    { value: 'details', label: 'Details', count: reportedMessages.length },
  ];
  const footers = {
    leaderboard: mainAction && <Button isFlexible {...mainAction} />,
    chat: <MessageComposer event={event} />,
  };

  return (
    <Screen
      header={<EventHeader event={event} connection={connection} />}
      footer={footers[tab]}
      hasHeroHeader
      isScrollable={false}
    >
      <View style={styles.tabs}>
        <SegmentedControl
          label="Event"
          options={tabOptions}
          value={tab}
          isTabs
          onChange={(value) => navigation.setParams({ tab: value })}
        />
      </View>
      {tab === 'leaderboard' && <LeaderboardTab event={event} />}
      {tab === 'chat' && <ChatTab event={event} query={chatQuery} />}
      {tab === 'details' && <DetailsTab event={event} reportedMessages={reportedMessages} />}
    </Screen>
  );
}

MemberView.propTypes = { event: eventPropType.isRequired };

export function EventDetailScreen() {
  const navigation = useNavigation();
  const { eventId } = useRoute().params;
  const query = useEvent(eventId);
  const event = query.error?.code === 'EVENT_NOT_FOUND' ? undefined : query.data;
  if (event?.role) {
    return <MemberView key={eventId} event={event} />;
  }

  return (
    <Screen header={<Header title="Event" />}>
      {event ? (
        <StateView
          icon="lock-closed-outline"
          title="You're not in this event"
          message={`Only members of ${event.name} can see its leaderboard and chat.`}
          actionLabel="Go back"
          onAction={() => navigation.goBack()}
        />
      ) : (
        <QueryFallback query={query} errorTitle="Can't load this event">
          <Skeleton width="60%" height={34} />
          <Skeleton height={48} radius={RADII.field} />
          <ListSkeleton rowCount={6} leadingWidth={24} leadingHeight={24} />
        </QueryFallback>
      )}
    </Screen>
  );
}
