import PropTypes from 'prop-types';
import { Card, Column, Figure, Icon, Row, Text } from '../../design-system/index.js';
import { describeCountback, formatRowScore, SCORE_LABELS } from './eventText.js';
import { eventPropType, rowPropType } from './propTypes.js';

/** Returns what qualifies the result of a single `winner`, or null. */
function describeWin(winner, { holeCount }) {
  if (winner.playedHoleCount < holeCount) {
    return `After ${winner.playedHoleCount} of ${holeCount} holes`;
  }
  return winner.countbackHoleCount ? `On countback, ${describeCountback(winner)}` : null;
}

/** Names the winner of a closed event, if anyone scored. */
export function WinnerCard({ event, rows }) {
  const winners = rows.filter((row) => row.rank === 1);
  if (winners.length === 0) {
    return null;
  }

  const note = winners.length === 1 ? describeWin(winners[0], event) : null;
  return (
    <Card isHero accessible>
      <Row gap="md">
        <Column isFlexible>
          <Row gap="xs">
            <Icon name="trophy" size={16} color="accent" />
            <Text variant="label" color="accent">
              {winners.length > 1 ? 'Joint winners' : 'Winner'}
            </Text>
          </Row>
          <Text variant="heading" color="onHero" numberOfLines={3} maxFontSizeMultiplier={1.15}>
            {winners.map((row) => row.displayName).join(', ')}
          </Text>
          {note && (
            <Text variant="supporting" color="onHeroSecondary">
              {note}
            </Text>
          )}
        </Column>
        <Column align="center">
          <Figure size={44} color="onHero">
            {formatRowScore(winners[0], event.scoringFormat)}
          </Figure>
          <Text variant="caption" color="onHeroSecondary">
            {SCORE_LABELS[event.scoringFormat]}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

WinnerCard.propTypes = {
  event: eventPropType.isRequired,
  rows: PropTypes.arrayOf(rowPropType).isRequired,
};
