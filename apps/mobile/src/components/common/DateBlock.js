import PropTypes from 'prop-types';
import { Column, Figure, Text } from '../../design-system/index.js';
import { formatDate } from '../../utils/dates.js';

/** The day of an instant or date above its month, at the start of a list row. */
export function DateBlock({ date }) {
  return (
    <Column align="center" style={{ minWidth: 34 }}>
      <Figure size={22}>{formatDate(date, 'd')}</Figure>
      <Text variant="caption" color="textSecondary">
        {formatDate(date, 'MMM')}
      </Text>
    </Column>
  );
}

DateBlock.propTypes = { date: PropTypes.string.isRequired };
