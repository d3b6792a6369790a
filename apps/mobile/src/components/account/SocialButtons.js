import PropTypes from 'prop-types';
import { Button, Column, useTheme } from '../../design-system/index.js';
import { useIdentityRequest } from '../../hooks/account/useIdentityRequest.js';
import { ErrorBanner } from '../common/ErrorBanner.js';
import { ACCOUNT_ERROR_MESSAGES, PROVIDER_LABELS } from './accountText.js';

/** Apple's guidelines ask for a black button on a light screen and a white one on a dark screen. */
function getAppearance(provider, isDark) {
  if (provider !== 'apple') {
    return { variant: 'secondary' };
  }
  return isDark
    ? { variant: 'accent', style: { backgroundColor: 'white' } }
    : { variant: 'hero', style: { backgroundColor: 'black' } };
}

/** A button for each of `providers`. `onIdentity` receives the ID token; its failure shows here. */
export function SocialButtons({ providers, onIdentity }) {
  const { isDark } = useTheme();
  const request = useIdentityRequest(onIdentity);
  const canRetry = request.error?.status !== 409;

  return (
    <Column gap="sm">
      <ErrorBanner
        error={request.error}
        messages={ACCOUNT_ERROR_MESSAGES}
        onRetry={canRetry ? () => request.run(request.provider) : undefined}
      />
      {providers.map((provider) => (
        <Button
          key={provider}
          label={`Continue with ${PROVIDER_LABELS[provider]}`}
          icon={`logo-${provider}`}
          {...getAppearance(provider, isDark)}
          isLoading={request.isRunning && request.provider === provider}
          onPress={() => request.run(provider)}
        />
      ))}
    </Column>
  );
}

SocialButtons.propTypes = {
  providers: PropTypes.arrayOf(PropTypes.string).isRequired,
  onIdentity: PropTypes.func.isRequired,
};
