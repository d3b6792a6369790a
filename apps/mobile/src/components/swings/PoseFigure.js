import {
  getJointCenter,
  getTorsoLength,
  interpolatePose,
  SKELETON_BONES,
  SKELETON_JOINTS,
} from '@pipit/domain/swings';
import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { BRAND_COLORS } from '../../design-system/index.js';
import { buildLinePath } from '../../utils/svgPaths.js';
import { skeletonPropType } from './propTypes.js';

const HEAD_RADIUS_TORSO_LENGTHS = 0.22;
const LINE_UNIT_TORSO_LENGTHS = 0.016;
const MARKED_JOINTS = SKELETON_JOINTS.filter((joint) => !/head|Toe/.test(joint));

/** Returns a vertical line through the hips at address, against which sway and slide show. */
function buildGuidePath(addressPose) {
  const { x } = getJointCenter(addressPose, 'Hip');
  const groundY = getJointCenter(addressPose, 'Toe').y;
  return buildLinePath([
    { x, y: addressPose.head.y },
    { x, y: groundY },
  ]);
}

/**
 * Draws `skeleton` at `timeMs` over its parent, which has the shape of its picture.
 * A skeleton that has a club also gets its ball, until `impactMs`.
 */
export function PoseFigure({ skeleton, timeMs, addressMs, impactMs = Infinity, color }) {
  const pose = interpolatePose(skeleton, timeMs);
  const addressPose = interpolatePose(skeleton, addressMs);
  const headRadius = HEAD_RADIUS_TORSO_LENGTHS * getTorsoLength(addressPose);
  const lineUnit = LINE_UNIT_TORSO_LENGTHS * getTorsoLength(addressPose);
  const bonePaths = SKELETON_BONES.map(([start, end]) => buildLinePath([pose[start], pose[end]]));
  const ball = timeMs <= impactMs && addressPose.clubHead;
  const body = (
    <>
      <Path d={bonePaths.join('')} />
      <Circle cx={pose.head.x} cy={pose.head.y} r={headRadius} />
    </>
  );

  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${skeleton.width} ${skeleton.height}`}
      style={StyleSheet.absoluteFill}
    >
      <G fill="none" strokeLinecap="round">
        <Path
          d={buildGuidePath(addressPose)}
          stroke={BRAND_COLORS.white}
          strokeOpacity={0.7}
          strokeWidth={1 * lineUnit}
          strokeDasharray={[3 * lineUnit, 5 * lineUnit]}
        />
        {pose.clubHead && (
          <Path
            d={buildLinePath([getJointCenter(pose, 'Wrist'), pose.clubHead])}
            stroke={BRAND_COLORS.feather}
            strokeWidth={2 * lineUnit}
          />
        )}
        <G stroke={BRAND_COLORS.navy} strokeOpacity={0.9} strokeWidth={6.5 * lineUnit}>
          {body}
        </G>
        <G stroke={color} strokeWidth={3.5 * lineUnit}>
          {body}
        </G>
      </G>
      <G fill={BRAND_COLORS.white}>
        {ball && <Circle cx={ball.x} cy={ball.y} r={4 * lineUnit} />}
        {MARKED_JOINTS.map((joint) => (
          <Circle
            key={joint}
            testID={joint}
            cx={pose[joint].x}
            cy={pose[joint].y}
            r={3 * lineUnit}
          />
        ))}
      </G>
    </Svg>
  );
}

PoseFigure.propTypes = {
  skeleton: skeletonPropType.isRequired,
  timeMs: PropTypes.number.isRequired,
  addressMs: PropTypes.number.isRequired,
  impactMs: PropTypes.number,
  color: PropTypes.string.isRequired,
};
