import PropTypes from 'prop-types';
import { Text as NativeText } from 'react-native';
import { colorPropType, stylePropType, useTheme } from '../theming.js';
import { FONTS, TYPOGRAPHY } from '../tokens.js';

export function Text({ variant = 'body', color = 'text', align, style, ...props }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}

Text.propTypes = {
  variant: PropTypes.oneOf(Object.keys(TYPOGRAPHY)),
  color: colorPropType,
  align: PropTypes.oneOf(['left', 'center', 'right']),
  style: stylePropType,
};

/** A number in the condensed typeface with tabular figures. */
export function Figure({ size = 20, style, ...props }) {
  const figureStyle = {
    fontFamily: FONTS.condensed,
    fontSize: size,
    fontVariant: ['tabular-nums'],
    lineHeight: Math.ceil(size * 1.12),
  };
  return <Text maxFontSizeMultiplier={1.3} style={[figureStyle, style]} {...props} />;
}

Figure.propTypes = { size: PropTypes.number, style: stylePropType };
