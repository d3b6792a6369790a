import PropTypes from 'prop-types';
import { ListSkeleton, StateView } from '../../design-system/index.js';
import { getErrorMessage } from '../../utils/errorMessages.js';
import { queryPropType } from '../propTypes.js';

/** Stands in for a query that has no data: its error with Retry, or else the skeleton in `children`. */
export function QueryFallback({ query, errorTitle, children = <ListSkeleton /> }) {
  if (!query.error) {
    return children;
  }

  return (
    <StateView
      icon={query.error.code === 'NETWORK_ERROR' ? 'cloud-offline-outline' : 'alert'}
      title={errorTitle}
      message={getErrorMessage(query.error)}
      actionLabel="Retry"
      onAction={() => query.refetch()}
    />
  );
}

QueryFallback.propTypes = {
  query: queryPropType.isRequired,
  errorTitle: PropTypes.string.isRequired,
  children: PropTypes.node,
};
