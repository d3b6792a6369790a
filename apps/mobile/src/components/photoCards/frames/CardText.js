import PropTypes from 'prop-types';
import { use } from 'react';
import { FONTS, stylePropType, Text } from '../../../design-system/index.js';
import { CardScaleContext } from './cardUnits.js';

const MAX_SHORT_NAME_LENGTH = 17;
const MAX_MEDIUM_NAME_LENGTH = 36;

/** Text of `size` card units, whatever the phone's text size. `font` is a key of `FONTS`. */
export function CardText({ size, font = 'condensed', style, ...props }) {
  const fontSize = size * use(CardScaleContext);

  return (
    <Text
      allowFontScaling={false}
      style={[{ fontFamily: FONTS[font], fontSize, lineHeight: fontSize * 1.2 }, style]}
      {...props}
    />
  );
}

CardText.propTypes = {
  size: PropTypes.number.isRequired,
  font: PropTypes.oneOf(Object.keys(FONTS)),
  style: stylePropType,
};

/** A course's `name`. `sizes` has the text sizes of a short, a medium and a long name. */
export function CourseName({ name, sizes, ...props }) {
  const sizeIndex = [MAX_SHORT_NAME_LENGTH, MAX_MEDIUM_NAME_LENGTH, Infinity].findIndex(
    (maxLength) => name.length <= maxLength,
  );

  return (
    <CardText size={sizes[sizeIndex]} numberOfLines={sizeIndex === 2 ? 3 : 2} {...props}>
      {name}
    </CardText>
  );
}

CourseName.propTypes = {
  name: PropTypes.string.isRequired,
  sizes: PropTypes.arrayOf(PropTypes.number).isRequired,
};
