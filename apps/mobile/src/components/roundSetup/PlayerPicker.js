import {
  buildRoundHoles,
  calculateRoundHandicap,
  calculateTeeRating,
  MAX_GUEST_COUNT,
} from '@pipit/domain/rounds';
import { nanoid } from 'nanoid';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { Column, Field, Icon, ListGroup, ListRow } from '../../design-system/index.js';
import { useUser } from '../../hooks/useUser.js';
import { formatHandicap } from '../../utils/handicapText.js';
import { Avatar, AVATAR_SIZE } from '../common/Avatar.js';
import { coursePropType, guestPropType, roundPropType } from '../propTypes.js';
import { GuestSheet } from './GuestSheet.js';
import { HandicapSheet } from './HandicapSheet.js';

const MAX_RECENT_GUEST_COUNT = 6;

/** Returns the latest entry of each name in `pastGuests` that is not among `currentGuests`. */
function listRecentGuests(pastGuests, currentGuests) {
  const allGuests = [...currentGuests, ...pastGuests];
  const hasSameName = (a, b) => a.displayName.toLowerCase() === b.displayName.toLowerCase();

  return pastGuests
    .filter((guest) => allGuests.find((other) => hasSameName(guest, other)) === guest)
    .slice(0, MAX_RECENT_GUEST_COUNT);
}

/** The user and their guests, each with the strokes that `setup` gives them. */
export function PlayerPicker({ course, setup, pastGuests, onChangeGuests }) {
  const user = useUser();
  const [isEditingHandicap, setIsEditingHandicap] = useState(false);
  const [editedGuestId, setEditedGuestId] = useState(null);
  const { guests } = setup;
  const editedGuest = guests.find(({ id }) => id === editedGuestId);
  const holes = buildRoundHoles(setup.holes ?? course.holes, setup);
  const round = { ...setup, holes, teeRating: calculateTeeRating(course, setup.teeSet, holes) };

  const describeHandicap = ({ handicap }) =>
    handicap === null
      ? 'No handicap'
      : `Handicap ${formatHandicap(handicap)} · plays off ${formatHandicap(calculateRoundHandicap(round, handicap))}`;

  const finishEditing = (nextGuests) => {
    onChangeGuests(nextGuests);
    setEditedGuestId(null);
  };

  const handleSave = ({ displayName, handicap }) => {
    const savedGuest = { id: editedGuestId, displayName, handicap };
    finishEditing(
      editedGuest
        ? guests.map((guest) => (guest === editedGuest ? savedGuest : guest))
        : [...guests, savedGuest],
    );
  };

  return (
    <Field label="Players">
      <ListGroup>
        <ListRow
          title="You"
          subtitle={describeHandicap(user)}
          leading={<Avatar name={user.displayName} isHighlighted />}
          onPress={() => setIsEditingHandicap(true)}
        />
        {guests.map((guest) => (
          <ListRow
            key={guest.id}
            title={guest.displayName}
            subtitle={describeHandicap(guest)}
            leading={<Avatar name={guest.displayName} />}
            onPress={() => setEditedGuestId(guest.id)}
          />
        ))}
        {guests.length < MAX_GUEST_COUNT && (
          <ListRow
            leading={
              <Column align="center" style={{ width: AVATAR_SIZE }}>
                <Icon name="person-add-outline" size={24} color="primary" />
              </Column>
            }
            title="Add a guest"
            onPress={() => setEditedGuestId(nanoid())}
          />
        )}
      </ListGroup>
      {isEditingHandicap && <HandicapSheet onClose={() => setIsEditingHandicap(false)} />}
      {editedGuestId && (
        <GuestSheet
          guest={editedGuest}
          recentGuests={listRecentGuests(pastGuests, guests)}
          onSave={handleSave}
          onRemove={() => finishEditing(guests.filter((guest) => guest !== editedGuest))}
          onClose={() => setEditedGuestId(null)}
        />
      )}
    </Field>
  );
}

PlayerPicker.propTypes = {
  course: coursePropType.isRequired,
  setup: roundPropType.isRequired,
  pastGuests: PropTypes.arrayOf(guestPropType).isRequired,
  onChangeGuests: PropTypes.func.isRequired,
};
