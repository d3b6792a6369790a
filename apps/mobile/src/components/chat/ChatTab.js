import { useEffect, useRef } from 'react';
import { ActivityIndicator, FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { useSession } from '../../context/AuthContext.js';
import { Column, RADII, Skeleton, SPACING, StateView } from '../../design-system/index.js';
import { useChatMessages } from '../../hooks/chat/useChat.js';
import { useMessageMenu } from '../../hooks/chat/useMessageMenu.js';
import { useAction } from '../../hooks/useAction.js';
import { ErrorBanner } from '../common/ErrorBanner.js';
import { StaleDataBanner } from '../common/StaleDataBanner.js';
import { eventPropType } from '../events/propTypes.js';
import { TabFallback } from '../events/TabFallback.js';
import { queryPropType } from '../propTypes.js';
import { MessageBubble } from './MessageBubble.js';

/** Follows new messages only while the reader is within this many points of the newest. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

const EMPTY_TEXT_BY_STATUS = {
  open: { title: 'No messages yet', message: 'One chat for every group and the gallery.' },
  closed: { title: 'No messages', message: 'Everyone let their golf do the talking.' },
};

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SPACING.lg },
  messages: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  empty: { flexGrow: 1 },
});

export function ChatTab({ event, query }) {
  const { events, userId } = useSession();
  const messages = useChatMessages(event.id, query.data);
  const menu = useMessageMenu(event);
  const paging = useAction(() => events.chat.loadOlderMessages(event.id), { isErrorInline: true });
  const hasOlderMessages = Boolean(query.data?.nextCursor);
  const listRef = useRef(null);
  const newestOwnId = messages[0]?.userId === userId ? messages[0].id : null;

  useEffect(() => {
    if (newestOwnId) {
      listRef.current.scrollToOffset({ offset: 0, animated: false });
    }
  }, [newestOwnId]);

  if (messages.length === 0 && !query.data) {
    return (
      <TabFallback query={query} errorTitle="Can't load the chat">
        <Column gap="lg" accessible role="progressbar" aria-label="Loading">
          {['72%', '48%', '64%', '40%'].map((width) => (
            <Skeleton key={width} width={width} height={52} radius={RADII.card} />
          ))}
        </Column>
      </TabFallback>
    );
  }

  return (
    <>
      <View style={styles.inset}>
        <StaleDataBanner query={query} subject="messages" isListHeader />
      </View>
      {messages.length === 0 && !hasOlderMessages ? (
        <ScrollView contentContainerStyle={styles.empty}>
          <StateView icon="chatbubbles-outline" {...EMPTY_TEXT_BY_STATUS[event.status]} />
        </ScrollView>
      ) : (
        <FlatList
          ref={listRef}
          inverted
          data={messages}
          renderItem={({ item }) => (
            <MessageBubble message={item} isOwn={item.userId === userId} onPress={menu.run} />
          )}
          ListFooterComponent={
            paging.isRunning ? (
              <ActivityIndicator />
            ) : (
              <ErrorBanner error={paging.error} onRetry={paging.run} />
            )
          }
          contentContainerStyle={styles.messages}
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={SCROLL_ANCHOR}
          onEndReached={hasOlderMessages && !paging.error ? paging.run : undefined}
        />
      )}
    </>
  );
}

ChatTab.propTypes = { event: eventPropType.isRequired, query: queryPropType.isRequired };
