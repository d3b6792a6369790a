import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { BRAND_COLORS, Mascot, RADII } from '../../design-system/index.js';

const styles = StyleSheet.create({
  badge: { borderRadius: RADII.pill, backgroundColor: BRAND_COLORS.sun },
});

/** The mascot on a light circle, which keeps its navy outline visible on a hero surface. */
export function MascotBadge({ size = 60 }) {
  return (
    <View style={[styles.badge, { padding: Math.round(size / 8) }]}>
      <Mascot size={size} />
    </View>
  );
}

MascotBadge.propTypes = { size: PropTypes.number };
