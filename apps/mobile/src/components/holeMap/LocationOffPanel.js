import { usePlatform } from '../../context/PlatformContext.js';
import { Button, Column, Icon, Text } from '../../design-system/index.js';
import { useMapStyles } from './mapStyles.js';

export function LocationOffPanel() {
  const styles = useMapStyles();
  const { systemSettings } = usePlatform();

  return (
    <Column gap="sm" style={[styles.panel, { width: 172 }]}>
      <Icon name="location-outline" size={28} color="accent" />
      <Text variant="heading" color="onHero" maxFontSizeMultiplier={1.3}>
        Location is off
      </Text>
      <Text variant="supporting" color="onHeroSecondary">
        Pipit needs your location to show distances to the green.
      </Text>
      <Button
        label="Open Settings"
        variant="accent"
        isCompact
        onPress={() => systemSettings.openAppSettings()}
      />
    </Column>
  );
}
