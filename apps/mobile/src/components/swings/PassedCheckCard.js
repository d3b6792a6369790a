import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Icon, Row, SPACING, Text, Touchable } from '../../design-system/index.js';
import { checkPropType } from './propTypes.js';
import { RangeGauge } from './RangeGauge.js';
import { formatTempo } from './swingText.js';

const styles = StyleSheet.create({
  summary: { padding: SPACING.lg },
  title: { flex: 1 },
  gauge: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});

function describeResult({ value, unit, range }) {
  if (unit === 'ratio') {
    return formatTempo(value);
  }
  // A check also passes when it misses its range by less than the measurement noise.
  return value < range.min || value > range.max ? 'Near range' : 'In range';
}

/** What was good in a check. Pressing it shows the measurement. */
export function PassedCheckCard({ check }) {
  const [isExpanded, setIsExpanded] = useState(false);

  return (
    <Card isPadded={false}>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Row gap="sm" style={styles.summary}>
          <Icon name="checkmark-circle" color="success" />
          <Text variant="bodyStrong" style={styles.title}>
            {check.title}
          </Text>
          <Text variant="supporting" color="textSecondary">
            {describeResult(check)}
          </Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="textSecondary" />
        </Row>
      </Touchable>
      {isExpanded && (
        <View style={styles.gauge}>
          <RangeGauge check={check} />
        </View>
      )}
    </Card>
  );
}

PassedCheckCard.propTypes = { check: checkPropType.isRequired };
