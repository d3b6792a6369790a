import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import KeepAwake from '@sayem314/react-native-keep-awake';
import { PermissionDenied } from '../../components/common/PermissionDenied.js';
import { MeasureActions } from '../../components/shots/MeasureActions.js';
import { ShotMap } from '../../components/shots/ShotMap.js';
import { Button, Header, Screen } from '../../design-system/index.js';
import { useShotMeasure } from '../../hooks/shots/useShotMeasure.js';
import { useLocation, useLocationTracking } from '../../hooks/useLocation.js';

export function ShotMeasureScreen() {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const roundId = useRoute().params?.roundId;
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
