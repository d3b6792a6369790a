import { useQuery } from '@tanstack/react-query';
import { useAuth } from '../context/AuthContext.js';

const NO_CAPABILITIES = { hasPasswordReset: false, socialProviders: [], hasBookingProvider: false };

/** Returns the server's optional capabilities. All are off until the server has answered once. */
export function useServerConfig() {
  const { publicApi } = useAuth();
  return (
    useQuery({ queryKey: ['/config'], queryFn: () => publicApi.get('/config') }).data ??
    NO_CAPABILITIES
  );
}
