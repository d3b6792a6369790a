import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../../context/AuthContext.js';
import { usePlatform } from '../../context/PlatformContext.js';
import { useMediaPermission } from './useMediaPermission.js';

function getCameraStatus(positions, permission, sessionStatus) {
  if (positions?.length === 0) {
    return 'missing';
  }
  if (!positions || !permission) {
    return 'checking';
  }
  return permission === 'denied' ? 'denied' : sessionStatus;
}

/**
 * Returns the camera for `mediaType`, 'photo' or 'video', which a `Viewfinder` shows. It runs while
 * its screen has focus and the app is in the foreground.
 * - `status` is 'checking', 'missing', 'denied', 'starting', 'ready' or 'failed'.
 * - `isUnavailable` is true while the viewfinder shows an explanation in place of the picture.
 * - `takePhoto` and `startRecording` are those of the camera adapter, and need `isReady`.
 * - `switchPosition` changes between the back and front cameras, if `canSwitchPosition`.
 */
export function useCamera(mediaType) {
  const { camera } = usePlatform();
  const permission = useMediaPermission(camera);
  const isFocused = useIsFocused();
  const isForeground = useStore(useSession().deviceState.store, (state) => state.isForeground);
  const viewRef = useRef(null);
  // The first position is the one in use.
  const [positions, setPositions] = useState(null);
  const [sessionStatus, setSessionStatus] = useState('starting');
  const status = getCameraStatus(positions, permission, sessionStatus);

  useEffect(() => {
    camera.listPositions().then(setPositions, () => setPositions([]));
  }, [camera]);

  return {
    status,
    isReady: status === 'ready',
    isUnavailable: ['missing', 'denied', 'failed'].includes(status),
    position: positions?.[0],
    canSwitchPosition: positions?.length > 1,
    switchPosition: () => setPositions([...positions].reverse()),
    restartSession: () => setSessionStatus('starting'),
    takePhoto: () => viewRef.current.takePhoto(),
    startRecording: (options) => viewRef.current.startRecording(options),
    View: mediaType === 'photo' ? camera.PhotoCamera : camera.VideoCamera,
    viewProps: {
      ref: viewRef,
      position: positions?.[0],
      isActive: isFocused && isForeground,
      onStarted: () => setSessionStatus('ready'),
      onStopped: () => setSessionStatus((current) => (current === 'ready' ? 'starting' : current)),
      onError: () => setSessionStatus('failed'),
    },
  };
}
