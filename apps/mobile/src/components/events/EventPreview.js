import PropTypes from 'prop-types';
import {
  Banner,
  Card,
  Column,
  Field,
  Icon,
  ListGroup,
  ListRow,
  Row,
  Text,
} from '../../design-system/index.js';
import { formatDay } from '../../utils/dates.js';
import { MascotBadge } from '../account/MascotBadge.js';
import { eventPropType } from './propTypes.js';

const ROLE_OPTIONS = [
  {
    role: 'player',
    icon: 'golf-outline',
    title: 'Player',
    subtitle: 'Play a round and go on the leaderboard',
  },
  {
    role: 'gallery',
    icon: 'eye-outline',
    title: 'Gallery',
    subtitle: 'Follow the leaderboard and chat',
  },
];

/** The event behind an entered ID, with the choice of role if the user can join it. */
export function EventPreview({ event, selectedRole, onSelectRole }) {
  return (
    <>
      <Card isHero>
        <Row gap="md">
          <Column isFlexible>
            <Text variant="label" color="accent">
              {formatDay(event.date)}
            </Text>
            <Text variant="heading" color="onHero" role="heading">
              {event.name}
            </Text>
            <Text variant="supporting" color="onHeroSecondary">
              {event.courseName}
            </Text>
          </Column>
          <MascotBadge size={52} />
        </Row>
      </Card>
      {event.role && (
        <Banner
          tone="success"
          icon="checkmark-circle-outline"
          message="You're already in this event."
        />
      )}
      {!event.role && event.status === 'closed' && (
        <>
          <Banner tone="error" icon="lock-closed-outline" message="Event closed" />
          <Text variant="supporting" color="textSecondary">
            Its result is final. You can join only if the organizer reopens it.
          </Text>
        </>
      )}
      {!event.role && event.status === 'open' && (
        <Field label="Join as">
          <ListGroup>
            {ROLE_OPTIONS.map(({ role, ...option }) => (
              <ListRow
                key={role}
                role="radio"
                aria-checked={role === selectedRole}
                trailing={
                  role === selectedRole ? (
                    <Icon name="checkmark-circle" size={24} color="primary" />
                  ) : (
                    <Icon name="ellipse-outline" size={24} color="inputBorder" />
                  )
                }
                onPress={() => onSelectRole(role)}
                {...option}
              />
            ))}
          </ListGroup>
        </Field>
      )}
    </>
  );
}

EventPreview.propTypes = {
  event: eventPropType.isRequired,
  selectedRole: PropTypes.string.isRequired,
  onSelectRole: PropTypes.func.isRequired,
};
