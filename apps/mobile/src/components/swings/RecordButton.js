import PropTypes from 'prop-types';
import { View } from 'react-native';
import { createStyleHook, RADII, Touchable } from '../../design-system/index.js';

const useStyles = createStyleHook(({ colors }) => ({
  ring: { borderWidth: 4, borderRadius: RADII.pill, borderColor: colors.onHero },
  disc: { width: 60, height: 60, margin: 3, borderRadius: 30, backgroundColor: colors.accent },
  square: { width: 30, height: 30, margin: 18, borderRadius: 6, backgroundColor: colors.accent },
}));

/** A camera's record button, which turns into a stop button while `isActive`. */
export function RecordButton({ label, isActive = false, ...props }) {
  const styles = useStyles();

  return (
    <Touchable aria-label={label} style={styles.ring} {...props}>
      <View style={isActive ? styles.square : styles.disc} />
    </Touchable>
  );
}

RecordButton.propTypes = { label: PropTypes.string.isRequired, isActive: PropTypes.bool };
