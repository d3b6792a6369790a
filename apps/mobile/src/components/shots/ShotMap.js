import { resolveOrigin } from '@pipit/domain/caddie';
import { findCourseHole } from '@pipit/domain/rounds';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useSession } from '../../context/AuthContext.js';
import { Column, COURSE_COLORS, Row, SPACING } from '../../design-system/index.js';
import { useLocation } from '../../hooks/useLocation.js';
import { selectCurrentHoleNumber } from '../../services/rounds/roundSelectors.js';
import { MapNotice } from '../holeMap/MapNotice.js';
import { HoleView } from './HoleView.js';
import { measurePropType } from './propTypes.js';
import { RangeView } from './RangeView.js';
import { SHOT_PANEL_WIDTH, ShotPanel } from './ShotPanel.js';

const PADDING = { top: 80, right: 28, bottom: 52, left: SHOT_PANEL_WIDTH + SPACING.md };

const styles = StyleSheet.create({
  map: { flex: 1, overflow: 'hidden', backgroundColor: COURSE_COLORS.surround },
  panels: { padding: SPACING.md },
});

/** Returns the round's current hole if it is mapped and the shot is played near it, or else null. */
function useMappedHole({ round, course, start }) {
  const hole = useStore(useSession().roundStore.store, (state) =>
    course?.hasMap ? findCourseHole(course.holes, selectCurrentHoleNumber(state, round)) : null,
  );

  return useLocation(({ position }) => {
    const origin = start ?? position;
    return hole && origin && resolveOrigin(hole, round.teeSet, origin).isFromTee ? null : hole;
  });
}

export function ShotMap({ measure }) {
  const hole = useMappedHole(measure);
  const [viewport, setViewport] = useState(null);

  const handleLayout = ({ nativeEvent }) => {
    const { width, height } = nativeEvent.layout;
    // A covered screen can report an empty layout.
    if (height > 0) {
      setViewport({ width, height, padding: PADDING });
    }
  };

  return (
    <View testID="shot-map" style={styles.map} onLayout={handleLayout}>
      {viewport && hole && <HoleView measure={measure} hole={hole} viewport={viewport} />}
      {viewport && !hole && <RangeView measure={measure} viewport={viewport} />}
      <Row gap="sm" align="flex-start" style={styles.panels}>
        <ShotPanel measure={measure} />
        <Column isFlexible>{!measure.end && <MapNotice />}</Column>
      </Row>
    </View>
  );
}

ShotMap.propTypes = { measure: measurePropType.isRequired };
