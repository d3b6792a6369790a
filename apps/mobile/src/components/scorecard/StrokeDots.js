import { createRange } from '@pipit/domain/common';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import { createStyleHook, Row } from '../../design-system/index.js';

const useStyles = createStyleHook(({ colors }) => ({
  dots: { gap: 2 },
  dot: { width: 5, height: 5, borderRadius: 3, borderWidth: 1, borderColor: colors.primary },
  received: { backgroundColor: colors.primary },
}));

/** A dot for each handicap stroke received on a hole, or a ring for each one given back. */
export function StrokeDots({ strokesReceived = 0 }) {
  const styles = useStyles();

  return (
    <Row style={styles.dots}>
      {createRange(1, Math.abs(strokesReceived)).map((number) => (
        <View key={number} style={[styles.dot, strokesReceived > 0 && styles.received]} />
      ))}
    </Row>
  );
}

StrokeDots.propTypes = { strokesReceived: PropTypes.number };
