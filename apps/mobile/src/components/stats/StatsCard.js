import PropTypes from 'prop-types';
import { Card, Row, SPACING, Text } from '../../design-system/index.js';

/** A card with a title and, at the other end of that line, a `note`. */
export function StatsCard({ title, note, children }) {
  return (
    <Card gap="md">
      <Row justify="space-between" canWrap style={{ columnGap: SPACING.sm }}>
        <Text variant="bodyStrong" role="heading">
          {title}
        </Text>
        {Boolean(note) && (
          <Text variant="supporting" color="textSecondary">
            {note}
          </Text>
        )}
      </Row>
      {children}
    </Card>
  );
}

StatsCard.propTypes = {
  title: PropTypes.string.isRequired,
  note: PropTypes.string,
  children: PropTypes.node.isRequired,
};
