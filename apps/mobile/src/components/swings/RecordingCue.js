import PropTypes from 'prop-types';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column, createStyleHook, Figure, Text } from '../../design-system/index.js';

const useStyles = createStyleHook(({ colors }) => ({
  countdown: { backgroundColor: colors.scrim },
  recording: { borderWidth: 12, borderColor: colors.accent },
  banner: { backgroundColor: colors.accent },
}));

/** The countdown and then the signal to swing, over a viewfinder, sized to be read from the ball. */
export function RecordingCue({ remainingSeconds }) {
  const styles = useStyles();
  const { width } = useWindowDimensions();

  return remainingSeconds > 0 ? (
    <Column align="center" justify="center" style={[StyleSheet.absoluteFill, styles.countdown]}>
      <Figure size={width * 0.7} color="onHero" role="timer" allowFontScaling={false}>
        {remainingSeconds}
      </Figure>
      <Text variant="title" color="onHero" align="center">
        Take your stance
      </Text>
    </Column>
  ) : (
    <Column style={[StyleSheet.absoluteFill, styles.recording]}>
      <Figure
        size={width * 0.24}
        color="onAccent"
        align="center"
        role="alert"
        allowFontScaling={false}
        style={styles.banner}
      >
        SWING
      </Figure>
    </Column>
  );
}

RecordingCue.propTypes = { remainingSeconds: PropTypes.number.isRequired };
