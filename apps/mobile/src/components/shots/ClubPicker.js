import PropTypes from 'prop-types';
import { Banner, ChipGroup, RADII, Skeleton } from '../../design-system/index.js';
import { useClubs } from '../../hooks/shots/useClubs.js';

/** A choice among the clubs in the bag, or none (null). A retired club shows only while chosen. */
export function ClubPicker({ clubId, onChange }) {
  const { data: clubs, error, refetch } = useClubs();
  if (!clubs) {
    return error ? (
      <Banner
        icon="cloud-offline-outline"
        message="Can't load your bag. You can add the club later."
        actionLabel="Retry"
        onAction={() => refetch()}
      />
    ) : (
      <Skeleton height={88} radius={RADII.field} />
    );
  }

  const options = clubs
    .filter((club) => club.active || club.id === clubId)
    .map((club) => ({ value: club.id, label: club.label }));
  return (
    <ChipGroup
      label="Club"
      options={[...options, { value: null, label: 'No club' }]}
      value={clubId}
      onChange={onChange}
    />
  );
}

ClubPicker.propTypes = { clubId: PropTypes.string, onChange: PropTypes.func.isRequired };
