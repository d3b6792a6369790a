import { formatToPar } from '@pipit/domain/rounds';
import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import {
  Badge,
  Card,
  Column,
  Divider,
  Figure,
  ListRow,
  Row,
  SPACING,
  Text,
} from '../../design-system/index.js';
import { formatDay } from '../../utils/dates.js';
import { formatCount, joinDetails } from '../../utils/format.js';
import { statsPropType } from './propTypes.js';
import { formatAverage, formatAverageToPar } from './statsText.js';
import { TrendChart } from './TrendChart.js';

function ScoreChangeBadge({ scoreChange }) {
  const amount = formatAverage(Math.abs(scoreChange));
  if (Number(amount) === 0) {
    return <Badge label="Steady" />;
  }

  return scoreChange < 0 ? (
    <Badge tone="success" icon="trending-down" label={`${amount} better`} />
  ) : (
    <Badge tone="warning" icon="trending-up" label={`${amount} higher`} />
  );
}

ScoreChangeBadge.propTypes = { scoreChange: PropTypes.number.isRequired };

/** The average score, its trend, and a link to the best round. */
export function ScoreTrendCard({
  stats: { averageScore, averageToPar, scoreChange, trend, holeCount },
}) {
  const navigation = useNavigation();
  const openRound = (roundId) => navigation.navigate('RoundSummary', { roundId });
  const bestPoint = trend.reduce((best, point) => (point.strokes <= best.strokes ? point : best));
  const roundCountText = formatCount(trend.length, holeCount === 9 ? 'nine-hole round' : 'round');

  return (
    <Card isPadded={false}>
      <Column style={{ padding: SPACING.lg, paddingBottom: SPACING.sm }}>
        <Text variant="supporting" color="textSecondary">
          {joinDetails('Average score', roundCountText)}
        </Text>
        <Row justify="space-between" canWrap>
          <Row gap="sm" align="baseline">
            <Figure size={52} aria-label={`Average score ${formatAverage(averageScore)}`}>
              {formatAverage(averageScore)}
            </Figure>
            <Figure color="textSecondary" aria-label={`To par ${formatAverageToPar(averageToPar)}`}>
              {formatAverageToPar(averageToPar)}
            </Figure>
          </Row>
          {scoreChange !== null && <ScoreChangeBadge scoreChange={scoreChange} />}
        </Row>
        {trend.length > 1 ? (
          <TrendChart trend={trend} onOpenRound={openRound} />
        ) : (
          <Text variant="supporting" color="textSecondary" style={{ marginVertical: SPACING.xs }}>
            Your trend line starts with a second round.
          </Text>
        )}
      </Column>
      <Divider />
      <ListRow
        icon={trend.length > 1 ? 'ribbon-outline' : 'golf-outline'}
        title={trend.length > 1 ? 'Best round' : 'Your round'}
        subtitle={formatDay(bestPoint.startedAt)}
        value={`${bestPoint.strokes} (${formatToPar(bestPoint.toPar)})`}
        onPress={() => openRound(bestPoint.roundId)}
      />
    </Card>
  );
}

ScoreTrendCard.propTypes = { stats: statsPropType.isRequired };
