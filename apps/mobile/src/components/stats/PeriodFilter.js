import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import PropTypes from 'prop-types';
import { ScrollView, StyleSheet } from 'react-native';
import { Column, Row, SegmentedControl, SPACING } from '../../design-system/index.js';
import { DateField } from '../common/DateField.js';
import { filterPropType } from './propTypes.js';

const PERIOD_OPTIONS = [
  { value: 'month', label: '30 days' },
  { value: 'quarter', label: '90 days' },
  { value: 'year', label: '1 year' },
  { value: 'all', label: 'All' },
  { value: 'custom', label: 'Custom' },
];

const styles = StyleSheet.create({
  periods: { flexGrow: 0, marginHorizontal: -SPACING.lg },
  periodsContent: { flexGrow: 1, flexDirection: 'column', paddingHorizontal: SPACING.lg },
  dateField: { flexGrow: 1, minWidth: 240 },
});

/** The period of `filter`. Moving one end of a custom period past the other moves both. */
export function PeriodFilter({ filter: { period, customStart, customEnd }, onChange }) {
  return (
    <Column gap="sm">
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        style={styles.periods}
        contentContainerStyle={styles.periodsContent}
      >
        <SegmentedControl
          label="Period"
          options={PERIOD_OPTIONS}
          value={period}
          onChange={(value) => onChange({ period: value })}
        />
      </ScrollView>
      {period === 'custom' && (
        <Row gap="sm" canWrap>
          <Column style={styles.dateField}>
            <DateField
              label="From"
              value={customStart}
              onChange={(date) =>
                onChange({ customStart: date, customEnd: max([date, customEnd]) })
              }
            />
          </Column>
          <Column style={styles.dateField}>
            <DateField
              label="To"
              value={customEnd}
              onChange={(date) =>
                onChange({ customStart: min([date, customStart]), customEnd: date })
              }
            />
          </Column>
        </Row>
      )}
    </Column>
  );
}

PeriodFilter.propTypes = { filter: filterPropType.isRequired, onChange: PropTypes.func.isRequired };
