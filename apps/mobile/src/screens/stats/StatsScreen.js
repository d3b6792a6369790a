import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { QueryFallback } from '../../components/common/QueryFallback.js';
import { StaleDataBanner } from '../../components/common/StaleDataBanner.js';
import { ClubTable } from '../../components/stats/ClubTable.js';
import { CourseFilter } from '../../components/stats/CourseFilter.js';
import { PeriodFilter } from '../../components/stats/PeriodFilter.js';
import { RoundStats } from '../../components/stats/RoundStats.js';
import {
  ChipGroup,
  Column,
  ListGroup,
  ListRow,
  RADII,
  Screen,
  Skeleton,
  SPACING,
  StateView,
  TabHeader,
} from '../../design-system/index.js';
import { useNewRoundNavigation } from '../../hooks/rounds/useRoundNavigation.js';
import { getPeriodStart, useStats } from '../../hooks/stats/useStats.js';

const NO_FILTER = { period: 'all', course: null };

const HOLE_COUNT_OPTIONS = [
  { value: 18, label: '18 holes' },
  { value: 9, label: '9 holes' },
];

const SHOT_LINKS = [
  { route: 'ShotMeasure', icon: 'locate-outline', title: 'Measure a shot' },
  { route: 'Shots', icon: 'list-outline', title: 'Your shots' },
  { route: 'ClubBag', icon: 'golf-outline', title: 'Club bag' },
];

function createInitialFilter() {
  return {
    ...NO_FILTER,
    holeCount: 18,
    customStart: getPeriodStart('month'),
    customEnd: new Date(),
  };
}

export function StatsScreen() {
  const navigation = useNavigation();
  const openNewRound = useNewRoundNavigation();
  const [filter, setFilter] = useState(createInitialFilter);
  const { query, hasBothHoleCounts, refreshStats } = useStats(filter);
  const changeFilter = (changes) => setFilter({ ...filter, ...changes });
  const stats = query.data;
  const isFiltered = filter.period !== 'all' || filter.course !== null;
  const canFilter = isFiltered || stats?.roundCount !== 0 || stats.clubs.length > 0;

  const header = (
    <TabHeader
      title="Stats"
      action={
        canFilter && (
          <CourseFilter course={filter.course} onChange={(course) => changeFilter({ course })} />
        )
      }
    />
  );
  const emptyState = isFiltered ? (
    <StateView
      icon="funnel-outline"
      title="No rounds to show"
      message={`You have no finished rounds ${filter.course ? `at ${filter.course.name} ` : ''}in this period.`}
      actionLabel="Show all rounds"
      onAction={() => changeFilter(NO_FILTER)}
    />
  ) : (
    <StateView
      icon="stats-chart"
      title="No finished rounds yet"
      message="Finish a round to see your scores, tee shots and putting here."
      actionLabel="Start round"
      onAction={openNewRound}
    />
  );

  return (
    <Screen header={header} contentStyle={{ gap: SPACING.md }} onRefresh={refreshStats}>
      {canFilter && <PeriodFilter filter={filter} onChange={changeFilter} />}
      {hasBothHoleCounts && (
        <ChipGroup
          label="Round length"
          options={HOLE_COUNT_OPTIONS}
          value={filter.holeCount}
          onChange={(holeCount) => changeFilter({ holeCount })}
        />
      )}
      <StaleDataBanner query={query} subject="your stats" />
      {stats ? (
        <>
          {stats.trend.length > 0 && <RoundStats stats={stats} />}
          {stats.clubs.length > 0 && <ClubTable clubs={stats.clubs} />}
          {stats.trend.length === 0 && emptyState}
        </>
      ) : (
        <QueryFallback query={query} errorTitle="Can't load your stats">
          <Column gap="md" accessible role="progressbar" aria-label="Loading">
            <Skeleton height={320} radius={RADII.card} />
            <Skeleton height={120} radius={RADII.card} />
            <Skeleton height={170} radius={RADII.card} />
          </Column>
        </QueryFallback>
      )}
      <ListGroup>
        {SHOT_LINKS.map(({ route, ...row }) => (
          <ListRow key={route} {...row} onPress={() => navigation.navigate(route)} />
        ))}
      </ListGroup>
    </Screen>
  );
}
