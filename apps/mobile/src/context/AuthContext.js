import { QueryClientProvider } from '@tanstack/react-query';
import PropTypes from 'prop-types';
import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { createAuthService } from '../services/authService.js';
import { createQueryClient } from '../services/queryCache.js';
import { usePlatform } from './PlatformContext.js';

const AuthContext = createContext(null);
const SessionContext = createContext(null);

/** Returns the service from `createAuthService`. */
export function useAuth() {
  return use(AuthContext);
}

/** Returns the services from `openSession`, or null when signed out. */
export function useSession() {
  return use(SessionContext);
}

export function AuthProvider({ children }) {
  const platformAdapters = usePlatform();
  const [restoreError, setRestoreError] = useState(null);
  const [authService] = useState(() => createAuthService(platformAdapters));
  const [signedOutQueryClient] = useState(createQueryClient);
  const { isRestored, session } = useStore(authService.store);

  useEffect(() => {
    authService.restoreSession().catch(setRestoreError);
    return () => {
      authService.endSession('appClosed');
    };
  }, [authService]);

  if (restoreError) {
    throw restoreError;
  }

  return (
    <AuthContext value={authService}>
      <SessionContext value={session}>
        <QueryClientProvider
          key={session?.userId}
          client={session?.queryClient ?? signedOutQueryClient}
        >
          {isRestored && children}
        </QueryClientProvider>
      </SessionContext>
    </AuthContext>
  );
}

AuthProvider.propTypes = { children: PropTypes.node.isRequired };
