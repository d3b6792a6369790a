import { clampNumber } from '@pipit/domain/common';
import { convertDistance } from '@pipit/domain/geometry';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { View } from 'react-native';
import { createStyleHook, Figure, RADII, Row, SPACING, Text } from '../../design-system/index.js';
import { formatDistance } from '../../utils/format.js';
import { cameraPropType } from '../propTypes.js';
import { ElevationChange } from './ElevationChange.js';

const LINE_CLEARANCE = 26;
const CREDIT_CLEARANCE = 40;

const useStyles = createStyleHook(({ colors }) => ({
  tag: {
    position: 'absolute',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
    boxShadow: '0 1px 4px #00000040',
  },
}));

/** The length of one leg of the target line, shown to the right of `anchor`. */
export function DistanceTag({
  label,
  shot: { distanceM, adjustedDistanceM = null, elevDiffM, club },
  units,
  anchor,
  camera,
}) {
  const styles = useStyles();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const position = {
    right: Math.max(SPACING.xs, camera.width - anchor.x - LINE_CLEARANCE - size.width),
    top: clampNumber(anchor.y - size.height / 2, 0, camera.height - size.height - CREDIT_CLEARANCE),
  };

  return (
    <View
      style={[styles.tag, position]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <Row gap="sm">
        <Figure size={26} aria-label={`${label} ${formatDistance(distanceM, units)}`}>
          {convertDistance(distanceM, units)}
        </Figure>
        {club && (
          <Text variant="label" color="primary">
            {club.label}
          </Text>
        )}
      </Row>
      {adjustedDistanceM !== null && (
        <>
          <Text
            variant="caption"
            aria-label={`Target plays like ${formatDistance(adjustedDistanceM, units)}`}
          >{`Plays ${convertDistance(adjustedDistanceM, units)}`}</Text>
          <ElevationChange elevDiffM={elevDiffM} units={units} color="textSecondary" />
        </>
      )}
    </View>
  );
}

DistanceTag.propTypes = {
  label: PropTypes.string.isRequired,
  shot: PropTypes.shape({
    distanceM: PropTypes.number,
    adjustedDistanceM: PropTypes.number,
    elevDiffM: PropTypes.number,
    club: PropTypes.shape({ label: PropTypes.string }),
  }).isRequired,
  units: PropTypes.string.isRequired,
  anchor: PropTypes.shape({ x: PropTypes.number, y: PropTypes.number }).isRequired,
  camera: cameraPropType.isRequired,
};
