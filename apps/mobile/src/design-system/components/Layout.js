import PropTypes from 'prop-types';
import { View } from 'react-native';
import { stylePropType } from '../theming.js';
import { SPACING } from '../tokens.js';

/** Lays its children out vertically. `gap` is a key of `SPACING`, and `isFlexible` fills the free space. */
export function Column({ gap, align, justify, isFlexible = false, style, ...props }) {
  const layoutStyle = { gap: SPACING[gap], alignItems: align, justifyContent: justify };
  return <View style={[layoutStyle, isFlexible && { flex: 1 }, style]} {...props} />;
}

Column.propTypes = {
  gap: PropTypes.oneOf(Object.keys(SPACING)),
  align: PropTypes.string,
  justify: PropTypes.string,
  isFlexible: PropTypes.bool,
  style: stylePropType,
};

/** Lays its children out horizontally, and takes the props of `Column`. */
export function Row({ canWrap = false, style, ...props }) {
  return (
    <Column
      align="center"
      style={[{ flexDirection: 'row', flexWrap: canWrap ? 'wrap' : 'nowrap' }, style]}
      {...props}
    />
  );
}

Row.propTypes = { canWrap: PropTypes.bool, style: stylePropType };
