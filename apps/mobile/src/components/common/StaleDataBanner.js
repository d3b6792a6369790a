import PropTypes from 'prop-types';
import { View } from 'react-native';
import { Banner, SPACING } from '../../design-system/index.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { formatTimestamp } from '../../utils/dates.js';
import { queryPropType } from '../propTypes.js';

/** Says how old a query's data is while it cannot be refreshed. `subject` names it: "your rounds". */
export function StaleDataBanner({ query, subject, isListHeader = false }) {
  const isOnline = useIsOnline();
  if (query.data === undefined || (isOnline && !query.error)) {
    return null;
  }

  const source = query.dataUpdatedAt
    ? `as of ${formatTimestamp(query.dataUpdatedAt)}`
    : 'saved on this phone';
  return (
    <View style={isListHeader && { marginBottom: SPACING.md }}>
      <Banner
        icon="cloud-offline-outline"
        message={`${isOnline ? "Can't reach Pipit" : 'Offline'}. Showing ${subject} ${source}.`}
        actionLabel="Retry"
        onAction={isOnline ? () => query.refetch() : undefined}
      />
    </View>
  );
}

StaleDataBanner.propTypes = {
  query: queryPropType.isRequired,
  subject: PropTypes.string.isRequired,
  isListHeader: PropTypes.bool,
};
