import { useNavigation } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Row, SPACING, useTheme } from '../../design-system/index.js';
import { useEventRank } from '../../hooks/events/useEventRank.js';
import { roundPropType } from '../propTypes.js';

export function MapBottomBar({ round }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const rank = useEventRank(round.eventId);

  return (
    <Row
      gap="sm"
      style={{
        backgroundColor: colors.hero,
        paddingHorizontal: SPACING.lg,
        paddingTop: SPACING.md,
        paddingBottom: Math.max(insets.bottom, SPACING.md),
      }}
    >
      <Button
        label="Measure"
        icon="locate-outline"
        variant="hero"
        onPress={() => navigation.navigate('ShotMeasure', { roundId: round.id })}
      />
      {round.eventId && (
        <Button
          label={rank?.rankLabel ?? 'Leaderboard'}
          aria-label={rank ? `Leaderboard, position ${rank.rankLabel}` : 'Leaderboard'}
          icon="trophy-outline"
          variant="hero"
          isIconOnly={!rank}
          onPress={() => navigation.navigate('EventDetail', { eventId: round.eventId })}
        />
      )}
      <Button
        label="Score"
        variant="accent"
        isFlexible
        onPress={() => navigation.navigate('Scorecard', { roundId: round.id })}
      />
    </Row>
  );
}

MapBottomBar.propTypes = { round: roundPropType.isRequired };
