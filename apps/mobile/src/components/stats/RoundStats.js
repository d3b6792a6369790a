import { StatRow } from '../../design-system/index.js';
import { formatPercent } from '../../utils/format.js';
import { statsPropType } from './propTypes.js';
import { ScoreTrendCard } from './ScoreTrendCard.js';
import { StatsCard } from './StatsCard.js';
import { formatAverage } from './statsText.js';
import { TeeShotCard } from './TeeShotCard.js';

/** The cards of the figures that come from finished rounds. */
export function RoundStats({ stats }) {
  const roundFigures = [
    { label: 'Fairways', value: formatPercent(stats.fairwayPercent) },
    { label: 'Greens', value: formatPercent(stats.greenInRegulationPercent) },
    { label: 'Putts', value: formatAverage(stats.puttsPerRound) },
    { label: 'OB', value: formatAverage(stats.obPerRound) },
  ];
  const holeFigures = [
    ...stats.scoringByPar.map(({ par, averageStrokes }) => ({
      label: `Par ${par}`,
      value: formatAverage(averageStrokes),
    })),
    { label: 'Putts', value: formatAverage(stats.puttsPerHole) },
  ];

  return (
    <>
      <ScoreTrendCard stats={stats} />
      <StatsCard title="Per round" note={`${stats.holeCount} holes`}>
        <StatRow stats={roundFigures} />
      </StatsCard>
      <TeeShotCard counts={stats.teeResultCounts} />
      <StatsCard title="Per hole" note="Average strokes">
        <StatRow stats={holeFigures} />
      </StatsCard>
    </>
  );
}

RoundStats.propTypes = { stats: statsPropType.isRequired };
