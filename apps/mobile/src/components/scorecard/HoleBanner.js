import { formatToPar } from '@pipit/domain/rounds';
import { Card, Column, Figure, Row, SPACING, Text } from '../../design-system/index.js';
import { useHoleDetails } from '../../hooks/rounds/useHoleDetails.js';
import { describeFormatResult, describeStrokesReceived } from '../../utils/scoreText.js';
import { cardPropType, holePropType, roundPropType } from '../propTypes.js';

/** The card `hole` being scored, beside the running total of the user's `card`. */
export function HoleBanner({ round, card: { totals }, hole }) {
  const details = useHoleDetails(round, hole);
  const isSoloHandicapRound = round.guests.length === 0 && round.scoringFormat !== 'stroke';

  return (
    <Card isHero style={{ paddingVertical: SPACING.sm }}>
      <Row gap="md">
        <Figure size={60} color="onHero" role="heading" aria-label={`Hole ${hole.number}`}>
          {hole.number}
        </Figure>
        <Column isFlexible>
          <Text variant="heading" color="onHero">{`Par ${hole.par}`}</Text>
          {details !== '' && (
            <Text variant="supporting" color="onHeroSecondary">
              {details}
            </Text>
          )}
          {isSoloHandicapRound && (
            <Text variant="label" color="accent">
              {describeStrokesReceived(hole.strokesReceived) ?? 'No stroke'}
            </Text>
          )}
        </Column>
        <Column align="flex-end">
          <Figure size={34} color="onHero" aria-label={`To par ${formatToPar(totals.toPar)}`}>
            {formatToPar(totals.toPar)}
          </Figure>
          <Text variant="supporting" color="onHeroSecondary">
            {totals.strokes === null
              ? 'To par'
              : `${totals.strokes} thru ${totals.playedHoleCount}`}
          </Text>
          {isSoloHandicapRound && (
            <Text variant="label" color="accent">
              {describeFormatResult(totals, round.scoringFormat) ?? ' '}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}

HoleBanner.propTypes = {
  round: roundPropType.isRequired,
  card: cardPropType.isRequired,
  hole: holePropType.isRequired,
};
