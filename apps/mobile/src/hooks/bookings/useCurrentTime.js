import { useEffect, useState } from 'react';
import { useSession } from '../../context/AuthContext.js';

const UPDATE_INTERVAL_MS = 60_000;

/** Returns the current Date, updated each minute and whenever the app resumes. */
export function useCurrentTime() {
  const { deviceState } = useSession();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateTime = () => setNow(new Date());
    const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const unsubscribe = deviceState.subscribeToResume(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [deviceState]);

  return now;
}
