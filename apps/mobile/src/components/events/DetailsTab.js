import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import { useSession } from '../../context/AuthContext.js';
import {
  Button,
  CardList,
  Column,
  ListRow,
  ListSkeleton,
  SPACING,
  Text,
} from '../../design-system/index.js';
import { useEventActions } from '../../hooks/events/useEventActions.js';
import { useApiQuery } from '../../hooks/useApiQuery.js';
import { joinDetails } from '../../utils/format.js';
import { Avatar } from '../common/Avatar.js';
import { ErrorBanner } from '../common/ErrorBanner.js';
import { StaleDataBanner } from '../common/StaleDataBanner.js';
import { EventFacts } from './EventFacts.js';
import { InvitationCard } from './InvitationCard.js';
import { RemovedMembers, ReportedMessages } from './OrganizerSections.js';
import { eventPropType, messagePropType } from './propTypes.js';

const ROLE_LABELS = { player: 'Player', gallery: 'Gallery' };

const styles = StyleSheet.create({
  header: { marginBottom: SPACING.sm },
  footer: { marginTop: SPACING.lg },
});

/** An event's rules and members, with the actions of its organizer. */
export function DetailsTab({ event, reportedMessages }) {
  const { events, userId } = useSession();
  const members = useApiQuery(`/events/${event.id}/members`);
  const { closing, reopening, leaving, removal } = useEventActions(event);
  const isOrganizer = event.organizerId === userId;
  const isOpen = event.status === 'open';
  const statusChange = isOpen ? closing : reopening;

  const renderMember = (member) => (
    <ListRow
      title={member.displayName}
      subtitle={joinDetails(
        member.userId === event.organizerId ? 'Organizer' : ROLE_LABELS[member.role],
        member.userId === userId && 'You',
      )}
      leading={<Avatar name={member.displayName} isHighlighted={member.userId === userId} />}
      trailing={
        isOrganizer &&
        isOpen &&
        member.userId !== userId && (
          <Button
            label={`Remove ${member.displayName}`}
            icon="person-remove-outline"
            variant="plain"
            isIconOnly
            onPress={() => removal.run(member)}
          />
        )
      }
    />
  );

  const header = (
    <Column gap="lg" style={styles.header}>
      <StaleDataBanner query={members} subject="the details" />
      {reportedMessages.length > 0 && <ReportedMessages messages={reportedMessages} />}
      {isOpen && <InvitationCard event={event} />}
      <EventFacts event={event} />
      {isOrganizer && (
        <Button
          label={isOpen ? 'Close event' : 'Reopen event'}
          icon={isOpen ? 'lock-closed-outline' : 'lock-open-outline'}
          variant="secondary"
          isLoading={statusChange.isRunning}
          onPress={statusChange.run}
        />
      )}
      <Text variant="section" role="heading">
        Members
      </Text>
    </Column>
  );

  return (
    <CardList
      items={members.data?.items ?? []}
      keyExtractor={(member) => member.userId}
      renderItem={renderMember}
      ListHeaderComponent={header}
      ListEmptyComponent={
        members.error ? (
          <ErrorBanner error={members.error} onRetry={() => members.refetch()} />
        ) : (
          <ListSkeleton />
        )
      }
      ListFooterComponent={
        <Column gap="lg" style={styles.footer}>
          {isOpen && isOrganizer && <RemovedMembers event={event} />}
          {isOpen && (
            <Button
              label="Leave event"
              variant="dangerLink"
              isLoading={leaving.isRunning}
              onPress={leaving.run}
            />
          )}
        </Column>
      }
      onRefresh={() => events.refetchEvent(event.id)}
    />
  );
}

DetailsTab.propTypes = {
  event: eventPropType.isRequired,
  reportedMessages: PropTypes.arrayOf(messagePropType).isRequired,
};
