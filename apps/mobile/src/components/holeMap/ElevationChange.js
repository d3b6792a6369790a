import { convertDistance } from '@pipit/domain/geometry';
import PropTypes from 'prop-types';
import { colorPropType, Icon, Row, Text } from '../../design-system/index.js';

export function ElevationChange({ elevDiffM, units, color }) {
  const height = convertDistance(Math.abs(elevDiffM), units);
  if (height === 0) {
    return (
      <Text variant="caption" color={color}>
        Level
      </Text>
    );
  }

  return (
    <Row accessible aria-label={`${height} ${units} ${elevDiffM > 0 ? 'uphill' : 'downhill'}`}>
      <Icon name={elevDiffM > 0 ? 'arrow-up' : 'arrow-down'} size={13} color={color} />
      <Text variant="caption" color={color}>{`${height} ${units}`}</Text>
    </Row>
  );
}

ElevationChange.propTypes = {
  elevDiffM: PropTypes.number.isRequired,
  units: PropTypes.string.isRequired,
  color: colorPropType.isRequired,
};
