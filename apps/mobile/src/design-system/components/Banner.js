import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import { TONES } from '../themes.js';
import { useTheme } from '../theming.js';
import { RADII, SPACING, TOUCH_SIZE } from '../tokens.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const styles = StyleSheet.create({
  banner: { borderRadius: RADII.field, paddingHorizontal: SPACING.md },
  message: { flex: 1, paddingVertical: 10 },
  action: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    maxWidth: '40%',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});

/** An inline message with an optional action. */
export function Banner({
  message,
  icon = 'alert-circle-outline',
  tone = 'neutral',
  actionLabel,
  onAction,
}) {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <Row gap="sm" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} size={20} color={foreground} />
      <Text
        variant="label"
        color={foreground}
        role="alert"
        aria-live="polite"
        style={styles.message}
      >
        {message}
      </Text>
      {onAction && (
        <Touchable style={styles.action} onPress={onAction}>
          <Text variant="label" color={foreground} align="right" style={styles.actionLabel}>
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

Banner.propTypes = {
  message: PropTypes.string.isRequired,
  icon: PropTypes.string,
  tone: PropTypes.oneOf(Object.keys(TONES)),
  actionLabel: PropTypes.string,
  onAction: PropTypes.func,
};
