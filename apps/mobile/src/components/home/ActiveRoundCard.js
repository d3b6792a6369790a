import { buildCard, findCourseHole, formatToPar } from '@pipit/domain/rounds';
import { View } from 'react-native';
import {
  Button,
  Card,
  Column,
  createStyleHook,
  Figure,
  Row,
  Text,
} from '../../design-system/index.js';
import { useCourse } from '../../hooks/courses/useCourse.js';
import { useEventRank } from '../../hooks/events/useEventRank.js';
import { useCurrentHole } from '../../hooks/rounds/useRound.js';
import { useRoundNavigation } from '../../hooks/rounds/useRoundNavigation.js';
import { HoleThumbnail } from '../holeMap/HoleThumbnail.js';
import { roundPropType } from '../propTypes.js';

const useStyles = createStyleHook(({ colors }) => ({
  figures: { columnGap: 22 },
  progress: { gap: 3 },
  segment: { flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.heroTrack },
  playedSegment: { backgroundColor: colors.onHero },
  currentSegment: { backgroundColor: colors.accent },
}));

export function ActiveRoundCard({ round }) {
  const styles = useStyles();
  const { resumeRound } = useRoundNavigation();
  const course = useCourse(round.courseId).data;
  const { hole: currentHole } = useCurrentHole(round);
  const rank = useEventRank(round.eventId);
  const { holes, totals } = buildCard(round);
  const figures = [
    { label: 'Hole', value: currentHole.number },
    { label: 'To par', value: formatToPar(totals.toPar) },
    rank && { label: `of ${rank.playerCount}`, value: rank.rankLabel },
  ].filter(Boolean);

  return (
    <Card isHero gap="md">
      <Row gap="md" align="stretch">
        <Column gap="md" justify="space-between" isFlexible>
          <View>
            <Text variant="label" color="accent">
              Round in progress
            </Text>
            <Text variant="heading" color="onHero" numberOfLines={2}>
              {round.courseName}
            </Text>
          </View>
          <Row canWrap style={styles.figures}>
            {figures.map(({ label, value }) => (
              <View key={label} accessible>
                <Figure size={40} color="onHero">
                  {value}
                </Figure>
                <Text variant="supporting" color="onHeroSecondary">
                  {label}
                </Text>
              </View>
            ))}
          </Row>
          <Row
            accessible
            aria-label={`${totals.playedHoleCount} of ${holes.length} holes scored`}
            style={styles.progress}
          >
            {holes.map((hole) => (
              <View
                key={hole.number}
                style={[
                  styles.segment,
                  hole.strokes !== null && styles.playedSegment,
                  hole.number === currentHole.number && styles.currentSegment,
                ]}
              />
            ))}
          </Row>
        </Column>
        {course?.hasMap && (
          <HoleThumbnail
            hole={findCourseHole(course.holes, currentHole.number)}
            outlines={course.outlines}
            width={84}
            height={140}
          />
        )}
      </Row>
      <Button label="Resume round" variant="accent" onPress={() => resumeRound(round)} />
    </Card>
  );
}

ActiveRoundCard.propTypes = { round: roundPropType.isRequired };
