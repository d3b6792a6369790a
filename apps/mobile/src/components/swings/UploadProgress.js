import PropTypes from 'prop-types';
import { View } from 'react-native';
import { createStyleHook, RADII } from '../../design-system/index.js';

const useStyles = createStyleHook(({ colors }) => ({
  track: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.surfaceMuted },
  progress: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.primary },
}));

/** A bar for `progress`, the fraction of a clip that has been sent. */
export function UploadProgress({ progress }) {
  const styles = useStyles();
  const percent = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label="Upload"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.progress, { width: `${percent}%` }]} />
    </View>
  );
}

UploadProgress.propTypes = { progress: PropTypes.number.isRequired };
