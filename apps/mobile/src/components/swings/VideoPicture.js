import PropTypes from 'prop-types';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { BRAND_COLORS, Button, Column, SPACING, Text } from '../../design-system/index.js';
import { useSwing, useSwingSkeleton } from '../../hooks/swings/useSwings.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useMediaSource } from '../../hooks/useMediaSource.js';
import { calculatePictureBounds } from '../../services/swings/framing.js';
import { playbackPropType, sizePropType } from './propTypes.js';
import { VideoFrame } from './VideoFrame.js';

const styles = StyleSheet.create({
  picture: { position: 'absolute' },
  failure: { paddingHorizontal: SPACING.md, paddingTop: SPACING.xl },
});

/** Loads an analyzed swing and shows its video and skeleton in a parent of the size `panel`. */
export function VideoPicture({ swingId, playback, panel, color, canCrop }) {
  const isOnline = useIsOnline();
  const { swing, query: swingQuery } = useSwing(swingId);
  const skeletonQuery = useSwingSkeleton(swingId);
  const sourceQuery = useMediaSource(swing?.videoPath);
  const [hasVideoFailed, setHasVideoFailed] = useState(false);
  const skeleton = skeletonQuery.data;
  // The cached swing can date from before the end of its analysis.
  const isAnalyzed = swing?.status === 'done';
  const failedQueries = [skeletonQuery, isAnalyzed ? sourceQuery : swingQuery].filter(
    (query) => query.isError,
  );

  const handleRetry = () => {
    setHasVideoFailed(false);
    failedQueries.forEach((query) => query.refetch());
  };

  if (hasVideoFailed || failedQueries.length > 0) {
    return (
      <Column gap="sm" align="center" justify="center" isFlexible style={styles.failure}>
        <Text variant="supporting" color="onHero" align="center">
          {isOnline ? "The video didn't load." : 'The video needs a connection.'}
        </Text>
        <Button label="Retry" variant="hero" isCompact onPress={handleRetry} />
      </Column>
    );
  }
  if (!isAnalyzed || !skeleton) {
    return (
      <ActivityIndicator
        aria-label="Loading the video"
        color={BRAND_COLORS.white}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  const bounds = calculatePictureBounds({ skeleton, phases: swing.phases, panel, canCrop });
  return (
    <View style={[styles.picture, bounds]}>
      <VideoFrame
        swing={swing}
        skeleton={skeleton}
        videoSource={sourceQuery.data}
        playback={playback}
        color={color}
        onError={() => setHasVideoFailed(true)}
      />
    </View>
  );
}

VideoPicture.propTypes = {
  swingId: PropTypes.string.isRequired,
  playback: playbackPropType.isRequired,
  panel: sizePropType.isRequired,
  color: PropTypes.string.isRequired,
  canCrop: PropTypes.bool.isRequired,
};
