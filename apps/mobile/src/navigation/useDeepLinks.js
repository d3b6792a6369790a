import { parseJoinLink } from '@pipit/domain/events';
import { StackActions } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Linking } from 'react-native';
import { useSession } from '../context/AuthContext.js';

/** Opens Join Event for a `pipit://join/ID` link. A link that arrives signed out waits for sign-in. */
export function useDeepLinks(navigationRef) {
  const session = useSession();
  const [link, setLink] = useState(null);
  const openedLinkRef = useRef(null);

  useEffect(() => {
    function handleUrl(url) {
      const eventId = parseJoinLink(url ?? '');
      if (eventId) {
        setLink({ eventId });
      }
    }

    Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (session && link !== openedLinkRef.current) {
      openedLinkRef.current = link;
      navigationRef.dispatch(StackActions.push('JoinEvent', link));
    }
  }, [session, link, navigationRef]);
}
