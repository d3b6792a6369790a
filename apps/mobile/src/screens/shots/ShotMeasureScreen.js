import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import KeepAwake from '@sayem314/react-native-keep-awake';
import { differenceInHours } from 'date-fns/differenceInHours';
import { PermissionDenied } from '../../components/common/PermissionDenied.js';
import { MeasureActions } from '../../components/shots/MeasureActions.js';
import { ShotMap } from '../../components/shots/ShotMap.js';
import { Button, Header, Screen } from '../../design-system/index.js';
import { useActiveRound } from '../../hooks/rounds/useRound.js';
import { useShotMeasure } from '../../hooks/shots/useShotMeasure.js';
import { useLocation, useLocationTracking } from '../../hooks/useLocation.js';

const MAX_ROUND_HOURS = 8;

/** Returns the route's `roundId`, or else that of an active round that is still being played. */
function useMeasuredRoundId() {
  const activeRound = useActiveRound();
  const isBeingPlayed =
    activeRound !== null && differenceInHours(new Date(), activeRound.startedAt) < MAX_ROUND_HOURS;
  return useRoute().params?.roundId ?? (isBeingPlayed ? activeRound.id : undefined);
}

export function ShotMeasureScreen() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const roundId = useMeasuredRoundId();
  const measure = useShotMeasure(roundId ?? null);
  const isLocationDenied = useLocation((state) => state.permission === 'denied');
  useLocationTracking();

  const header = (
    <Header
      title="Measure a shot"
      isHero
      action={
        <Button
          label="Shots"
          variant="heroPlain"
          onPress={() => navigation.navigate('Shots', { roundId })}
        />
      }
    />
  );

  // A shot that has both of its marks can be saved without location.
  if (isLocationDenied && !measure.end) {
    return (
      <Screen header={header} hasHeroHeader>
        <PermissionDenied
          icon="location-outline"
          title="Location is off"
          message="Pipit needs your location to measure how far your ball went."
        />
      </Screen>
    );
  }

  return (
    <Screen header={header} hasHeroHeader isScrollable={false} contentStyle={{ paddingBottom: 0 }}>
      {isFocused && measure.step === 'walking' && <KeepAwake />}
      <ShotMap measure={measure} />
      <MeasureActions measure={measure} />
    </Screen>
  );
}
