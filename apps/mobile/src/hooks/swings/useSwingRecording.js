import { MAX_SWING_DURATION_MS } from '@pipit/domain/swings';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useFeedback } from '../../context/FeedbackContext.js';
import { AppError } from '../../services/errors.js';

const MESSAGES = {
  RECORDING_FAILED: "Couldn't record. Check that your phone has free space and try again.",
};

/**
 * Counts down, records with `camera` from `useCamera`, and calls `onRecorded({ uri, mimeType })`.
 * `remainingSeconds` is null while idle and 0 while recording. An interrupted camera cancels both.
 */
export function useSwingRecording(camera, onRecorded) {
  const { showError } = useFeedback();
  const recordingPromiseRef = useRef(null);
  const [remainingSeconds, setRemainingSeconds] = useState(null);
  const [hasRecordingBegun, setHasRecordingBegun] = useState(false);
  const isRecording = remainingSeconds === 0;

  if (remainingSeconds !== null && !camera.isReady) {
    setRemainingSeconds(null);
  }

  function handleFailure(cause) {
    setRemainingSeconds(null);
    showError(new AppError('RECORDING_FAILED', 'Cannot record a video', { cause }), MESSAGES);
  }

  const recordClip = useEffectEvent((signal) => {
    recordingPromiseRef.current = camera.startRecording({ maxDurationMs: MAX_SWING_DURATION_MS });
    recordingPromiseRef.current
      .then((recording) => {
        setHasRecordingBegun(!signal.aborted);
        return recording.result;
      })
      .then((clip) => {
        if (!signal.aborted) {
          setRemainingSeconds(null);
          onRecorded(clip);
        }
      }, handleFailure);
  });

  useEffect(() => {
    if (!remainingSeconds) {
      return undefined;
    }
    const timer = setTimeout(() => setRemainingSeconds(remainingSeconds - 1), 1000);
    return () => clearTimeout(timer);
  }, [remainingSeconds]);

  useEffect(() => {
    if (!isRecording) {
      return undefined;
    }
    const abortController = new AbortController();
    recordClip(abortController.signal);
    return () => {
      abortController.abort();
      setHasRecordingBegun(false);
      // Cancelling an ended recording changes nothing, and `recordClip` reports a failed one.
      recordingPromiseRef.current.then((recording) => recording.cancel()).catch(() => {});
    };
  }, [isRecording]);

  return {
    // The last second lasts until the camera records, or a prompt swing would lose its address.
    remainingSeconds: isRecording && !hasRecordingBegun ? 1 : remainingSeconds,
    startCountdown: setRemainingSeconds,
    cancelCountdown: () => setRemainingSeconds(null),
    stopRecording: () =>
      recordingPromiseRef.current.then((recording) => recording.stop()).catch(handleFailure),
  };
}
