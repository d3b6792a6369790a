import { currentPasswordSchema } from '@pipit/domain/accounts';
import PropTypes from 'prop-types';
import { z } from 'zod';
import { Banner, Button, RADII, Skeleton } from '../../design-system/index.js';
import { useSocialProviders } from '../../hooks/account/useSocialProviders.js';
import { useApiQuery } from '../../hooks/useApiQuery.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useUser } from '../../hooks/useUser.js';
import { ErrorBanner } from '../common/ErrorBanner.js';
import { PasswordField } from './AccountFields.js';
import { ACCOUNT_ERROR_MESSAGES } from './accountText.js';
import { SocialButtons } from './SocialButtons.js';

const formSchema = z.object({ password: currentPasswordSchema });

function PasswordForm({ actionLabel, isDestructive = false, onConfirm }) {
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: { password: '' },
    onSubmit: onConfirm,
  });

  return (
    <>
      <PasswordField control={form.control} onSubmitEditing={form.submitForm} />
      <ErrorBanner error={form.submitError} messages={ACCOUNT_ERROR_MESSAGES} />
      <Button
        label={actionLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}

PasswordForm.propTypes = {
  actionLabel: PropTypes.string.isRequired,
  isDestructive: PropTypes.bool,
  onConfirm: PropTypes.func.isRequired,
};

function LinkedProviderButtons({ onConfirm }) {
  const availableProviders = useSocialProviders();
  const identities = useApiQuery('/me/identities');

  if (!identities.data) {
    return identities.error ? (
      <ErrorBanner error={identities.error} onRetry={() => identities.refetch()} />
    ) : (
      <Skeleton height={52} radius={RADII.button} />
    );
  }

  const providers = identities.data.items
    .map((identity) => identity.provider)
    .filter((provider) => availableProviders.includes(provider));
  return providers.length > 0 ? (
    <SocialButtons providers={providers} onIdentity={onConfirm} />
  ) : (
    <Banner
      tone="warning"
      message="The sign-in you linked isn't available on this phone right now."
    />
  );
}

LinkedProviderButtons.propTypes = { onConfirm: PropTypes.func.isRequired };

/**
 * Asks for the user's password, or for a linked provider if they have none, and passes the API's
 * reauthentication body to `onConfirm`. It takes the props of `PasswordForm`.
 */
export function Reauthentication(props) {
  return useUser().hasPassword ? <PasswordForm {...props} /> : <LinkedProviderButtons {...props} />;
}
