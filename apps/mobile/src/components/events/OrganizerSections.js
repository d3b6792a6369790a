import PropTypes from 'prop-types';
import { useSession } from '../../context/AuthContext.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { Button, Card, ListGroup, ListRow, Row, Section, Text } from '../../design-system/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useApiQuery } from '../../hooks/useApiQuery.js';
import { formatCount, joinDetails } from '../../utils/format.js';
import { Avatar } from '../common/Avatar.js';
import { eventPropType, messagePropType } from './propTypes.js';

export function ReportedMessages({ messages }) {
  const { chat } = useSession().events;
  const { askConfirmation } = useFeedback();
  const dismissal = useAction(chat.dismissReports);
  const deletion = useAction(async (message) => {
    const isConfirmed = await askConfirmation({
      title: 'Delete this message?',
      message: `The message from ${message.displayName} will be gone for everyone.`,
      confirmLabel: 'Delete for everyone',
      isDestructive: true,
    });
    if (isConfirmed) {
      await chat.deleteMessage(message);
    }
  });

  return (
    <Section title="Reported messages">
      {messages.map((message) => (
        <Card key={message.id} gap="sm">
          <Text variant="label" color="textSecondary">
            {joinDetails(message.displayName, formatCount(message.reportCount, 'report'))}
          </Text>
          <Text>{message.text}</Text>
          <Row gap="sm">
            <Button
              label="Keep"
              variant="secondary"
              isFlexible
              onPress={() => dismissal.run(message)}
            />
            <Button
              label="Delete"
              variant="danger"
              isFlexible
              onPress={() => deletion.run(message)}
            />
          </Row>
        </Card>
      ))}
    </Section>
  );
}

ReportedMessages.propTypes = { messages: PropTypes.arrayOf(messagePropType).isRequired };

export function RemovedMembers({ event }) {
  const { events } = useSession();
  const removedUsers = useApiQuery(`/events/${event.id}/removals`).data?.items ?? [];
  const readmission = useAction((userId) => events.deleteRemoval(event.id, userId));
  if (removedUsers.length === 0) {
    return null;
  }

  return (
    <Section title="Removed">
      <ListGroup>
        {removedUsers.map(({ userId, displayName }) => (
          <ListRow
            key={userId}
            title={displayName}
            leading={<Avatar name={displayName} />}
            trailing={
              <Button
                label="Allow back"
                variant="link"
                isCompact
                onPress={() => readmission.run(userId)}
              />
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}

RemovedMembers.propTypes = { event: eventPropType.isRequired };
