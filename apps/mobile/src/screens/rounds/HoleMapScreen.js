import { useIsFocused } from '@react-navigation/native';
import KeepAwake from '@sayem314/react-native-keep-awake';
import { useState } from 'react';
import { ActivityIndicator, StatusBar, View } from 'react-native';
import { QueryFallback } from '../../components/common/QueryFallback.js';
import { HoleMap } from '../../components/holeMap/HoleMap.js';
import { MapBottomBar } from '../../components/holeMap/MapBottomBar.js';
import { MapTopBar } from '../../components/holeMap/MapTopBar.js';
import { roundPropType } from '../../components/propTypes.js';
import { RoundLoader } from '../../components/rounds/RoundLoader.js';
import {
  BRAND_COLORS,
  COURSE_COLORS,
  createStyleHook,
  StateView,
  useTheme,
} from '../../design-system/index.js';
import { useCourse } from '../../hooks/courses/useCourse.js';
import { useCurrentHole } from '../../hooks/rounds/useRound.js';
import { useLocationTracking } from '../../hooks/useLocation.js';

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  mapArea: { flex: 1, overflow: 'hidden' },
  grass: { flex: 1, backgroundColor: COURSE_COLORS.surround },
}));

function HoleMapContent({ round }) {
  const styles = useStyles();
  const { isDark } = useTheme();
  const isFocused = useIsFocused();
  const courseQuery = useCourse(round.courseId);
  const { hole } = useCurrentHole(round);
  const [size, setSize] = useState(null);
  const course = courseQuery.data;
  const hasMap = Boolean(course?.hasMap);
  useLocationTracking({ isEnabled: hasMap });

  const handleLayout = ({ nativeEvent: { layout } }) => {
    // A covered screen can report an empty layout, which would discard the camera.
    if (layout.height > 0) {
      setSize(layout);
    }
  };

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar barStyle={hasMap || isDark ? 'light-content' : 'dark-content'} />}
      {isFocused && hasMap && <KeepAwake />}
      <View
        testID="map-area"
        style={[styles.mapArea, hasMap && styles.grass]}
        onLayout={handleLayout}
      >
        {hasMap && size && <HoleMap key={hole.number} round={round} course={course} size={size} />}
        {course && !hasMap && (
          <StateView
            icon="map-outline"
            title="No map for this course yet"
            message="You can still keep your score and measure your shots."
          />
        )}
        {!course && (
          <QueryFallback query={courseQuery} errorTitle="Can't load the map">
            <ActivityIndicator
              size="large"
              color={BRAND_COLORS.white}
              aria-label="Loading the map"
              style={styles.grass}
            />
          </QueryFallback>
        )}
        <MapTopBar round={round} course={course} />
      </View>
      <MapBottomBar round={round} />
    </View>
  );
}

HoleMapContent.propTypes = { round: roundPropType.isRequired };

export function HoleMapScreen() {
  return <RoundLoader title="Hole map">{(round) => <HoleMapContent round={round} />}</RoundLoader>;
}
