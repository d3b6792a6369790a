import PropTypes from 'prop-types';
import { View } from 'react-native';
import { BRAND_COLORS } from '../themes.js';
import { createStyleHook } from '../theming.js';
import { RADII, SPACING } from '../tokens.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Column } from './Layout.js';
import { Mascot } from './Mascot.js';
import { Text } from './Text.js';

const CIRCLE = { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill };

const useStyles = createStyleHook(({ colors }) => ({
  container: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xl },
  sun: { ...CIRCLE, width: 132, height: 132, backgroundColor: BRAND_COLORS.sun },
  iconBadge: {
    ...CIRCLE,
    position: 'absolute',
    right: -8,
    bottom: -2,
    width: 48,
    height: 48,
    backgroundColor: colors.hero,
    borderColor: colors.background,
    borderWidth: 3,
  },
  action: { minWidth: 200 },
}));

/** An empty, error or permission state: the mascot with `icon`, a title, one sentence, one action. */
export function StateView({ icon, title, message, actionLabel, onAction }) {
  const styles = useStyles();

  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      <View style={styles.sun}>
        <Mascot size={104} />
        <View style={styles.iconBadge}>
          <Icon name={icon} color="onHero" />
        </View>
      </View>
      <Column gap="xs">
        <Text variant="heading" role="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </Column>
      {onAction && <Button label={actionLabel} style={styles.action} onPress={onAction} />}
    </Column>
  );
}

StateView.propTypes = {
  icon: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  message: PropTypes.string.isRequired,
  actionLabel: PropTypes.string,
  onAction: PropTypes.func,
};
