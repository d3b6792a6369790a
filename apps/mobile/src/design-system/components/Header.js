import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';
import { SPACING, TOUCH_SIZE } from '../tokens.js';
import { Button } from './Button.js';
import { Column, Row } from './Layout.js';
import { Text } from './Text.js';

const styles = StyleSheet.create({
  header: { minHeight: 52 },
  // Equal sides keep the title centered.
  side: { flex: 1, minWidth: TOUCH_SIZE },
  action: { flexShrink: 1, marginLeft: SPACING.sm, marginRight: SPACING.lg },
  title: { maxWidth: '60%' },
  tabHeader: { minHeight: 72, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});

/** The header of a pushed screen: Back, the title, centered unless `hasWideAction`, and an `action`. */
export function Header({ title, action, isHero = false, hasWideAction = false }) {
  const navigation = useNavigation();

  return (
    <Row style={styles.header}>
      <Row style={!hasWideAction && styles.side}>
        <Button
          label="Back"
          icon="chevron-back"
          variant={isHero ? 'heroPlain' : 'plain'}
          isIconOnly
          onPress={() => navigation.goBack()}
        />
      </Row>
      {Boolean(title) && (
        <Text
          variant="section"
          color={isHero ? 'onHero' : 'text'}
          role="heading"
          numberOfLines={1}
          style={styles.title}
        >
          {title}
        </Text>
      )}
      <Row justify="flex-end" style={styles.side}>
        <Row style={styles.action}>{action}</Row>
      </Row>
    </Row>
  );
}

Header.propTypes = {
  title: PropTypes.string,
  action: PropTypes.node,
  isHero: PropTypes.bool,
  hasWideAction: PropTypes.bool,
};

/** The header of a tab's first screen: a large title, a line above it and an `action` element. */
export function TabHeader({ title, overline, action }) {
  return (
    <Row gap="sm" style={styles.tabHeader}>
      <Column isFlexible>
        {Boolean(overline) && (
          <Text variant="supporting" color="textSecondary">
            {overline}
          </Text>
        )}
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
      </Column>
      {action}
    </Row>
  );
}

TabHeader.propTypes = {
  title: PropTypes.string.isRequired,
  overline: PropTypes.string,
  action: PropTypes.node,
};
