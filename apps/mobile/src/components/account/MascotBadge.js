import { StyleSheet, View } from 'react-native';
import { BRAND_COLORS, Mascot, RADII, SPACING } from '../../design-system/index.js';

const styles = StyleSheet.create({
  badge: { padding: SPACING.sm, borderRadius: RADII.pill, backgroundColor: BRAND_COLORS.sun },
});

/** The mascot on a light circle, which keeps its navy outline visible on a hero surface. */
export function MascotBadge() {
  return (
    <View style={styles.badge}>
      <Mascot size={60} />
    </View>
  );
}
