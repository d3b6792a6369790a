import PropTypes from 'prop-types';
import { optionsPropType, optionValuePropType } from '../optionsPropType.js';
import { createStyleHook } from '../theming.js';
import { RADII, SPACING, TOUCH_SIZE } from '../tokens.js';
import { Icon } from './Icon.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const useStyles = createStyleHook(({ colors, borderWidth }) => ({
  group: { columnGap: 6 },
  touchArea: { paddingVertical: SPACING.xs, maxWidth: '100%' },
  chip: {
    minHeight: 40,
    minWidth: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { backgroundColor: colors.text, borderColor: colors.text },
  label: { flexShrink: 1 },
}));

/** A single choice among `options`, each `{ value, label, icon? }`. */
export function ChipGroup({ label, options, value, onChange }) {
  const styles = useStyles();

  return (
    <Row canWrap role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'surface' : 'text';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            style={styles.touchArea}
            onPress={() => onChange(option.value)}
          >
            <Row gap="xs" style={[styles.chip, isSelected && styles.selectedChip]}>
              {option.icon && <Icon name={option.icon} size={15} color={color} />}
              <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
                {option.label}
              </Text>
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

ChipGroup.propTypes = {
  label: PropTypes.string.isRequired,
  options: optionsPropType.isRequired,
  value: optionValuePropType,
  onChange: PropTypes.func.isRequired,
};
