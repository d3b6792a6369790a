import PropTypes from 'prop-types';
import Svg, { Circle, Path } from 'react-native-svg';
import { BRAND_COLORS } from '../../design-system/index.js';
import { buildLinePath } from '../../utils/svgPaths.js';
import { viewportPropType } from './propTypes.js';

const PLAYER_COLOR = '#2F7BF5';
const { white, orange, navy } = BRAND_COLORS;

/** The line from a shot's start to the player, or to the ball once `hasLanded`. */
export function ShotLine({ startXy, endXy, hasLanded, viewport }) {
  return (
    <Svg
      width={viewport.width}
      height={viewport.height}
      style={{ position: 'absolute' }}
      aria-hidden
    >
      {startXy && endXy && (
        <Path
          d={buildLinePath([startXy, endXy])}
          stroke={white}
          strokeWidth={3.5}
          strokeDasharray={hasLanded ? undefined : '1 8'}
          strokeLinecap="round"
        />
      )}
      {startXy && (
        <Circle cx={startXy.x} cy={startXy.y} r={6} fill={navy} stroke={white} strokeWidth={3} />
      )}
      {endXy && (
        <>
          <Circle cx={endXy.x} cy={endXy.y} r={19} fill={white} fillOpacity={0.25} />
          <Circle
            cx={endXy.x}
            cy={endXy.y}
            r={9}
            fill={hasLanded ? orange : PLAYER_COLOR}
            stroke={white}
            strokeWidth={3}
          />
        </>
      )}
    </Svg>
  );
}

const xyPropType = PropTypes.shape({ x: PropTypes.number, y: PropTypes.number });

ShotLine.propTypes = {
  startXy: xyPropType,
  endXy: xyPropType,
  hasLanded: PropTypes.bool.isRequired,
  viewport: viewportPropType.isRequired,
};
