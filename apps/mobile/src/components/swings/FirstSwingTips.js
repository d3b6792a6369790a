import { Column, ListGroup, ListRow, Text } from '../../design-system/index.js';
import { ModelIllustration } from './ModelIllustration.js';

/** The empty state of the list of swings. */
export function FirstSwingTips() {
  return (
    <Column gap="lg">
      <ModelIllustration />
      <Column gap="xs">
        <Text variant="heading" role="heading">
          No swings yet
        </Text>
        <Text color="textSecondary">
          Film one swing and see what to work on, from address to finish.
        </Text>
      </Column>
      <ListGroup>
        <ListRow
          icon="phone-portrait-outline"
          title="Prop up your phone"
          subtitle="At hip height, about four steps away: facing you, or behind your hands looking at the target."
        />
        <ListRow
          icon="scan-outline"
          title="Get your whole body in view"
          subtitle="Head to feet, with room for your hands at the top."
        />
        <ListRow
          icon="timer-outline"
          title="Swing after the long beep"
          subtitle="Turn the volume up. There's time to walk to the ball. Hold your finish."
        />
      </ListGroup>
    </Column>
  );
}
