import { MODEL_PHASE_TIMES_MS, MODEL_PICTURE } from '@pipit/domain/swings';
import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { COURSE_COLORS } from '../../design-system/index.js';
import { calculatePictureBounds } from '../../services/swings/framing.js';
import { PoseFigure } from './PoseFigure.js';
import { phasePropType, sizePropType, skeletonPropType } from './propTypes.js';

const styles = StyleSheet.create({
  ground: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: COURSE_COLORS.surround,
  },
  picture: { position: 'absolute' },
});

/** Draws `model`, from `useModelSwing`, at `timeMs` in a parent of the size `panel`. */
export function ModelPicture({ model, timeMs, panel, color, hasGround = true }) {
  const bounds = useMemo(() => calculatePictureBounds({ ...model, panel }), [model, panel]);
  const scale = bounds.width / MODEL_PICTURE.width;

  return (
    <>
      {hasGround && (
        <View style={[styles.ground, { top: bounds.top + MODEL_PICTURE.groundY * scale }]} />
      )}
      <View style={[styles.picture, bounds]}>
        <PoseFigure
          skeleton={model.skeleton}
          timeMs={timeMs}
          addressMs={MODEL_PHASE_TIMES_MS.address}
          impactMs={MODEL_PHASE_TIMES_MS.impact}
          color={color}
        />
      </View>
    </>
  );
}

ModelPicture.propTypes = {
  model: PropTypes.shape({ skeleton: skeletonPropType, phases: PropTypes.arrayOf(phasePropType) })
    .isRequired,
  timeMs: PropTypes.number.isRequired,
  panel: sizePropType.isRequired,
  color: PropTypes.string.isRequired,
  hasGround: PropTypes.bool,
};
