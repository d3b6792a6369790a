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
import { useBookingActions } from '../../hooks/bookings/useBookingActions.js';
import { useUpcomingBookings } from '../../hooks/bookings/useUpcomingBookings.js';

export function BookingsScreen() {
  const navigation = useNavigation();
  const { bookings, now, query, refresh } = useUpcomingBookings();
  const showActions = useBookingActions();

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
