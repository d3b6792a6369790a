import PropTypes from 'prop-types';
import { useState } from 'react';
import { useSession } from '../../context/AuthContext.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import { usePlatform } from '../../context/PlatformContext.js';
import { Button, Icon, ListRow, Sheet, Text } from '../../design-system/index.js';
import { useAction } from '../../hooks/useAction.js';
import { ACCOUNT_ERROR_MESSAGES, PROVIDER_LABELS } from '../account/accountText.js';
import { Reauthentication } from '../account/Reauthentication.js';

/** One provider, with its linked `identity` if there is one. `onChange` follows a link or unlink. */
export function IdentityRow({ provider, identity, canUnlink, onChange }) {
  const { api } = useSession();
  const { socialSignIn } = usePlatform();
  const { askConfirmation, showToast } = useFeedback();
  const [isLinking, setIsLinking] = useState(false);
  const label = PROVIDER_LABELS[provider];

  const linkIdentity = async (reauthentication) => {
    const proof = await socialSignIn.requestIdentity(provider);
    if (proof) {
      await api.post('/me/identities', { ...proof, reauthentication });
      await onChange();
      setIsLinking(false);
      showToast(`You can now sign in with ${label}`);
    }
  };

  const unlink = useAction(
    async () => {
      const isConfirmed = await askConfirmation({
        title: `Unlink ${label}?`,
        message: `${label} will no longer sign you in to this account. Your rounds stay here.`,
        confirmLabel: 'Unlink',
        isDestructive: true,
      });
      if (isConfirmed) {
        await api.delete(`/me/identities/${provider}`);
        await onChange();
      }
    },
    { messages: ACCOUNT_ERROR_MESSAGES },
  );

  const action = identity
    ? { label: 'Unlink', variant: 'dangerLink', isLoading: unlink.isRunning, onPress: unlink.run }
    : { label: 'Link', variant: 'link', onPress: () => setIsLinking(true) };

  return (
    <>
      <ListRow
        title={label}
        subtitle={identity ? (identity.email ?? 'Linked') : 'Not linked'}
        leading={<Icon name={`logo-${provider}`} size={24} />}
        trailing={
          identity && !canUnlink ? (
            <Icon name="checkmark-circle" color="success" />
          ) : (
            <Button {...action} aria-label={`${action.label} ${label}`} isCompact />
          )
        }
      />
      {isLinking && (
        <Sheet title={`Link ${label}`} onClose={() => setIsLinking(false)}>
          <Text color="textSecondary">{`First confirm it's you. Then choose your ${label} account.`}</Text>
          <Reauthentication actionLabel="Continue" onConfirm={linkIdentity} />
        </Sheet>
      )}
    </>
  );
}

IdentityRow.propTypes = {
  provider: PropTypes.oneOf(Object.keys(PROVIDER_LABELS)).isRequired,
  identity: PropTypes.shape({ email: PropTypes.string }),
  canUnlink: PropTypes.bool.isRequired,
  onChange: PropTypes.func.isRequired,
};
