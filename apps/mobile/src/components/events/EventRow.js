import { useNavigation } from '@react-navigation/native';
import { useSession } from '../../context/AuthContext.js';
import { Badge, ListRow, Row, SPACING } from '../../design-system/index.js';
import { formatCount, joinDetails, SCORING_FORMAT_LABELS } from '../../utils/format.js';
import { DateBlock } from '../common/DateBlock.js';
import { eventPropType } from './propTypes.js';

export function EventRow({ event }) {
  const navigation = useNavigation();
  const { userId } = useSession();

  return (
    <ListRow
      title={event.name}
      subtitle={joinDetails(event.courseName, formatCount(event.playerCount, 'player'))}
      leading={<DateBlock date={event.date} />}
      onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
    >
      <Row gap="xs" canWrap style={{ marginTop: SPACING.xs }}>
        {event.status === 'closed' && <Badge tone="success" icon="trophy-outline" label="Final" />}
        <Badge label={SCORING_FORMAT_LABELS[event.scoringFormat]} />
        {event.organizerId === userId && <Badge tone="primary" label="Organizer" />}
        {event.role === 'gallery' && <Badge icon="eye-outline" label="Gallery" />}
      </Row>
    </ListRow>
  );
}

EventRow.propTypes = { event: eventPropType.isRequired };
