import { findCourseHole } from '@pipit/domain/rounds';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Column, Row, SPACING, Text } from '../../design-system/index.js';
import { useHoleDetails } from '../../hooks/rounds/useHoleDetails.js';
import { useCurrentHole } from '../../hooks/rounds/useRound.js';
import { joinDetails } from '../../utils/format.js';
import { coursePropType, roundPropType } from '../propTypes.js';
import { TOP_BAR_HEIGHT, useMapStyles } from './mapStyles.js';

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: SPACING.md, right: SPACING.md, minHeight: TOP_BAR_HEIGHT },
  // The text may run under the empty edges of the arrows' touch areas.
  title: { marginHorizontal: -SPACING.lg, pointerEvents: 'none' },
});

export function MapTopBar({ round, course }) {
  const mapStyles = useMapStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { hole, previousHole, nextHole, goToHole } = useCurrentHole(round);
  const details = useHoleDetails(round, hole);
  const videoUrl = course?.hasVideo && findCourseHole(course.holes, hole.number).videoUrl;

  return (
    <Row gap="sm" align="stretch" style={[styles.bar, { top: insets.top + SPACING.sm }]}>
      <Button
        label="Leave the map"
        icon="chevron-down"
        variant="heroPlain"
        isIconOnly
        style={mapStyles.control}
        onPress={() => navigation.goBack()}
      />
      <Row isFlexible style={mapStyles.control}>
        <Button
          label="Previous hole"
          icon="chevron-back"
          variant="heroPlain"
          isIconOnly
          isDisabled={!previousHole}
          onPress={() => goToHole(previousHole.number)}
        />
        <Column isFlexible align="center" style={styles.title}>
          <Text
            variant="heading"
            color="onHero"
            role="heading"
            maxFontSizeMultiplier={1.3}
          >{`Hole ${hole.number}`}</Text>
          <Text
            variant="caption"
            color="onHeroSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {joinDetails(`Par ${hole.par}`, details)}
          </Text>
        </Column>
        <Button
          label="Next hole"
          icon="chevron-forward"
          variant="heroPlain"
          isIconOnly
          isDisabled={!nextHole}
          onPress={() => goToHole(nextHole.number)}
        />
      </Row>
      {videoUrl && (
        <Button
          label="Play flyover"
          icon="play"
          variant="heroPlain"
          isIconOnly
          style={mapStyles.control}
          onPress={() =>
            navigation.navigate('Flyover', {
              videoUrl,
              title: `Hole ${hole.number} · Par ${hole.par}`,
            })
          }
        />
      )}
    </Row>
  );
}

MapTopBar.propTypes = { round: roundPropType.isRequired, course: coursePropType };
