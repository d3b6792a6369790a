import { alignSwingTime, findNearestPhaseIndex, MAX_SWING_DURATION_MS } from '@pipit/domain/swings';
import PropTypes from 'prop-types';
import { memo, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import Video from 'react-native-video';
import { useStore } from 'zustand';
import { useVideoFrame } from '../../hooks/swings/useVideoFrame.js';
import { PoseFigure } from './PoseFigure.js';
import { playbackPropType, skeletonPropType, swingPropType } from './propTypes.js';
import { StillImage } from './StillImage.js';

// Without a back buffer, Android downloads the video again for each backward seek.
const BUFFER_CONFIG = { backBufferDurationMs: MAX_SWING_DURATION_MS };

const MemoizedStillImage = memo(StillImage);

/**
 * The frame of `swing` that matches the time of `playback`, with the skeleton of the frame that is
 * actually on screen. A still covers the video at each phase, and until the video has a frame.
 */
export function VideoFrame({ swing, skeleton, videoSource, playback, color, onError }) {
  const { phases } = swing;
  const timeMs = useStore(playback.store, (state) =>
    alignSwingTime(state.timeMs, playback.phases, phases),
  );
  const { shownTimeMs, videoProps } = useVideoFrame(timeMs, swing.video.frameRate);
  const source = useMemo(() => ({ ...videoSource, bufferConfig: BUFFER_CONFIG }), [videoSource]);
  const nearestPhase = phases[findNearestPhaseIndex(phases, timeMs)];
  const isStillShown = shownTimeMs === null || timeMs === nearestPhase.frameMs;

  return (
    <>
      {videoSource && (
        <Video
          testID={swing.videoPath}
          source={source}
          style={StyleSheet.absoluteFill}
          resizeMode="contain"
          paused
          muted
          mixWithOthers="mix"
          disableFocus
          onError={onError}
          {...videoProps}
        />
      )}
      {phases.map((phase) => (
        <MemoizedStillImage
          key={phase.name}
          stillPath={phase.stillPath}
          isHidden={!isStillShown || phase !== nearestPhase}
        />
      ))}
      <PoseFigure
        skeleton={skeleton}
        timeMs={isStillShown ? nearestPhase.frameMs : shownTimeMs}
        addressMs={phases[0].frameMs}
        color={color}
      />
    </>
  );
}

VideoFrame.propTypes = {
  swing: swingPropType.isRequired,
  skeleton: skeletonPropType.isRequired,
  videoSource: PropTypes.shape({ uri: PropTypes.string }),
  playback: playbackPropType.isRequired,
  color: PropTypes.string.isRequired,
  onError: PropTypes.func.isRequired,
};
