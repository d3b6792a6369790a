import PropTypes from 'prop-types';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';
import { BRAND_COLORS, COURSE_COLORS } from '../themes.js';
import { MascotShapes } from './Mascot.js';

const WIDTH = 390;
const HEIGHT = 200;

/** Hills, a flag and the rising sun at full width. The sky is transparent. */
export function Landscape({ hasMascot = true }) {
  return (
    <View style={{ width: '100%', aspectRatio: WIDTH / HEIGHT }} aria-hidden>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Circle cx={289} cy={88} r={76} fill={BRAND_COLORS.sun} />
        <Path d="M0 104C50 82 110 84 165 104s125 36 225 2v94H0z" fill={COURSE_COLORS.surround} />
        <Path d="M0 150c60-24 120-16 190-11s130-8 200-17v78H0z" fill={BRAND_COLORS.grass} />
        <Ellipse cx={88} cy={161} rx={64} ry={12} fill={COURSE_COLORS.green} />
        <Path d="m89 103 26 9-26 9z" fill={BRAND_COLORS.orange} />
        <Path d="M88 103v57" stroke={BRAND_COLORS.white} strokeWidth={2.5} strokeLinecap="round" />
        {hasMascot && <MascotShapes transform="translate(221 34) scale(0.67)" />}
      </Svg>
    </View>
  );
}

Landscape.propTypes = { hasMascot: PropTypes.bool };
