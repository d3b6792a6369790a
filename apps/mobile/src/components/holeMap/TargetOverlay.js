import { calculateDistanceM } from '@pipit/domain/geometry';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';
import { BRAND_COLORS, ThemeContext, THEMES } from '../../design-system/index.js';
import { useCaddie } from '../../hooks/holeMap/useCaddie.js';
import { useTarget } from '../../hooks/holeMap/useTarget.js';
import { createScreenProjection } from '../../utils/mapCamera.js';
import { buildLinePath } from '../../utils/svgPaths.js';
import { cameraPropType, holeLayoutPropType } from '../propTypes.js';
import { DistanceTag } from './DistanceTag.js';
import { PlayerDot, StartDot } from './MapDots.js';
import { PANEL_WIDTH } from './mapStyles.js';

const MIN_TAG_SPACING = 62;
const { white, orange } = BRAND_COLORS;

const styles = StyleSheet.create({
  marks: { position: 'absolute', pointerEvents: 'none' },
  dimmed: { opacity: 0.6 },
});

/** Returns the midpoint of a leg, moved clear of the distance panel. */
function findTagAnchor(from, to) {
  return { x: Math.max((from.x + to.x) / 2, PANEL_WIDTH), y: (from.y + to.y) / 2 };
}

/** The player dot, the draggable target, and the lines and distances between them and the green. */
export function TargetOverlay({ layout, camera }) {
  const caddie = useCaddie(layout);
  const { target, gesture } = useTarget(layout, camera, caddie);
  const { greenCenter } = layout.hole;
  const [originXy, targetXy, greenXy] = [caddie.origin, target, greenCenter].map(
    createScreenProjection(camera).projectPoint,
  );
  const approachAnchor = findTagAnchor(targetXy, greenXy);
  const shotAnchor = findTagAnchor(originXy, targetXy);
  const hasTags = target !== greenCenter && targetXy.y <= camera.height;

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="target-overlay"
        collapsable={false}
        style={{ width: camera.width, height: camera.height }}
      >
        <View style={[styles.marks, caddie.isDimmed && styles.dimmed]}>
          <Svg width={camera.width} height={camera.height} aria-hidden>
            <Path d={buildLinePath([originXy, targetXy])} stroke={white} strokeWidth={2.5} />
            <Path
              d={buildLinePath([targetXy, greenXy])}
              stroke={white}
              strokeWidth={2.5}
              strokeDasharray="2 7"
              strokeLinecap="round"
            />
            <Circle
              cx={targetXy.x}
              cy={targetXy.y}
              r={21}
              fill={white}
              fillOpacity={0.18}
              stroke={white}
              strokeWidth={2.5}
            />
            <Circle testID="target" cx={targetXy.x} cy={targetXy.y} r={4} fill={orange} />
            {caddie.isFromTee ? <StartDot {...originXy} /> : <PlayerDot {...originXy} />}
          </Svg>
          {hasTags && (
            <ThemeContext value={THEMES.light}>
              <DistanceTag
                label="Target to green"
                shot={{ distanceM: calculateDistanceM(target, greenCenter) }}
                units={caddie.units}
                anchor={approachAnchor}
                camera={camera}
              />
              <DistanceTag
                label="To target"
                shot={caddie.adviseShot(target)}
                units={caddie.units}
                anchor={{
                  x: shotAnchor.x,
                  y: Math.max(shotAnchor.y, approachAnchor.y + MIN_TAG_SPACING),
                }}
                camera={camera}
              />
            </ThemeContext>
          )}
        </View>
      </View>
    </GestureDetector>
  );
}

TargetOverlay.propTypes = {
  layout: holeLayoutPropType.isRequired,
  camera: cameraPropType.isRequired,
};
