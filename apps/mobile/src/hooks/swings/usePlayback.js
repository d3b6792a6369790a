import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { createPlayback } from '../../services/swings/playback.js';

/** Returns the playback of `phases`, paused at the first one that has an improvement point. */
export function usePlayback(phases) {
  const [playback] = useState(() => {
    const firstIssueIndex = phases.findIndex((phase) => phase.issues.length > 0);
    return createPlayback(phases, Math.max(0, firstIssueIndex));
  });

  useFocusEffect(useCallback(() => playback.pause, [playback]));
  return playback;
}
