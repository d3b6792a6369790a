import { convertDistance } from '@pipit/domain/geometry';
import PropTypes from 'prop-types';
import { Figure, Row, Text } from '../../design-system/index.js';
import { useUser } from '../../hooks/useUser.js';

/** A distance with its unit, at the end of a list row. */
export function DistanceFigure({ distanceM }) {
  const { units } = useUser();

  return (
    <Row gap="xs" align="baseline">
      <Figure size={26}>{convertDistance(distanceM, units)}</Figure>
      <Text variant="caption" color="textSecondary">
        {units}
      </Text>
    </Row>
  );
}

DistanceFigure.propTypes = { distanceM: PropTypes.number.isRequired };
