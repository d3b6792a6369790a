import { formatRank } from '@pipit/domain/events';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import {
  BRAND_COLORS,
  Column,
  Figure,
  Mascot,
  RADII,
  Row,
  SPACING,
  Text,
  ThemeContext,
  THEMES,
} from '../../design-system/index.js';
import { formatDate } from '../../utils/dates.js';
import { formatCount, joinDetails } from '../../utils/format.js';
import { describeFormat, describeRowNotes, formatRowScore } from './eventText.js';
import { eventPropType, rowPropType } from './propTypes.js';

const MAX_ROW_COUNT = 10;

const styles = StyleSheet.create({
  poster: { gap: SPACING.md, padding: SPACING.lg, backgroundColor: BRAND_COLORS.navy },
  table: { borderRadius: RADII.field, backgroundColor: BRAND_COLORS.white, overflow: 'hidden' },
  row: { minHeight: 38, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  winnerRow: { minHeight: 54, backgroundColor: BRAND_COLORS.sun },
  stripedRow: { backgroundColor: THEMES.light.colors.background },
  rank: { minWidth: 30 },
});

function PosterRow({ event, row, isStriped }) {
  const isWinner = row.rank === 1;
  const notes = joinDetails(
    describeRowNotes(row),
    row.playedHoleCount < event.holeCount && formatCount(row.playedHoleCount, 'hole'),
  );

  return (
    <Row
      gap="sm"
      style={[styles.row, isStriped && styles.stripedRow, isWinner && styles.winnerRow]}
    >
      <Figure style={styles.rank}>{formatRank(row)}</Figure>
      <Column isFlexible>
        <Text variant={isWinner ? 'section' : 'bodyStrong'} numberOfLines={2}>
          {row.displayName}
        </Text>
        {Boolean(notes) && <Text variant="caption">{notes}</Text>}
      </Column>
      <Figure size={isWinner ? 30 : 22}>{formatRowScore(row, event.scoringFormat)}</Figure>
    </Row>
  );
}

PosterRow.propTypes = {
  event: eventPropType.isRequired,
  row: rowPropType.isRequired,
  isStriped: PropTypes.bool.isRequired,
};

/** The top of a final result as a picture to share. It looks the same in every theme. */
export function ResultPoster({ event, rows, ref }) {
  const topRows = rows.filter((row) => row.rank !== null).slice(0, MAX_ROW_COUNT);

  return (
    <ThemeContext value={THEMES.light}>
      <View ref={ref} collapsable={false} style={styles.poster}>
        <Row gap="md">
          <Column isFlexible>
            <Text variant="label" color="accent">
              Final result
            </Text>
            <Text variant={event.name.length > 18 ? 'heading' : 'title'} color="onHero">
              {event.name}
            </Text>
            <Text variant="supporting" color="onHeroSecondary">
              {joinDetails(event.courseName, formatDate(event.date, 'MMMM d, yyyy'))}
            </Text>
          </Column>
          <Mascot size={68} />
        </Row>
        <View style={styles.table}>
          {topRows.map((row, index) => (
            <PosterRow
              key={row.participantId}
              event={event}
              row={row}
              isStriped={index % 2 === 0}
            />
          ))}
        </View>
        <Row gap="md">
          <Column isFlexible>
            <Text variant="caption" color="onHeroSecondary">
              {joinDetails(describeFormat(event), formatCount(rows.length, 'player'))}
            </Text>
          </Column>
          <Figure color="onHero">Pipit</Figure>
        </Row>
      </View>
    </ThemeContext>
  );
}

ResultPoster.propTypes = {
  event: eventPropType.isRequired,
  rows: PropTypes.arrayOf(rowPropType).isRequired,
  ref: PropTypes.shape({}).isRequired,
};
