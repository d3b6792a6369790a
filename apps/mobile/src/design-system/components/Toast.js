import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MOTION_DURATION_MS, RADII, SPACING } from '../tokens.js';
import { Banner } from './Banner.js';

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    borderRadius: RADII.field,
    boxShadow: '0 4px 16px #0C122059',
    pointerEvents: 'none',
  },
});

export function Toast({ message, isError }) {
  const insets = useSafeAreaInsets();

  return (
    <Animated.View
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      style={[styles.toast, { top: insets.top + SPACING.sm }]}
    >
      <Banner
        message={message}
        tone={isError ? 'error' : 'success'}
        icon={isError ? 'alert-circle' : 'checkmark-circle'}
      />
    </Animated.View>
  );
}

Toast.propTypes = { message: PropTypes.string.isRequired, isError: PropTypes.bool.isRequired };
