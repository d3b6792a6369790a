import PropTypes from 'prop-types';
import { Badge } from '../../design-system/index.js';
import { useOutbox } from '../../hooks/useOutbox.js';

const BADGES = {
  synced: { label: 'Synced', icon: 'checkmark-circle', tone: 'success' },
  pending: { label: 'Saved on this phone', icon: 'phone-portrait-outline', tone: 'neutral' },
  rejected: { label: 'Saved on this phone', icon: 'alert-circle', tone: 'warning' },
};

/** Says whether everything in the outbox group `groupId` has reached the server. */
export function SyncBadge({ groupId, isHiddenWhenSynced = false }) {
  const status = useOutbox(({ entries }) => {
    const groupEntries = entries.filter((entry) => entry.groupId === groupId);
    if (groupEntries.length === 0) {
      return 'synced';
    }
    return groupEntries.some((entry) => entry.rejection) ? 'rejected' : 'pending';
  });

  return status === 'synced' && isHiddenWhenSynced ? null : <Badge {...BADGES[status]} />;
}

SyncBadge.propTypes = { groupId: PropTypes.string.isRequired, isHiddenWhenSynced: PropTypes.bool };
