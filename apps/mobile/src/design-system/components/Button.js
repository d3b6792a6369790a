import PropTypes from 'prop-types';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { stylePropType, useTheme } from '../theming.js';
import { RADII, SPACING, TOUCH_SIZE } from '../tokens.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** The `accent`, `hero` and `heroPlain` variants belong on a hero surface. */
const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'surface', foreground: 'text', border: 'border' },
  danger: { background: 'error', foreground: 'onPrimary' },
  link: { foreground: 'primary' },
  dangerLink: { foreground: 'error' },
  plain: { foreground: 'text' },
  accent: { background: 'accent', foreground: 'onAccent' },
  hero: { background: 'heroRaised', foreground: 'onHero' },
  heroPlain: { foreground: 'onHero' },
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    borderRadius: RADII.button,
  },
  filled: {
    minHeight: 52,
    minWidth: 52,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  compact: {
    minHeight: TOUCH_SIZE,
    minWidth: TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});

/** A button. With `isIconOnly`, `label` is only announced. */
export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact = false,
  isIconOnly = false,
  isFlexible = false,
  isLoading = false,
  onPress,
  style,
  ...props
}) {
  const { colors, borderWidth } = useTheme();
  const { background, foreground, border } = VARIANTS[variant];
  const buttonStyle = [
    styles.button,
    background && [
      isCompact ? styles.compact : styles.filled,
      { backgroundColor: colors[background] },
    ],
    border && { borderWidth, borderColor: colors[border] },
    isFlexible && { flexGrow: 1, flexShrink: 1 },
    style,
  ];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      style={buttonStyle}
      onPress={isLoading ? undefined : onPress}
      {...props}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} size={isIconOnly ? 24 : 20} color={foreground} />}
      {!isIconOnly && (
        <Text
          variant={isCompact ? 'label' : 'bodyStrong'}
          color={foreground}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

Button.propTypes = {
  label: PropTypes.string.isRequired,
  icon: PropTypes.string,
  variant: PropTypes.oneOf(Object.keys(VARIANTS)),
  isCompact: PropTypes.bool,
  isIconOnly: PropTypes.bool,
  isFlexible: PropTypes.bool,
  isLoading: PropTypes.bool,
  onPress: PropTypes.func.isRequired,
  style: stylePropType,
};
