import { calculateLiveScore, formatRank } from '@pipit/domain/events';
import { formatToPar } from '@pipit/domain/rounds';
import PropTypes from 'prop-types';
import { memo } from 'react';
import { shallow } from 'zustand/vanilla/shallow';
import {
  Column,
  createStyleHook,
  Figure,
  Icon,
  Row,
  SPACING,
  Text,
  Touchable,
} from '../../design-system/index.js';
import { describeRowNotes, formatRowScore, SCORE_LABELS } from './eventText.js';
import { eventPropType, rowPropType } from './propTypes.js';

const useStyles = createStyleHook(({ colors }) => ({
  columns: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: 14 },
  header: { paddingBottom: SPACING.sm },
  row: { minHeight: 54, paddingVertical: 6 },
  ownRow: { backgroundColor: colors.primaryMuted },
  rank: { minWidth: 36 },
  player: { flex: 1 },
  name: { flexShrink: 1 },
  progress: { minWidth: 36, textAlign: 'center' },
  score: { minWidth: 46, textAlign: 'right' },
}));

/** A live Stableford event is ordered by points against two a hole, so that figure is shown too. */
function hasPaceColumn({ scoringFormat, status }) {
  return scoringFormat === 'stableford' && status === 'open';
}

function formatProgress({ playedHoleCount }, holeCount) {
  return playedHoleCount === holeCount ? 'F' : String(playedHoleCount || '–');
}

function describeRow(row, name, { holeCount, scoringFormat }) {
  if (row.rank === null) {
    return `${name}, ${row.isWithdrawn ? 'withdrawn' : 'not started'}`;
  }
  return [
    name,
    `position ${formatRank(row)}`,
    row.playedHoleCount === holeCount ? 'finished' : `thru ${row.playedHoleCount}`,
    `${SCORE_LABELS[scoringFormat].toLowerCase()} ${formatRowScore(row, scoringFormat)}`,
    describeRowNotes(row),
  ]
    .filter(Boolean)
    .join(', ');
}

export function LeaderboardHeader({ event }) {
  const styles = useStyles();
  const columns = [
    ['Pos', styles.rank],
    ['Player', styles.player],
    ['Thru', styles.progress],
    ...(hasPaceColumn(event) ? [['+/−', styles.progress]] : []),
    [SCORE_LABELS[event.scoringFormat], styles.score],
  ];

  return (
    <Row aria-hidden style={[styles.columns, styles.header]}>
      {columns.map(([label, style]) => (
        <Text
          key={label}
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={1.3}
          style={style}
        >
          {label}
        </Text>
      ))}
    </Row>
  );
}

LeaderboardHeader.propTypes = { event: eventPropType.isRequired };

function RankChange({ rankChange }) {
  const [icon, color] = rankChange > 0 ? ['caret-up', 'success'] : ['caret-down', 'error'];
  return (
    <Row>
      <Icon name={icon} size={11} color={color} />
      <Text variant="caption" color={color}>
        {Math.abs(rankChange)}
      </Text>
    </Row>
  );
}

RankChange.propTypes = { rankChange: PropTypes.number.isRequired };

function RowContent({ row, event, isOwn, isExpanded, onToggle }) {
  const styles = useStyles();
  const name = isOwn ? 'You' : row.displayName;
  const notes = describeRowNotes(row);
  const liveScore = row.rank === null ? null : calculateLiveScore(row, event.scoringFormat);

  return (
    <Touchable
      aria-label={describeRow(row, name, event)}
      aria-expanded={isExpanded}
      style={[styles.columns, styles.row, isOwn && styles.ownRow]}
      onPress={() => onToggle(isExpanded ? null : row.participantId)}
    >
      <Figure size={22} color={row.rank === null ? 'textSecondary' : 'text'} style={styles.rank}>
        {formatRank(row)}
      </Figure>
      <Column style={styles.player}>
        <Row gap="xs">
          <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          {event.status === 'open' && row.rankChange !== 0 && (
            <RankChange rankChange={row.rankChange} />
          )}
        </Row>
        {Boolean(notes) && (
          <Text variant="caption" color="textSecondary">
            {notes}
          </Text>
        )}
      </Column>
      <Text color="textSecondary" style={styles.progress}>
        {formatProgress(row, event.holeCount)}
      </Text>
      {hasPaceColumn(event) && (
        <Text color="textSecondary" style={styles.progress}>
          {formatToPar(liveScore)}
        </Text>
      )}
      <Figure size={26} color={liveScore < 0 ? 'success' : 'text'} style={styles.score}>
        {formatRowScore(row, event.scoringFormat)}
      </Figure>
    </Touchable>
  );
}

RowContent.propTypes = {
  row: rowPropType.isRequired,
  event: eventPropType.isRequired,
  isOwn: PropTypes.bool.isRequired,
  isExpanded: PropTypes.bool.isRequired,
  onToggle: PropTypes.func.isRequired,
};

/** Every update brings new objects for all rows, so a row is compared by its fields. */
function arePropsEqual({ row, ...props }, { row: nextRow, ...nextProps }) {
  return shallow(row, nextRow) && shallow(props, nextProps);
}

/** `onToggle` receives the `participantId` to expand, or null. */
export const LeaderboardRow = memo(RowContent, arePropsEqual);
