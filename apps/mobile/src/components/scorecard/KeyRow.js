import PropTypes from 'prop-types';
import {
  createStyleHook,
  Figure,
  Icon,
  RADII,
  Row,
  Text,
  Touchable,
} from '../../design-system/index.js';

const useStyles = createStyleHook(({ colors, borderWidth }) => ({
  row: { gap: 6 },
  key: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: 2,
    borderRadius: RADII.field,
    borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedKey: { backgroundColor: colors.text, borderColor: colors.text },
}));

/** A row of score keys. A key shows its `figure` or `icon` above its `caption`, and announces `label`. */
export function KeyRow({ keys }) {
  const styles = useStyles();

  return (
    <Row align="stretch" style={styles.row}>
      {keys.map(({ label, figure, icon, caption, isSelected, onPress }) => {
        const color = isSelected ? 'surface' : 'text';
        return (
          <Touchable
            key={label}
            aria-label={label}
            aria-selected={isSelected}
            style={[styles.key, isSelected && styles.selectedKey]}
            onPress={onPress}
          >
            {icon ? (
              <Icon name={icon} size={21} color={color} />
            ) : (
              <Figure size={26} color={color}>
                {figure}
              </Figure>
            )}
            {caption && (
              <Text
                variant="caption"
                color={isSelected ? 'surface' : 'textSecondary'}
                maxFontSizeMultiplier={1.3}
                numberOfLines={1}
              >
                {caption}
              </Text>
            )}
          </Touchable>
        );
      })}
    </Row>
  );
}

KeyRow.propTypes = {
  keys: PropTypes.arrayOf(
    PropTypes.shape({ label: PropTypes.string.isRequired, onPress: PropTypes.func.isRequired }),
  ).isRequired,
};
