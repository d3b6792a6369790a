import { formatEventId } from '@pipit/domain/events';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  Badge,
  Button,
  Column,
  Header,
  Row,
  SPACING,
  Text,
  ThemeContext,
  THEMES,
} from '../../design-system/index.js';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible.js';
import { useInvitation } from '../../hooks/events/useInvitation.js';
import { formatDate, formatDay, formatIsoDate } from '../../utils/dates.js';
import { joinDetails } from '../../utils/format.js';
import { describeAttendance, getNameVariant } from './eventText.js';
import { connectionPropType, eventPropType } from './propTypes.js';

const STATUS_BADGES = {
  live: { label: 'Live', icon: 'radio-button-on', tone: 'success' },
  connecting: { label: 'Connecting', tone: 'neutral' },
  offline: { label: 'Offline', icon: 'cloud-offline-outline', tone: 'warning' },
  closed: { label: 'Final', icon: 'trophy-outline', tone: 'hero' },
};

const MIN_HERO_WINDOW_HEIGHT = 700;

const styles = StyleSheet.create({
  summary: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  compactSummary: { paddingRight: SPACING.lg, paddingVertical: SPACING.xs },
  text: { flex: 1 },
  shareButton: { marginRight: -SPACING.md },
});

function getBadgeProps(event, connection) {
  if (connection === 'offline') {
    return STATUS_BADGES.offline;
  }
  if (event.status === 'closed') {
    return STATUS_BADGES.closed;
  }
  return event.date > formatIsoDate(Date.now())
    ? { label: formatDate(event.date, 'MMM d'), icon: 'calendar-outline', tone: 'hero' }
    : STATUS_BADGES[connection];
}

/** The hero of an event. It shrinks to one bar on a short screen and while the keyboard is open. */
export function EventHeader({ event, connection }) {
  const navigation = useNavigation();
  const invitation = useInvitation(event);
  const isShortWindow = useWindowDimensions().height < MIN_HERO_WINDOW_HEIGHT;
  const isCompact = useIsKeyboardVisible() || isShortWindow;
  const isOpen = event.status === 'open';

  const title = (
    <Text
      variant={isCompact ? 'heading' : getNameVariant(event)}
      color="onHero"
      role="heading"
      numberOfLines={isCompact ? 1 : 2}
      maxFontSizeMultiplier={1.15}
      style={styles.text}
    >
      {event.name}
    </Text>
  );
  // A hero is dark in every theme.
  const badge = (
    <ThemeContext value={THEMES.dark}>
      <Badge {...getBadgeProps(event, connection)} />
    </ThemeContext>
  );
  const shareButton = isOpen && (
    <Button
      label="Share event"
      icon="share-outline"
      variant="heroPlain"
      isIconOnly
      style={styles.shareButton}
      onPress={invitation.run}
    />
  );

  if (isCompact) {
    return (
      <Row gap="xs" style={styles.compactSummary}>
        <Button
          label="Back"
          icon="chevron-back"
          variant="heroPlain"
          isIconOnly
          onPress={() => navigation.goBack()}
        />
        {title}
        {badge}
      </Row>
    );
  }

  return (
    <>
      <Header isHero action={shareButton} />
      <Column style={styles.summary}>
        <Row gap="md">
          {title}
          {badge}
        </Row>
        <Row gap="md" align="flex-start">
          <Text
            variant="supporting"
            color="onHeroSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={1.15}
            style={styles.text}
          >
            {joinDetails(
              event.courseName,
              isOpen ? describeAttendance(event) : formatDay(event.date),
            )}
          </Text>
          <Text variant="label" color="onHero" maxFontSizeMultiplier={1.15} selectable>
            {formatEventId(event.id)}
          </Text>
        </Row>
      </Column>
    </>
  );
}

EventHeader.propTypes = {
  event: eventPropType.isRequired,
  connection: connectionPropType.isRequired,
};
