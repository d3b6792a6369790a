import { formatEventId } from '@pipit/domain/events';
import { useFeedback } from '../../context/FeedbackContext.js';
import { usePlatform } from '../../context/PlatformContext.js';
import { Button, Card, Column, Figure, Row, Text } from '../../design-system/index.js';
import { useInvitation } from '../../hooks/events/useInvitation.js';
import { eventPropType } from './propTypes.js';

export function InvitationCard({ event }) {
  const { clipboard } = usePlatform();
  const { showToast } = useFeedback();
  const invitation = useInvitation(event);

  const handleCopy = () => {
    clipboard.writeText(event.id);
    showToast('Event ID copied');
  };

  return (
    <Card gap="md">
      <Column gap="xs" align="center">
        <Figure size={40} style={{ letterSpacing: 2 }}>
          {formatEventId(event.id)}
        </Figure>
        <Text variant="supporting" color="textSecondary" align="center">
          Anyone with this ID can join, to play or to watch.
        </Text>
      </Column>
      <Row gap="sm">
        <Button
          label="Copy ID"
          icon="copy-outline"
          variant="secondary"
          isFlexible
          onPress={handleCopy}
        />
        <Button
          label="Invite"
          icon="share-outline"
          variant="secondary"
          isFlexible
          onPress={invitation.run}
        />
      </Row>
    </Card>
  );
}

InvitationCard.propTypes = { event: eventPropType.isRequired };
