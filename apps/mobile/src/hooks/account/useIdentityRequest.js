import { useState } from 'react';
import { usePlatform } from '../../context/PlatformContext.js';
import { useAction } from '../useAction.js';

/**
 * Returns the action that opens a provider's sign-in and passes its ID token to `onIdentity`,
 * unless the user cancels. The action also has `provider`, the one that was requested last.
 */
export function useIdentityRequest(onIdentity) {
  const { socialSignIn } = usePlatform();
  const [provider, setProvider] = useState(null);

  const request = useAction(
    async (requestedProvider) => {
      setProvider(requestedProvider);
      const proof = await socialSignIn.requestIdentity(requestedProvider);
      if (proof) {
        await onIdentity(proof);
      }
    },
    { isErrorInline: true },
  );

  return { ...request, provider };
}
