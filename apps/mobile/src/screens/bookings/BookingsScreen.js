import { countDaysUntil } from '@pipit/domain/bookings';
import { useNavigation } from '@react-navigation/native';
import { BookingRow } from '../../components/bookings/BookingRow.js';
import { PartnerNotice } from '../../components/bookings/PartnerNotice.js';
import { PartnerSection } from '../../components/bookings/PartnerSection.js';
import { QueryFallback } from '../../components/common/QueryFallback.js';
import { StaleDataBanner } from '../../components/common/StaleDataBanner.js';
import {
  Button,
  CardList,
  Header,
  ListSkeleton,
  Screen,
  SPACING,
  StateView,
} from '../../design-system/index.js';
import { useBookedCourses } from '../../hooks/bookings/useBookedCourses.js';
import { useBookingActions } from '../../hooks/bookings/useBookingActions.js';
import { useBookings } from '../../hooks/bookings/useBookings.js';
import { useCurrentTime } from '../../hooks/bookings/useCurrentTime.js';
import { usePartnerRefresh } from '../../hooks/bookings/usePartnerLink.js';

export function BookingsScreen() {
  const navigation = useNavigation();
  const now = useCurrentTime();
  const query = useBookings();
  const refresh = usePartnerRefresh();
  const showActions = useBookingActions();
  const bookings = (query.data ?? []).filter((booking) => countDaysUntil(booking, now) >= 0);
  useBookedCourses(bookings);

  const handleRefresh = () =>
    Promise.all([query.refetch(), refresh.isEnabled && refresh.refetch()]);

  const emptyState =
    query.data && !refresh.isLoading ? (
      <StateView
        icon="calendar-outline"
        title="No tee times yet"
        message="Add your next one and Pipit gets the course, the scorecard and your pass ready."
      />
    ) : (
      <QueryFallback query={query} errorTitle="Can't load your tee times">
        <ListSkeleton leadingWidth={76} leadingHeight={44} />
      </QueryFallback>
    );

  return (
    <Screen
      header={<Header title="Tee times" />}
      isScrollable={false}
      footer={
        <Button
          label="Add a tee time"
          icon="add"
          isFlexible
          onPress={() => navigation.navigate('BookingForm')}
        />
      }
    >
      <CardList
        items={bookings}
        renderItem={(booking) => (
          <BookingRow booking={booking} now={now} onPress={() => showActions(booking)} />
        )}
        ListHeaderComponent={
          <>
            <StaleDataBanner query={query} subject="your tee times" isListHeader />
            <PartnerNotice refresh={refresh} />
          </>
        }
        ListEmptyComponent={emptyState}
        ListFooterComponent={
          <PartnerSection
            isRefreshing={refresh.isFetching}
            onRefresh={refresh.isEnabled ? handleRefresh : undefined}
          />
        }
        ListFooterComponentStyle={{ marginTop: SPACING.lg }}
        onRefresh={handleRefresh}
      />
    </Screen>
  );
}
