import PropTypes from 'prop-types';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { BRAND_COLORS, Column, createStyleHook, Figure, Text } from '../../design-system/index.js';
import { AUDIBLE_COUNTDOWN_SECONDS, RecordingSound } from './RecordingSound.js';

const useStyles = createStyleHook(({ colors }) => ({
  // The golfer lines up with the guide during the countdown, so the picture is only lightly dimmed.
  countdown: { backgroundColor: `${BRAND_COLORS.navy}59` },
  shadow: {
    textShadowColor: BRAND_COLORS.navy,
    textShadowOffset: { width: 0, height: 2 },
    textShadowRadius: 8,
  },
  recording: { borderWidth: 12, borderColor: colors.accent },
  banner: { backgroundColor: colors.accent },
}));

/** The countdown and then the signal to swing, over a viewfinder, seen and heard from the ball. */
export function RecordingCue({ remainingSeconds }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();

  return remainingSeconds > 0 ? (
    <Column align="center" justify="center" style={[StyleSheet.absoluteFill, styles.countdown]}>
      <Figure
        size={Math.min(width * 0.7, height * 0.3)}
        color="onHero"
        role="timer"
        style={styles.shadow}
        allowFontScaling={false}
      >
        {remainingSeconds}
      </Figure>
      <Text variant="title" style={styles.shadow} color="onHero" align="center">
        Take your stance
      </Text>
      {remainingSeconds <= AUDIBLE_COUNTDOWN_SECONDS && <RecordingSound name="countdown" />}
    </Column>
  ) : (
    <Column style={[StyleSheet.absoluteFill, styles.recording]}>
      <Figure
        size={Math.min(width * 0.24, height * 0.1)}
        color="onAccent"
        align="center"
        role="alert"
        allowFontScaling={false}
        style={styles.banner}
      >
        SWING
      </Figure>
      <RecordingSound name="start" />
    </Column>
  );
}

RecordingCue.propTypes = { remainingSeconds: PropTypes.number.isRequired };
