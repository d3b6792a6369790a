import PropTypes from 'prop-types';
import { Card, Column, Mascot, Row, Text } from '../../design-system/index.js';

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
        <Mascot size={76} />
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
