import Slider from '@react-native-community/slider';
import { Platform, View } from 'react-native';
import { useStore } from 'zustand';
import {
  Badge,
  Button,
  Column,
  createStyleHook,
  Row,
  SPACING,
  TOUCH_SIZE,
  Touchable,
  useTheme,
} from '../../design-system/index.js';
import { playbackPropType } from './propTypes.js';

const THUMB_SIZE = 24;
// The distance from the slider's edge to the center of its thumb at either end.
const TRACK_INSET = Platform.OS === 'android' ? 16 : THUMB_SIZE / 2;
// Half a frame at 120 fps. Without a step, Android divides the whole swing into only 128.
const STEP_MS = 4;
const SPEED_LABELS = { 0.125: '⅛×', 0.25: '¼×', 0.5: '½×', 1: '1×' };

const useStyles = createStyleHook(({ colors }) => ({
  bar: { paddingLeft: SPACING.xs, paddingRight: SPACING.sm, paddingTop: SPACING.xs },
  slider: { height: TOUCH_SIZE },
  ticks: { position: 'absolute', left: TRACK_INSET, right: TRACK_INSET, height: 12 },
  tick: {
    position: 'absolute',
    width: 2,
    height: '100%',
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.textSecondary,
  },
  speed: { width: TOUCH_SIZE, height: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
}));

/** Play and pause, the slider with a tick at each phase, and the speed. */
export function PlaybackBar({ playback }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { timeMs, isPlaying, speed } = useStore(playback.store);
  const { phases } = playback;
  const [startMs, endMs] = [phases[0].frameMs, phases.at(-1).frameMs];

  return (
    <Row style={styles.bar}>
      <Button
        label={isPlaying ? 'Pause' : 'Play'}
        icon={isPlaying ? 'pause' : 'play'}
        variant="plain"
        isIconOnly
        onPress={isPlaying ? playback.pause : playback.play}
      />
      <Column justify="center" isFlexible>
        <View style={styles.ticks}>
          {phases.map(({ name, frameMs }) => (
            <View
              key={name}
              style={[styles.tick, { left: `${(100 * (frameMs - startMs)) / (endMs - startMs)}%` }]}
            />
          ))}
        </View>
        <Slider
          accessibilityLabel="Swing position"
          minimumValue={startMs}
          maximumValue={endMs}
          value={timeMs}
          step={STEP_MS}
          tapToSeek
          thumbSize={THUMB_SIZE}
          thumbTintColor={colors.text}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          style={styles.slider}
          onSlidingStart={playback.pause}
          onValueChange={playback.pauseAt}
        />
      </Column>
      <Touchable
        aria-label={`Speed: ${SPEED_LABELS[speed]}`}
        style={styles.speed}
        onPress={playback.selectNextSpeed}
      >
        <Badge label={SPEED_LABELS[speed]} />
      </Touchable>
    </Row>
  );
}

PlaybackBar.propTypes = { playback: playbackPropType.isRequired };
