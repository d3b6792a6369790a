import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SPACING } from '../tokens.js';
import { Banner } from './Banner.js';
import { FadeIn } from './FadeIn.js';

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
    <FadeIn style={[styles.toast, { top: insets.top + SPACING.sm }]}>
      <Banner
        message={message}
        tone={isError ? 'error' : 'success'}
        icon={isError ? 'alert-circle' : 'checkmark-circle'}
      />
    </FadeIn>
  );
}

Toast.propTypes = { message: PropTypes.string.isRequired, isError: PropTypes.bool.isRequired };
