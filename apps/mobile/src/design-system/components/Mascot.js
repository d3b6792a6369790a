import PropTypes from 'prop-types';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { BRAND_COLORS } from '../themes.js';

const { navy, orange, white, feather } = BRAND_COLORS;
const OUTLINE = { stroke: navy, strokeWidth: 4, strokeLinejoin: 'round', strokeLinecap: 'round' };
const DIMPLES = [
  [112, 146],
  [128, 138],
  [141, 126],
  [95, 149],
  [116, 129],
  [79, 145],
];

/** The mascot's shapes in a 200 by 200 box, for use inside an `Svg`. */
export function MascotShapes({ transform }) {
  return (
    <G transform={transform}>
      <Path d="M82 160h36l-11 12v20l-7 7-7-7v-20z" fill={orange} {...OUTLINE} />
      <Path d="M46 112 8 84c-2 14 2 22 8 27l-8 2c7 14 24 21 44 19z" fill={feather} {...OUTLINE} />
      <Circle cx={100} cy={98} r={63} fill={white} {...OUTLINE} />
      {DIMPLES.map(([x, y]) => (
        <Circle key={x} cx={x} cy={y} r={4.5} fill="#DDE3EE" />
      ))}
      <Path
        d="M101 103c2 20-14 32-30 29-12-2-19-12-22-26 14 1 26-14 38-14 8 0 13 4 14 11z"
        fill={feather}
        {...OUTLINE}
      />
      <Path d="m157 86 30 11-29 12c-4-8-4-15-1-23z" fill="#FFC247" {...OUTLINE} />
      <Ellipse cx={127} cy={109} rx={9} ry={6} fill="#FFD9C4" />
      <Circle cx={134} cy={90} r={7.5} fill={navy} />
      <Circle cx={136.5} cy={87.5} r={2.4} fill={white} />
      <Circle cx={96} cy={25} r={6} fill={orange} {...OUTLINE} />
      <Path
        d="M42 72c4-28 28-45 56-45 22 0 40 10 50 27 14-2 28 1 38 10-38 8-92 3-144 8z"
        fill={orange}
        {...OUTLINE}
      />
      <Path d="M148 54c-12 2-22 7-29 14" fill="none" {...OUTLINE} />
    </G>
  );
}

MascotShapes.propTypes = { transform: PropTypes.string };

export function Mascot({ size }) {
  return (
    <Svg width={size} height={size} viewBox="0 3 200 200" aria-hidden>
      <MascotShapes />
    </Svg>
  );
}

Mascot.propTypes = { size: PropTypes.number.isRequired };
