import { CHECKIN_POINTS } from '@pipit/domain/bookings';
import { useNavigation } from '@react-navigation/native';
import { PointsHero } from '../../components/bookings/PointsHero.js';
import { DateBlock } from '../../components/common/DateBlock.js';
import { QueryFallback } from '../../components/common/QueryFallback.js';
import { StaleDataBanner } from '../../components/common/StaleDataBanner.js';
import {
  CardList,
  Column,
  Figure,
  Header,
  ListRow,
  ListSkeleton,
  RADII,
  Screen,
  Skeleton,
  SPACING,
  StateView,
  Text,
} from '../../design-system/index.js';
import { useApiList, useApiQuery } from '../../hooks/useApiQuery.js';
import { formatDistantYear } from '../../utils/dates.js';
import { joinDetails } from '../../utils/format.js';

function renderCheckin({ courseName, date, points }) {
  return (
    <ListRow
      title={courseName}
      subtitle={joinDetails('Check-in', formatDistantYear(date))}
      leading={<DateBlock date={date} />}
      trailing={<Figure size={24} color="success">{`+${points}`}</Figure>}
    />
  );
}

export function PointsScreen() {
  const navigation = useNavigation();
  const points = useApiQuery('/points');
  const history = useApiList('/checkins');
  const header = <Header title="Points" />;
  const handleRefresh = () => Promise.all([points.refetch(), history.refetch()]);

  if (!points.data || !history.data) {
    return (
      <Screen header={header}>
        <QueryFallback
          query={{ error: points.error ?? history.error, refetch: handleRefresh }}
          errorTitle="Can't load your points"
        >
          <Skeleton height={176} radius={RADII.hero} />
          <ListSkeleton rowCount={4} />
        </QueryFallback>
      </Screen>
    );
  }

  if (history.data.length === 0) {
    return (
      <Screen header={header} onRefresh={handleRefresh}>
        <StaleDataBanner query={history} subject="your points" />
        <StateView
          icon="ribbon-outline"
          title="No points yet"
          message={`Earn ${CHECKIN_POINTS} points a visit at any course with check-in.`}
          actionLabel="See your tee times"
          onAction={() => navigation.navigate('Bookings')}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header} isScrollable={false}>
      <CardList
        items={history.data}
        renderItem={renderCheckin}
        ListHeaderComponent={
          <Column gap="lg">
            <StaleDataBanner query={{ ...history, refetch: handleRefresh }} subject="your points" />
            <PointsHero {...points.data} />
            <Text variant="section" role="heading">
              History
            </Text>
          </Column>
        }
        ListHeaderComponentStyle={{ marginBottom: SPACING.sm }}
        onEndReached={history.loadNextPage}
        onRefresh={handleRefresh}
      />
    </Screen>
  );
}
