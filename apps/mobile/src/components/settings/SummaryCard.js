import PropTypes from 'prop-types';
import { Card, Column, Row, Text } from '../../design-system/index.js';
import { MascotBadge } from '../account/MascotBadge.js';

/** The hero card that opens a page of text. */
export function SummaryCard({ title, message, children }) {
  return (
    <Card isHero gap="md">
      <Row gap="md">
        <Column gap="xs" isFlexible>
          <Text variant="heading" color="onHero" role="heading">
            {title}
          </Text>
          <Text variant="supporting" color="onHeroSecondary">
            {message}
          </Text>
        </Column>
        <MascotBadge />
      </Row>
      {children}
    </Card>
  );
}

SummaryCard.propTypes = {
  title: PropTypes.string.isRequired,
  message: PropTypes.string.isRequired,
  children: PropTypes.node,
};
