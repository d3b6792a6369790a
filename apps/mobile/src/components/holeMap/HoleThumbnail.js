import PropTypes from 'prop-types';
import { useMemo } from 'react';
import { View } from 'react-native';
import { RADII } from '../../design-system/index.js';
import { clipLine, fitCamera } from '../../utils/mapCamera.js';
import { holePropType } from '../propTypes.js';
import { HoleDrawing } from './HoleDrawing.js';

/** A small drawing of `hole`, or of its last `depthM`. */
export function HoleThumbnail({ hole, outlines, width, height, depthM = Infinity }) {
  const camera = useMemo(
    () => fitCamera(clipLine(hole.line, depthM), { width, height }, { top: 5, bottom: 6 }),
    [hole, width, height, depthM],
  );

  return (
    <View style={{ width, height, borderRadius: RADII.field, overflow: 'hidden' }}>
      <HoleDrawing hole={hole} outlines={outlines} camera={camera} />
    </View>
  );
}

HoleThumbnail.propTypes = {
  hole: holePropType.isRequired,
  outlines: PropTypes.arrayOf(PropTypes.shape({})).isRequired,
  width: PropTypes.number.isRequired,
  height: PropTypes.number.isRequired,
  depthM: PropTypes.number,
};
