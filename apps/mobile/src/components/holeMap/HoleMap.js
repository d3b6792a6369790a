import { findCourseHole } from '@pipit/domain/rounds';
import PropTypes from 'prop-types';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Column, Row, SPACING } from '../../design-system/index.js';
import { useHoleCamera } from '../../hooks/holeMap/useHoleCamera.js';
import { useHoleLayout } from '../../hooks/holeMap/useHoleLayout.js';
import { useImagery } from '../../hooks/holeMap/useImagery.js';
import { useCurrentHole } from '../../hooks/rounds/useRound.js';
import { useLocation } from '../../hooks/useLocation.js';
import { coursePropType, roundPropType } from '../propTypes.js';
import { DistancePanel } from './DistancePanel.js';
import { HoleBackground } from './HoleBackground.js';
import { LocationOffPanel } from './LocationOffPanel.js';
import { MapNotice } from './MapNotice.js';
import { PANEL_WIDTH, TOP_BAR_HEIGHT, useMapStyles } from './mapStyles.js';
import { TargetOverlay } from './TargetOverlay.js';

const NOTICE_HEIGHT = 68;
const MAX_COMPACT_HEIGHT = 620;

// Google's logo and copyright line occupy the bottom 40 points, so nothing opaque goes there.
const styles = StyleSheet.create({
  panels: { position: 'absolute', left: SPACING.md, right: SPACING.md, bottom: 40 },
});

/** The map of the round's current hole in a view of `size`. Key it by hole to reset the target. */
export function HoleMap({ round, course, size }) {
  const mapStyles = useMapStyles();
  const contentTop = useSafeAreaInsets().top + TOP_BAR_HEIGHT + SPACING.lg;
  const { hole, nextHole, goToHole } = useCurrentHole(round);
  const layout = useHoleLayout(course, round, hole.number);
  const imagery = useImagery();
  const isLocationDenied = useLocation((state) => state.permission === 'denied');
  const [isGreenView, setIsGreenView] = useState(false);
  const padding = useMemo(
    () => ({
      top: contentTop + NOTICE_HEIGHT,
      right: 48,
      bottom: 52,
      left: PANEL_WIDTH + SPACING.md,
    }),
    [contentTop],
  );
  const camera = useHoleCamera({ layout, size, padding, isGreenView });
  const nextCourseHole = nextHole && {
    ...findCourseHole(course.holes, nextHole.number),
    number: nextHole.number,
  };

  return (
    <>
      <HoleBackground course={course} hole={layout.hole} camera={camera} imagery={imagery} />
      {!isLocationDenied && <TargetOverlay layout={layout} camera={camera} />}
      <Row
        gap="sm"
        align="stretch"
        style={[styles.panels, mapStyles.passThrough, { top: contentTop }]}
      >
        <Column gap="sm" justify="space-between" style={mapStyles.passThrough}>
          {isLocationDenied ? (
            <LocationOffPanel />
          ) : (
            <DistancePanel layout={layout} isCompact={size.height <= MAX_COMPACT_HEIGHT} />
          )}
          <Row gap="sm" style={mapStyles.passThrough}>
            <Button
              label={isGreenView ? 'Show the hole' : 'Zoom to the green'}
              icon={isGreenView ? 'contract-outline' : 'flag-outline'}
              variant="heroPlain"
              isIconOnly
              style={mapStyles.control}
              onPress={() => setIsGreenView(!isGreenView)}
            />
            {imagery.isAvailable && (
              <Button
                label={imagery.isShown ? 'Show the drawn hole' : 'Show the aerial image'}
                icon={imagery.isShown ? 'map-outline' : 'earth-outline'}
                variant="heroPlain"
                isIconOnly
                style={mapStyles.control}
                isLoading={imagery.isPending}
                onPress={imagery.toggleImagery}
              />
            )}
          </Row>
        </Column>
        <Column isFlexible style={mapStyles.passThrough}>
          {!isLocationDenied && (
            <MapNotice hole={layout.hole} nextHole={nextCourseHole} onGoToHole={goToHole} />
          )}
        </Column>
      </Row>
    </>
  );
}

HoleMap.propTypes = {
  round: roundPropType.isRequired,
  course: coursePropType.isRequired,
  size: PropTypes.shape({ width: PropTypes.number, height: PropTypes.number }).isRequired,
};
