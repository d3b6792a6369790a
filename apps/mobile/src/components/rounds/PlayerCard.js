import { formatToPar, splitIntoNines } from '@pipit/domain/rounds';
import PropTypes from 'prop-types';
import { Badge, Card, Figure, ListRow, Row } from '../../design-system/index.js';
import { joinDetails } from '../../utils/format.js';
import { formatHandicap } from '../../utils/handicapText.js';
import { describeFormatResult, FORMAT_FIELDS } from '../../utils/scoreText.js';
import { playerPropType, roundPropType } from '../propTypes.js';
import { NineGrid } from '../scorecard/NineGrid.js';

/** One player's whole card. In a group or with a handicap, a row above it gives their result. */
export function PlayerCard({ round, player: { guestId, name, card }, onSelectHole }) {
  const { holes, totals, playingHandicap } = card;
  const extraFields = [
    ...FORMAT_FIELDS[round.scoringFormat],
    ...(totals.putts === null ? [] : ['putts']),
  ];
  const formatResult = describeFormatResult(totals, round.scoringFormat);
  const hasNetTotal =
    round.scoringFormat !== 'stableford' && playingHandicap !== null && totals.netStrokes !== null;
  const subtitle = joinDetails(
    guestId && 'Guest',
    playingHandicap !== null && `Plays off ${formatHandicap(playingHandicap)}`,
    hasNetTotal && `Net ${totals.netStrokes}`,
    totals.playedHoleCount < holes.length && `${totals.playedHoleCount} of ${holes.length} holes`,
  );
  const result = totals.strokes !== null && (
    <Row gap="sm">
      <Figure size={28}>{formatResult ?? totals.strokes}</Figure>
      <Badge label={formatResult ? `Gross ${totals.strokes}` : formatToPar(totals.toPar)} />
    </Row>
  );

  return (
    <Card isPadded={false}>
      {(round.guests.length > 0 || playingHandicap !== null || formatResult !== null) && (
        <ListRow title={name} subtitle={subtitle} trailing={result} />
      )}
      {splitIntoNines(holes).map((nine) => (
        <NineGrid
          key={nine[0].number}
          holes={nine}
          extraFields={extraFields}
          onSelectHole={onSelectHole}
        />
      ))}
    </Card>
  );
}

PlayerCard.propTypes = {
  round: roundPropType.isRequired,
  player: playerPropType.isRequired,
  onSelectHole: PropTypes.func.isRequired,
};
