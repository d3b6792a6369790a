import PropTypes from 'prop-types';
import {
  Column,
  createStyleHook,
  Icon,
  RADII,
  Row,
  SPACING,
  Text,
  TOUCH_SIZE,
  Touchable,
} from '../../design-system/index.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';
import { formatTimestamp } from '../../utils/dates.js';
import { getErrorMessage } from '../../utils/errorMessages.js';
import { joinDetails } from '../../utils/format.js';
import { messagePropType } from '../events/propTypes.js';
import { errorPropType } from '../propTypes.js';

const useStyles = createStyleHook(({ colors, borderWidth, isDark }) => ({
  message: { paddingVertical: 6 },
  bubble: {
    maxWidth: '82%',
    minHeight: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: RADII.card,
    borderWidth,
  },
  ownBubble: { backgroundColor: isDark ? colors.heroRaised : colors.hero, borderWidth: 0 },
}));

function DeliveryStatus({ rejection }) {
  const pendingText = useIsOnline() ? 'Sending' : "Sends when you're back online";
  const color = rejection ? 'error' : 'textSecondary';

  return (
    <Row gap="xs">
      <Icon name={rejection ? 'alert-circle' : 'time-outline'} size={14} color={color} />
      <Text variant="caption" color={color}>
        {rejection ? `Not sent. ${getErrorMessage(rejection)}` : pendingText}
      </Text>
    </Row>
  );
}

DeliveryStatus.propTypes = { rejection: errorPropType };

export function MessageBubble({ message, isOwn, onPress }) {
  const styles = useStyles();
  const author =
    !isOwn && joinDetails(message.displayName, message.role === 'gallery' && 'Gallery');

  return (
    <Column gap="xs" align={isOwn ? 'flex-end' : 'flex-start'} style={styles.message}>
      <Text variant="caption" color="textSecondary">
        {joinDetails(author, formatTimestamp(message.sentAt))}
      </Text>
      <Touchable
        accessibilityHint="Shows options for this message"
        style={[styles.bubble, isOwn && styles.ownBubble]}
        onPress={() => onPress(message)}
      >
        <Text color={isOwn ? 'onHero' : 'text'}>{message.text}</Text>
      </Touchable>
      {message.outboxEntry && <DeliveryStatus rejection={message.outboxEntry.rejection} />}
    </Column>
  );
}

MessageBubble.propTypes = {
  message: messagePropType.isRequired,
  isOwn: PropTypes.bool.isRequired,
  onPress: PropTypes.func.isRequired,
};
