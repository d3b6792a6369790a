import PropTypes from 'prop-types';
import { Circle } from 'react-native-svg';
import { BRAND_COLORS } from '../../design-system/index.js';

const PLAYER_COLOR = '#2F7BF5';
const OUTLINE = { stroke: BRAND_COLORS.white, strokeWidth: 3 };

/** Marks a tee, or the start of a measured shot, inside an `Svg`. */
export function StartDot({ x, y }) {
  return <Circle cx={x} cy={y} r={6} fill={BRAND_COLORS.navy} {...OUTLINE} />;
}

StartDot.propTypes = { x: PropTypes.number.isRequired, y: PropTypes.number.isRequired };

/** Marks the player, or in another `color` the ball, inside an `Svg`. */
export function PlayerDot({ x, y, color = PLAYER_COLOR }) {
  return (
    <>
      <Circle cx={x} cy={y} r={19} fill={BRAND_COLORS.white} fillOpacity={0.25} />
      <Circle cx={x} cy={y} r={9} fill={color} {...OUTLINE} />
    </>
  );
}

PlayerDot.propTypes = {
  x: PropTypes.number.isRequired,
  y: PropTypes.number.isRequired,
  color: PropTypes.string,
};
