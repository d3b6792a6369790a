import { usePlatform } from '../../context/PlatformContext.js';
import { useServerConfig } from '../useServerConfig.js';

/** Returns the social providers that both this phone and the server offer. */
export function useSocialProviders() {
  const { socialSignIn } = usePlatform();
  const { socialProviders } = useServerConfig();
  return socialSignIn.providers.filter((provider) => socialProviders.includes(provider));
}
