import { parseJoinLink } from '@pipit/domain/events';
import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { useAuth, useSession } from '../context/AuthContext.js';

// The navigator remounts at each sign-in and sign-out, so its state cannot hold a link. The auth
// service lives as long as the app. It has no entry here until the launch URL has been read.
const pendingUrlsByAuthService = new WeakMap();

/** Opens Join Event for a `pipit://join/ID` link. A link that arrives signed out waits for sign-in. */
export function useDeepLinks(navigationRef) {
  const authService = useAuth();
  const session = useSession();

  useEffect(() => {
    function handleUrl(url) {
      pendingUrlsByAuthService.set(authService, session ? null : url);
      const eventId = url && parseJoinLink(url);
      if (session && eventId) {
        navigationRef.dispatch(StackActions.push('JoinEvent', { eventId }));
      }
    }

    if (pendingUrlsByAuthService.has(authService)) {
      handleUrl(pendingUrlsByAuthService.get(authService));
    } else {
      Linking.getInitialURL().then(handleUrl);
    }
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [authService, session, navigationRef]);
}
