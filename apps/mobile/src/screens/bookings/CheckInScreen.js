import { useNavigation, useRoute } from '@react-navigation/native';
import { View } from 'react-native';
import { CheckinUnavailable } from '../../components/bookings/CheckinUnavailable.js';
import { ScannedPass } from '../../components/bookings/ScannedPass.js';
import { UnscannedPass } from '../../components/bookings/UnscannedPass.js';
import { QueryFallback } from '../../components/common/QueryFallback.js';
import { StaleDataBanner } from '../../components/common/StaleDataBanner.js';
import { Button, Header, RADII, Screen, Skeleton } from '../../design-system/index.js';
import { useCheckin } from '../../hooks/bookings/useCheckin.js';
import { useIsOnline } from '../../hooks/useIsOnline.js';

export function CheckInScreen() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { query, booking, status, nextBooking } = useCheckin(useRoute().params?.bookingId);

  function renderContent() {
    if (!query.data) {
      return (
        <QueryFallback query={query} errorTitle="Can't load your pass">
          <View accessible role="progressbar" aria-label="Loading">
            <Skeleton height={360} radius={RADII.hero} />
          </View>
        </QueryFallback>
      );
    }
    if (status === 'checkedIn') {
      return <ScannedPass booking={booking} />;
    }
    if (status === 'valid' || status === 'upcoming') {
      return <UnscannedPass booking={booking} isToday={status === 'valid'} />;
    }
    return (
      <>
        <StaleDataBanner query={query} subject="your tee times" />
        <CheckinUnavailable status={status} booking={booking} nextBooking={nextBooking} />
      </>
    );
  }

  // A phone that cannot reach the server does not learn of the scan.
  const mayBeCheckedIn =
    status === 'checkedIn' || (status === 'valid' && (!isOnline || Boolean(query.error)));
  const footer = mayBeCheckedIn && booking.roundIds.length === 0 && (
    <Button
      label="Start round"
      isFlexible
      onPress={() => navigation.navigate('RoundSetup', { courseId: booking.courseId })}
    />
  );

  return (
    <Screen header={<Header title="Check-in" />} footer={footer} onRefresh={query.refetch}>
      {renderContent()}
    </Screen>
  );
}
