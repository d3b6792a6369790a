import PropTypes from 'prop-types';
import Svg, { Path } from 'react-native-svg';
import { BRAND_COLORS } from '../../design-system/index.js';
import { buildLinePath } from '../../utils/svgPaths.js';
import { PlayerDot, StartDot } from '../holeMap/MapDots.js';
import { viewportPropType } from './propTypes.js';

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
          stroke={BRAND_COLORS.white}
          strokeWidth={3.5}
          strokeDasharray={hasLanded ? undefined : '1 8'}
          strokeLinecap="round"
        />
      )}
      {startXy && <StartDot {...startXy} />}
      {endXy && <PlayerDot {...endXy} color={hasLanded ? BRAND_COLORS.orange : undefined} />}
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
