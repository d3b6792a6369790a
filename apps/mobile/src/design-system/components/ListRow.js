import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../tokens.js';
import { Icon } from './Icon.js';
import { Column } from './Layout.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  value: { maxWidth: '45%' },
});

/** A row of a list. With `onPress` and no `trailing` element, it shows a chevron. */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  isDestructive = false,
  onPress,
  children,
  ...props
}) {
  const Container = onPress ? Touchable : View;

  return (
    <Container style={styles.row} onPress={onPress} {...props}>
      {icon ? <Icon name={icon} size={24} color={isDestructive ? 'error' : 'primary'} /> : leading}
      <Column isFlexible>
        <Text variant="bodyStrong" color={isDestructive ? 'error' : 'text'} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="supporting" color="textSecondary">
            {subtitle}
          </Text>
        )}
        {children}
      </Column>
      {Boolean(value) && (
        <Text color="textSecondary" numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      )}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />)}
    </Container>
  );
}

ListRow.propTypes = {
  title: PropTypes.string.isRequired,
  subtitle: PropTypes.string,
  value: PropTypes.string,
  icon: PropTypes.string,
  leading: PropTypes.node,
  trailing: PropTypes.node,
  isDestructive: PropTypes.bool,
  onPress: PropTypes.func,
  children: PropTypes.node,
};
