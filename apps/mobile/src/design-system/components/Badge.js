import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import { TONES } from '../themes.js';
import { useTheme } from '../theming.js';
import { FONTS, RADII, SPACING } from '../tokens.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

const styles = StyleSheet.create({
  badge: {
    borderRadius: RADII.badge,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    flexShrink: 1,
  },
  label: { fontFamily: FONTS.semibold, flexShrink: 1 },
});

export function Badge({ label, icon, tone = 'neutral' }) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="caption" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

Badge.propTypes = {
  label: PropTypes.string.isRequired,
  icon: PropTypes.string,
  tone: PropTypes.oneOf(Object.keys(TONES)),
};
