import { StyleSheet } from 'react-native';
import { Card, Divider, Icon, Row, Text } from '../../design-system/index.js';
import { checkPropType } from './propTypes.js';
import { RangeGauge } from './RangeGauge.js';

const styles = StyleSheet.create({ title: { flex: 1 } });

/** A check outside its range: the fault, why it matters, the measurement and one drill. */
export function ImprovementCard({ check }) {
  return (
    <Card gap="sm">
      <Row gap="sm">
        <Icon name="alert-circle" color="warning" />
        <Text variant="bodyStrong" role="heading" style={styles.title}>
          {check.title}
        </Text>
      </Row>
      <Text color="textSecondary">{check.why}</Text>
      <RangeGauge check={check} />
      <Divider />
      <Text>
        <Text variant="bodyStrong">Try this: </Text>
        {check.drill}
      </Text>
    </Card>
  );
}

ImprovementCard.propTypes = { check: checkPropType.isRequired };
