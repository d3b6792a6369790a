import { useCallback, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

// Android shows the first frame at or after a seek's time, and iOS the last one at or before it.
const SEEK_OFFSET_MS = Platform.OS === 'android' ? -2 : 2;
// Neither platform reports every seek: iOS skips one to its current time, and Android reports one
// only when buffering ends.
const SEEK_TIMEOUT_MS = 1000;

/**
 * Keeps a paused `Video` that has `videoProps` on the frame nearest to `timeMs`. A new seek would
 * cancel the running one before it drew anything, so each waits for the last. `shownTimeMs` is the
 * time of the frame on screen, or null before the first.
 */
export function useVideoFrame(timeMs, frameRate) {
  const videoRef = useRef(null);
  const runningSeekRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [shownTimeMs, setShownTimeMs] = useState(null);
  const frameDurationMs = 1000 / frameRate;
  const frameMs = Math.round(timeMs / frameDurationMs) * frameDurationMs;

  const completeSeek = useCallback(() => {
    const seek = runningSeekRef.current;
    if (seek) {
      runningSeekRef.current = null;
      clearTimeout(seek.timer);
      setShownTimeMs(seek.frameMs);
    }
  }, []);

  useEffect(() => {
    if (isLoaded && !runningSeekRef.current && frameMs !== shownTimeMs) {
      runningSeekRef.current = { frameMs, timer: setTimeout(completeSeek, SEEK_TIMEOUT_MS) };
      videoRef.current.seek(Math.max(0, frameMs + SEEK_OFFSET_MS) / 1000, 0);
    }
  }, [isLoaded, frameMs, shownTimeMs, completeSeek]);

  useEffect(() => () => clearTimeout(runningSeekRef.current?.timer), []);

  return {
    shownTimeMs,
    videoProps: { ref: videoRef, onLoad: () => setIsLoaded(true), onSeek: completeSeek },
  };
}
