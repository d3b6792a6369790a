import { useQuery } from '@tanstack/react-query';
import { useAuth } from '../context/AuthContext.js';

const RETRY_INTERVAL_MS = 5000;

const NO_CAPABILITIES = {
  hasPasswordReset: false,
  socialProviders: [],
  hasBookingProvider: false,
  supportEmail: null,
};

/** Returns the server's optional capabilities. All are off until the server has answered once. */
export function useServerConfig() {
  const { publicApi } = useAuth();
  const { data = NO_CAPABILITIES } = useQuery({
    queryKey: ['/config'],
    queryFn: () => publicApi.get('/config'),
    // Signed out, nothing reports a reconnection, and an Apple or Google user needs their button.
    refetchInterval: (query) => (query.state.data ? false : RETRY_INTERVAL_MS),
    refetchIntervalInBackground: true,
  });
  return data;
}
