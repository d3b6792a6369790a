import { formatToPar } from '@pipit/domain/rounds';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { View } from 'react-native';
import {
  Badge,
  Column,
  createStyleHook,
  Figure,
  Row,
  SPACING,
  Text,
  ThemeContext,
  THEMES,
} from '../../design-system/index.js';
import { useRoundHistory } from '../../hooks/rounds/useRoundHistory.js';
import { formatDay } from '../../utils/dates.js';
import { joinDetails } from '../../utils/format.js';
import { cardPropType, roundPropType } from '../propTypes.js';
import { SyncBadge } from '../sync/SyncBadge.js';

/** Enough at 130% text. A name that needs more room than the score leaves gets its own line. */
const TITLE_LETTER_WIDTH = 21;
const MIN_PLAYING_MINUTES = 20;
const MAX_PLAYING_MINUTES = 10 * 60;

const useStyles = createStyleHook(({ colors }) => ({
  // The hero continues the header across the padding of the screen's content.
  hero: {
    marginTop: -SPACING.lg,
    marginHorizontal: -SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
    backgroundColor: colors.hero,
  },
  // Fills the gap that opens below the header when iOS bounces at the top.
  overscroll: {
    position: 'absolute',
    top: -600,
    left: 0,
    right: 0,
    height: 600,
    backgroundColor: colors.hero,
  },
  badges: { marginTop: SPACING.xs },
}));

/** Returns "4 h 12 min", or null for a round that was typed in afterwards or finished on a later day. */
function formatPlayingTime({ startedAt, finishedAt }) {
  const minuteCount = differenceInMinutes(finishedAt ?? startedAt, startedAt);
  if (minuteCount < MIN_PLAYING_MINUTES || minuteCount > MAX_PLAYING_MINUTES) {
    return null;
  }
  return minuteCount < 60
    ? `${minuteCount} min`
    : `${Math.floor(minuteCount / 60)} h ${minuteCount % 60} min`;
}

export function SummaryHero({ round, card: { totals } }) {
  const styles = useStyles();
  const history = useRoundHistory();
  const comparableRounds = (history.data ?? []).filter(
    (other) =>
      other.id !== round.id &&
      other.status === 'finished' &&
      other.courseId === round.courseId &&
      other.holeCount === round.holeCount,
  );
  const isLongName = round.courseName.length > 20;
  const longestWordLength = Math.max(...round.courseName.split(' ').map((word) => word.length));
  const isBest =
    round.status === 'finished' &&
    comparableRounds.length > 0 &&
    comparableRounds.every((other) => totals.strokes < other.strokes);

  return (
    <Column gap="xs" style={styles.hero}>
      <View style={styles.overscroll} />
      <Row gap="md" align="flex-end" justify="space-between" canWrap>
        <Column
          style={{
            flexGrow: 1,
            flexBasis: isLongName ? 210 : longestWordLength * TITLE_LETTER_WIDTH,
          }}
        >
          <Text
            variant={isLongName ? 'heading' : 'title'}
            color="onHero"
            role="heading"
            numberOfLines={3}
            maxFontSizeMultiplier={1.3}
          >
            {round.courseName}
          </Text>
        </Column>
        {totals.strokes !== null && (
          <Row
            gap="xs"
            align="baseline"
            accessible
            aria-label={`Total ${totals.strokes}, ${formatToPar(totals.toPar)}`}
            style={{ marginVertical: -SPACING.sm }}
          >
            <Figure size={80} color="onHero">
              {totals.strokes}
            </Figure>
            <Figure size={28} color="accent">
              {formatToPar(totals.toPar)}
            </Figure>
          </Row>
        )}
      </Row>
      <Text variant="supporting" color="onHeroSecondary">
        {joinDetails(formatDay(round.startedAt), `${round.teeSet} tees`, formatPlayingTime(round))}
      </Text>
      <Row gap="xs" canWrap style={styles.badges}>
        {isBest && (
          <Badge
            tone="hero"
            icon="ribbon-outline"
            label={history.hasNextPage ? 'Your recent best here' : 'Your best here'}
          />
        )}
        {round.status === 'abandoned' && (
          <Badge
            tone="hero"
            label={`Abandoned after ${totals.playedHoleCount} of ${round.holeCount}`}
          />
        )}
        <ThemeContext value={THEMES.dark}>
          <SyncBadge groupId={round.id} />
        </ThemeContext>
      </Row>
    </Column>
  );
}

SummaryHero.propTypes = { round: roundPropType.isRequired, card: cardPropType.isRequired };
