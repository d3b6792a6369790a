import PropTypes from 'prop-types';
import { Banner } from '../../design-system/index.js';
import { getErrorMessage } from '../../utils/errorMessages.js';
import { errorPropType } from '../propTypes.js';

/** Explains `error`, if there is one. `messages` adds error messages by code. */
export function ErrorBanner({ error, messages, onRetry }) {
  return error ? (
    <Banner
      tone="error"
      message={getErrorMessage(error, messages)}
      actionLabel="Retry"
      onAction={onRetry}
    />
  ) : null;
}

ErrorBanner.propTypes = {
  error: errorPropType,
  messages: PropTypes.objectOf(PropTypes.string),
  onRetry: PropTypes.func,
};
