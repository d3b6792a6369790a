import { formatRank } from '@pipit/domain/events';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import {
  BRAND_COLORS,
  Column,
  Figure,
  RADII,
  Row,
  SPACING,
  Text,
  ThemeContext,
  THEMES,
} from '../../design-system/index.js';
import { formatDate } from '../../utils/dates.js';
import { formatCount, joinDetails } from '../../utils/format.js';
import { MascotBadge } from '../account/MascotBadge.js';
import {
  describeFormat,
  describeRowNotes,
  formatRowScore,
  getNameVariant,
  SCORE_LABELS,
} from './eventText.js';
import { eventPropType, rowPropType } from './propTypes.js';

const MAX_RANK = 10;

/** Bounds the size of the captured bitmap when many players are tied. */
const MAX_ROW_COUNT = 20;

const styles = StyleSheet.create({
  poster: { gap: SPACING.md, padding: SPACING.lg, backgroundColor: BRAND_COLORS.navy },
  table: { borderRadius: RADII.field, backgroundColor: BRAND_COLORS.white, overflow: 'hidden' },
  row: { minHeight: 38, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
  headerRow: { minHeight: 30 },
  winnerRow: { minHeight: 54, backgroundColor: BRAND_COLORS.sun },
  stripedRow: { backgroundColor: THEMES.light.colors.background },
  rank: { minWidth: 30 },
  player: { flex: 1 },
  emptyTable: { padding: SPACING.xl },
});

// The image is for other people, so its text ignores this phone's text size.

function PosterText(props) {
  return <Text maxFontSizeMultiplier={1} {...props} />;
}

function PosterFigure(props) {
  return <Figure maxFontSizeMultiplier={1} {...props} />;
}

function PosterRow({ event, row, isStriped }) {
  const isWinner = row.rank === 1;
  const notes = joinDetails(
    describeRowNotes(row),
    row.playedHoleCount < event.holeCount && `${row.playedHoleCount} of ${event.holeCount} holes`,
  );

  return (
    <Row
      gap="sm"
      style={[styles.row, isStriped && styles.stripedRow, isWinner && styles.winnerRow]}
    >
      <PosterFigure style={styles.rank}>{formatRank(row)}</PosterFigure>
      <Column isFlexible>
        <PosterText variant={isWinner ? 'section' : 'bodyStrong'}>{row.displayName}</PosterText>
        {Boolean(notes) && (
          <PosterText variant="caption" color={isWinner ? 'text' : 'textSecondary'}>
            {notes}
          </PosterText>
        )}
      </Column>
      <PosterFigure size={isWinner ? 30 : 22}>
        {formatRowScore(row, event.scoringFormat)}
      </PosterFigure>
    </Row>
  );
}

PosterRow.propTypes = {
  event: eventPropType.isRequired,
  row: rowPropType.isRequired,
  isStriped: PropTypes.bool.isRequired,
};

function PosterTable({ event, rows }) {
  const columns = [
    ['Pos', styles.rank],
    ['Player', styles.player],
    [SCORE_LABELS[event.scoringFormat]],
  ];

  return (
    <View style={styles.table}>
      <Row gap="sm" style={[styles.row, styles.headerRow]}>
        {columns.map(([label, style]) => (
          <PosterText key={label} variant="caption" color="textSecondary" style={style}>
            {label}
          </PosterText>
        ))}
      </Row>
      {rows.map((row, index) => (
        <PosterRow key={row.participantId} event={event} row={row} isStriped={index % 2 === 0} />
      ))}
      {rows.length === 0 && (
        <PosterText align="center" style={styles.emptyTable}>
          No scores were returned
        </PosterText>
      )}
    </View>
  );
}

PosterTable.propTypes = {
  event: eventPropType.isRequired,
  rows: PropTypes.arrayOf(rowPropType).isRequired,
};

/** The top ten and ties of a final result as a picture to share. It looks the same in every theme. */
export function ResultPoster({ event, rows, ref }) {
  const rankedRows = rows.filter((row) => row.rank !== null);
  const topRows = rankedRows.filter((row) => row.rank <= MAX_RANK).slice(0, MAX_ROW_COUNT);
  const fieldSize = formatCount(rows.length, 'player');

  return (
    <ThemeContext value={THEMES.light}>
      <View ref={ref} collapsable={false} style={styles.poster}>
        <Row gap="md">
          <Column isFlexible>
            <PosterText variant="label" color="accent">
              {joinDetails('Final result', formatDate(event.date, 'MMM d, yyyy'))}
            </PosterText>
            <PosterText variant={getNameVariant(event)} color="onHero">
              {event.name}
            </PosterText>
            <PosterText variant="supporting" color="onHeroSecondary">
              {event.courseName}
            </PosterText>
          </Column>
          <MascotBadge size={54} />
        </Row>
        <PosterTable event={event} rows={topRows} />
        <Row gap="md">
          <Column isFlexible>
            <PosterText variant="caption" color="onHero">
              {topRows.length < rankedRows.length
                ? `Top ${topRows.length} of ${fieldSize}`
                : fieldSize}
            </PosterText>
            <PosterText variant="caption" color="onHeroSecondary">
              {joinDetails(`${event.holeCount} holes`, describeFormat(event))}
            </PosterText>
          </Column>
          <PosterFigure size={24} color="onHero">
            Pipit
          </PosterFigure>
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
