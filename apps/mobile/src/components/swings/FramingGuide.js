import { CAMERA_VIEWS, MODEL_PHASE_TIMES_MS } from '@pipit/domain/swings';
import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import { BRAND_COLORS, RADII, SPACING } from '../../design-system/index.js';
import { useModelSwing } from '../../hooks/swings/useModelSwing.js';
import { ModelPicture } from './ModelPicture.js';
import { SizedView } from './SizedView.js';

const styles = StyleSheet.create({
  guide: {
    margin: SPACING.lg,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: RADII.hero,
    borderColor: BRAND_COLORS.white,
    opacity: 0.85,
    pointerEvents: 'none',
  },
  mirrored: { transform: [{ scaleX: -1 }] },
});

/** The model figure at address, over a viewfinder. The front camera's picture `isMirrored`. */
export function FramingGuide({ cameraView, handedness, isMirrored }) {
  const model = useModelSwing(cameraView, handedness);

  return (
    <SizedView
      style={[StyleSheet.absoluteFill, styles.guide, isMirrored && styles.mirrored]}
      renderContent={(panel) => (
        <ModelPicture
          model={model}
          timeMs={MODEL_PHASE_TIMES_MS.address}
          panel={panel}
          color={BRAND_COLORS.white}
          hasGround={false}
        />
      )}
    />
  );
}

FramingGuide.propTypes = {
  cameraView: PropTypes.oneOf(CAMERA_VIEWS).isRequired,
  handedness: PropTypes.oneOf(['right', 'left']).isRequired,
  isMirrored: PropTypes.bool.isRequired,
};
