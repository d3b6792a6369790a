import PropTypes from 'prop-types';
import { View } from 'react-native';
import {
  Badge,
  Column,
  createStyleHook,
  Icon,
  RADII,
  Row,
  SPACING,
  Text,
  Touchable,
} from '../../design-system/index.js';
import { useApiQuery } from '../../hooks/useApiQuery.js';
import { useUser } from '../../hooks/useUser.js';
import { formatTravelDistance, joinDetails } from '../../utils/format.js';
import { HoleThumbnail } from '../holeMap/HoleThumbnail.js';
import { coursePropType } from '../propTypes.js';

const THUMBNAIL_SIZE = { width: 56, height: 72 };
const THUMBNAIL_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  placeholder: {
    ...THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    backgroundColor: colors.surfaceMuted,
  },
  name: { flex: 1 },
  badges: { marginTop: SPACING.xs },
}));

function describeCourse({ town, holeCount, par }) {
  return joinDetails(town, holeCount && `${holeCount} holes`, par && `Par\u00A0${par}`);
}

export function CourseRow({ course, onPress }) {
  const styles = useStyles();
  const { units } = useUser();
  const thumbnail = useApiQuery(`/courses/${course.id}/thumbnail`, {
    enabled: course.hasMap,
    staleTime: THUMBNAIL_LIFETIME_MS,
  }).data;
  const Container = onPress ? Touchable : View;

  return (
    <Container style={styles.row} onPress={onPress}>
      {thumbnail ? (
        <HoleThumbnail {...thumbnail} {...THUMBNAIL_SIZE} depthM={150} />
      ) : (
        <View style={styles.placeholder}>
          <Icon name="flag-outline" color="textSecondary" />
        </View>
      )}
      <Column isFlexible>
        <Row gap="sm" align="baseline">
          <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {course.name}
          </Text>
          {Number.isFinite(course.distanceM) && (
            <Text variant="supporting" color="textSecondary">
              {formatTravelDistance(course.distanceM, units)}
            </Text>
          )}
        </Row>
        <Text variant="supporting" color="textSecondary">
          {describeCourse(course)}
        </Text>
        <Row gap="xs" canWrap style={styles.badges}>
          {course.hasMap ? (
            <Badge icon="map-outline" label="Map" />
          ) : (
            <Badge icon="grid-outline" label="Scorecard only" />
          )}
          {course.hasVideo && <Badge icon="play-outline" label="Video" />}
          {course.hasCheckin && <Badge icon="barcode-outline" label="Check-in" />}
        </Row>
      </Column>
    </Container>
  );
}

CourseRow.propTypes = { course: coursePropType.isRequired, onPress: PropTypes.func };
