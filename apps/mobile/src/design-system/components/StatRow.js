import PropTypes from 'prop-types';
import { Column, Row } from './Layout.js';
import { Figure, Text } from './Text.js';

/** Figures side by side, each above its label. */
export function StatRow({ stats }) {
  return (
    <Row gap="xs" align="flex-start" justify="space-around">
      {stats.map(({ label, value }) => (
        <Column
          key={label}
          align="center"
          accessible
          aria-label={`${label} ${value}`}
          style={{ flexShrink: 1, minWidth: 44 }}
        >
          <Figure size={30}>{value}</Figure>
          <Text variant="supporting" color="textSecondary" align="center">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

StatRow.propTypes = {
  stats: PropTypes.arrayOf(PropTypes.shape({ label: PropTypes.string, value: PropTypes.node }))
    .isRequired,
};
