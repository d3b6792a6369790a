import PropTypes from 'prop-types';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Banner } from '../../design-system/index.js';
import { getErrorMessage } from '../../utils/errorMessages.js';
import { errorPropType } from '../propTypes.js';

/** Explains `error`, if there is one. `messages` adds error messages by code. */
export function ErrorBanner({ error, messages, onRetry }) {
  const message = error && getErrorMessage(error, messages);

  // iOS has no live regions, so VoiceOver would not read the banner.
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <Banner tone="error" message={message} actionLabel="Retry" onAction={onRetry} />
  ) : null;
}

ErrorBanner.propTypes = {
  error: errorPropType,
  messages: PropTypes.objectOf(PropTypes.string),
  onRetry: PropTypes.func,
};
