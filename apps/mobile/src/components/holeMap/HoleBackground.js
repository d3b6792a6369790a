import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { usePlatform } from '../../context/PlatformContext.js';
import { BRAND_COLORS, SPACING, Text } from '../../design-system/index.js';
import { createScreenProjection } from '../../utils/mapCamera.js';
import { cameraPropType, coursePropType, holePropType } from '../propTypes.js';
import { HoleDrawing } from './HoleDrawing.js';

const GOOGLE_CREDIT_HEIGHT = 28;

const styles = StyleSheet.create({
  credit: { position: 'absolute', right: SPACING.md },
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});

/** The aerial image, the drawn hole that covers it until it is shown, the flag and the credit. */
export function HoleBackground({ course, hole, camera, imagery }) {
  const { AerialMap } = usePlatform();
  const { x, y } = createScreenProjection(camera).projectPoint(hole.greenCenter);

  return (
    <View style={styles.layer} aria-hidden>
      {imagery.isRequested && <AerialMap camera={camera} onLoaded={imagery.handleLoaded} />}
      {!imagery.isShown && (
        <View testID="hole-drawing" style={styles.layer}>
          <HoleDrawing hole={hole} outlines={course.outlines} camera={camera} />
        </View>
      )}
      <Svg width={26} height={42} style={{ position: 'absolute', left: x - 4, top: y - 38 }}>
        <Circle cx={4} cy={38} r={2.5} fill={BRAND_COLORS.navy} />
        <Path d="m5 2 18 7-18 7z" fill={BRAND_COLORS.orange} />
        <Path d="M4 2v36" stroke={BRAND_COLORS.white} strokeWidth={2} strokeLinecap="round" />
      </Svg>
      {course.attribution && (
        <Text
          variant="caption"
          color="onHero"
          maxFontSizeMultiplier={1}
          style={[styles.credit, { bottom: imagery.isShown ? GOOGLE_CREDIT_HEIGHT : SPACING.sm }]}
        >
          {course.attribution}
        </Text>
      )}
    </View>
  );
}

HoleBackground.propTypes = {
  course: coursePropType.isRequired,
  hole: holePropType.isRequired,
  camera: cameraPropType.isRequired,
  imagery: PropTypes.shape({
    isRequested: PropTypes.bool,
    isShown: PropTypes.bool,
    handleLoaded: PropTypes.func,
  }).isRequired,
};
