import PropTypes from 'prop-types';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import {
  createStyleHook,
  RADII,
  SPACING,
  Text,
  Touchable,
  useTheme,
} from '../../design-system/index.js';
import { formatCount } from '../../utils/format.js';

const useStyles = createStyleHook(({ colors }) => ({
  tile: { flex: 1, backgroundColor: colors.surfaceMuted },
  duration: {
    position: 'absolute',
    right: SPACING.xs,
    bottom: SPACING.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADII.badge,
    backgroundColor: colors.mapPanel,
  },
  scrim: { backgroundColor: colors.scrim },
}));

function formatClipLength(seconds) {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** The thumbnail of a library `asset`, with its length if it is a video. */
export function LibraryTile({ asset, number, isLoading, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isVideo = asset.durationMs !== null;
  const seconds = Math.round(asset.durationMs / 1000);

  return (
    <Touchable
      aria-label={
        isVideo ? `Video ${number}, ${formatCount(seconds, 'second')}` : `Photo ${number}`
      }
      aria-busy={isLoading}
      style={styles.tile}
      onPress={onPress}
    >
      <Image source={{ uri: asset.uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      {isVideo && (
        <View style={styles.duration}>
          <Text variant="caption" color="onHero">
            {formatClipLength(seconds)}
          </Text>
        </View>
      )}
      {isLoading && (
        <ActivityIndicator color={colors.onHero} style={[StyleSheet.absoluteFill, styles.scrim]} />
      )}
    </Touchable>
  );
}

LibraryTile.propTypes = {
  asset: PropTypes.shape({ uri: PropTypes.string, durationMs: PropTypes.number }).isRequired,
  number: PropTypes.number.isRequired,
  isLoading: PropTypes.bool.isRequired,
  onPress: PropTypes.func.isRequired,
};
