import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import { Button } from './Button.js';
import { Column, Row } from './Layout.js';
import { Text } from './Text.js';

// The action keeps its full touch height without making the title row taller.
const styles = StyleSheet.create({ title: { flex: 1 }, action: { marginVertical: -12 } });

export function Section({ title, isCompact = false, actionLabel, onAction, children }) {
  return (
    <Column gap={isCompact ? 'xs' : 'sm'}>
      <Row gap="sm">
        <Text
          variant={isCompact ? 'bodyStrong' : 'section'}
          role="heading"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
        {onAction && (
          <Button
            label={actionLabel}
            variant="link"
            isCompact
            style={styles.action}
            onPress={onAction}
          />
        )}
      </Row>
      {children}
    </Column>
  );
}

Section.propTypes = {
  title: PropTypes.string.isRequired,
  isCompact: PropTypes.bool,
  actionLabel: PropTypes.string,
  onAction: PropTypes.func,
  children: PropTypes.node.isRequired,
};
