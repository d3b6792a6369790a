import { useEffect, useState } from 'react';
import { useSession } from '../../context/AuthContext.js';
import { useLocationTracking } from '../useLocation.js';

const MAX_AGE_MS = 5 * 60 * 1000;

/** Returns the first recent `{ lat, lng }`, or null until there is one, and then stops the GPS. */
export function useFirstPosition() {
  const { store } = useSession().locationTracker;
  const [firstPosition, setFirstPosition] = useState(null);

  useEffect(() => {
    const acceptPosition = ({ position }) => {
      if (position && Date.now() - position.timestampMs < MAX_AGE_MS) {
        setFirstPosition((current) => current ?? { lat: position.lat, lng: position.lng });
      }
    };
    return store.subscribe(acceptPosition);
  }, [store]);
  useLocationTracking({ isEnabled: firstPosition === null });

  return firstPosition;
}
