import PropTypes from 'prop-types';
import { View } from 'react-native';
import { optionsPropType, optionValuePropType } from '../optionsPropType.js';
import { createStyleHook } from '../theming.js';
import { RADII, SPACING, TOUCH_SIZE } from '../tokens.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const useStyles = createStyleHook(({ colors, borderWidth, isDark }) => ({
  track: { backgroundColor: colors.surfaceMuted, borderRadius: RADII.field },
  touchArea: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_SIZE, padding: 3 },
  segment: {
    flexGrow: 1,
    paddingHorizontal: SPACING.xs,
    borderRadius: 9,
    borderWidth,
    borderColor: 'transparent',
  },
  selectedSegment: {
    backgroundColor: isDark ? colors.background : colors.surface,
    borderColor: colors.border,
  },
  count: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));

/** A choice among a few `options`, each `{ value, label, count? }`. `isTabs` switches views. */
export function SegmentedControl({ label, options, value, isTabs = false, onChange }) {
  const styles = useStyles();

  return (
    <Row
      align="stretch"
      role={isTabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={styles.track}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const roleProps = isTabs
          ? { role: 'tab', 'aria-selected': isSelected }
          : { role: 'radio', 'aria-checked': isSelected };
        return (
          <Touchable
            key={String(option.value)}
            {...roleProps}
            style={styles.touchArea}
            onPress={() => onChange(option.value)}
          >
            <Row
              gap="xs"
              justify="center"
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              <Text
                variant="label"
                color={isSelected ? 'text' : 'textSecondary'}
                maxFontSizeMultiplier={1.3}
                numberOfLines={1}
              >
                {option.label}
              </Text>
              {option.count > 0 && (
                <View style={styles.count}>
                  <Text variant="caption" color="onPrimary" align="center">
                    {option.count > 99 ? '99+' : option.count}
                  </Text>
                </View>
              )}
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

SegmentedControl.propTypes = {
  label: PropTypes.string.isRequired,
  options: optionsPropType.isRequired,
  value: optionValuePropType,
  isTabs: PropTypes.bool,
  onChange: PropTypes.func.isRequired,
};
