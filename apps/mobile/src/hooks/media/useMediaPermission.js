import { useEffect, useState } from 'react';
import { useSession } from '../../context/AuthContext.js';

/**
 * Asks for the permission of the camera or photo library `adapter`, and checks it again on each
 * return from Settings. Returns 'granted', 'limited' or 'denied', or null until the user answers.
 */
export function useMediaPermission(adapter, mediaType) {
  const { deviceState } = useSession();
  const [permission, setPermission] = useState(null);
  const isAnswered = permission !== null;

  useEffect(() => {
    // With limited access, a request would open Android's selection dialog on every visit.
    adapter
      .checkPermission(mediaType)
      .then((status) => (status === 'denied' ? adapter.requestPermission(mediaType) : status))
      .then(setPermission, () => setPermission('denied'));
  }, [adapter, mediaType]);

  useEffect(() => {
    if (!isAnswered) {
      return undefined;
    }
    return deviceState.subscribeToResume(async () =>
      setPermission(await adapter.checkPermission(mediaType)),
    );
  }, [adapter, deviceState, isAnswered, mediaType]);

  return permission;
}
