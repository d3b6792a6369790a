import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Video from 'react-native-video';
import {
  Button,
  Header,
  Screen,
  StateView,
  ThemeContext,
  THEMES,
} from '../../design-system/index.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { useMediaSource } from '../../hooks/useMediaSource.js';

const { colors } = THEMES.dark;

const styles = StyleSheet.create({
  track: {
    flex: 1,
    alignSelf: 'center',
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.heroTrack,
    overflow: 'hidden',
  },
  progress: { height: '100%', backgroundColor: colors.accent },
});

export function FlyoverScreen() {
  const { videoUrl, title } = useRoute().params;
  const isOnline = useIsOnline();
  const sourceQuery = useMediaSource(videoUrl);
  const [status, setStatus] = useState('loading');
  const [isPaused, setIsPaused] = useState(false);
  const [progress, setProgress] = useState(0);
  const hasFailed =
    status === 'failed' || sourceQuery.isError || (!isOnline && status === 'loading');

  const handleRetry = () => {
    setStatus('loading');
    sourceQuery.refetch();
  };

  const controls = (
    <>
      <Button
        label={isPaused ? 'Play' : 'Pause'}
        icon={isPaused ? 'play' : 'pause'}
        variant="hero"
        isIconOnly
        onPress={() => setIsPaused(!isPaused)}
      />
      <View style={styles.track}>
        <View style={[styles.progress, { width: `${progress * 100}%` }]} />
      </View>
    </>
  );

  return (
    <ThemeContext value={THEMES.dark}>
      <Screen
        header={<Header title={title} />}
        footer={status === 'ready' && controls}
        isScrollable={false}
      >
        {hasFailed && (
          <StateView
            icon={isOnline ? 'videocam-off-outline' : 'cloud-offline-outline'}
            title={isOnline ? "Can't play this flyover" : "You're offline"}
            message={
              isOnline
                ? "The video didn't load. Check your signal and try again."
                : 'Flyovers need a connection. Your map and scorecard still work.'
            }
            actionLabel="Retry"
            onAction={handleRetry}
          />
        )}
        {!hasFailed && sourceQuery.data && (
          <Video
            source={sourceQuery.data}
            style={StyleSheet.absoluteFill}
            resizeMode="contain"
            repeat
            muted
            mixWithOthers="mix"
            disableFocus
            paused={isPaused}
            progressUpdateInterval={100}
            onLoad={() => setStatus('ready')}
            onError={() => setStatus('failed')}
            onProgress={({ currentTime, seekableDuration }) =>
              setProgress(seekableDuration > 0 ? currentTime / seekableDuration : 0)
            }
          />
        )}
        {!hasFailed && status === 'loading' && (
          <ActivityIndicator
            size="large"
            color={colors.text}
            aria-label="Loading the flyover"
            style={StyleSheet.absoluteFill}
          />
        )}
      </Screen>
    </ThemeContext>
  );
}
