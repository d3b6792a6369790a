import { CHECKIN_POINTS } from '@pipit/domain/bookings';
import PropTypes from 'prop-types';
import { Card, Column, Figure, Row, Text } from '../../design-system/index.js';
import { formatCount } from '../../utils/format.js';
import { MascotBadge } from '../account/MascotBadge.js';

export function PointsHero({ balance, checkinCount }) {
  return (
    <Card isHero gap="md">
      <Row gap="md">
        <Column isFlexible accessible>
          <Text variant="label" color="accent">
            Your balance
          </Text>
          <Figure size={64} color="onHero" numberOfLines={1} adjustsFontSizeToFit>
            {balance.toLocaleString()}
          </Figure>
          <Text variant="bodyStrong" color="onHero">
            {`From ${formatCount(checkinCount, 'check-in')}`}
          </Text>
        </Column>
        <MascotBadge size={80} />
      </Row>
      <Text variant="supporting" color="onHeroSecondary">
        {`Checking in earns ${CHECKIN_POINTS} points, once a day at each course.`}
      </Text>
    </Card>
  );
}

PointsHero.propTypes = {
  balance: PropTypes.number.isRequired,
  checkinCount: PropTypes.number.isRequired,
};
