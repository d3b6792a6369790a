import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions } from 'react-native';
import { NextBookingSection } from '../../components/bookings/NextBookingSection.js';
import { ErrorBanner } from '../../components/common/ErrorBanner.js';
import { StaleDataBanner } from '../../components/common/StaleDataBanner.js';
import { ActiveRoundCard } from '../../components/home/ActiveRoundCard.js';
import { Shortcuts } from '../../components/home/Shortcuts.js';
import { StartRoundCard } from '../../components/home/StartRoundCard.js';
import { RoundRow } from '../../components/rounds/RoundRow.js';
import { SyncNotices } from '../../components/sync/SyncNotices.js';
import { useSession } from '../../context/AuthContext.js';
import {
  Button,
  ListGroup,
  ListSkeleton,
  Screen,
  Section,
  TabHeader,
} from '../../design-system/index.js';
import { useActiveRound } from '../../hooks/rounds/useRound.js';
import { useRoundHistory } from '../../hooks/rounds/useRoundHistory.js';
import { useNewRoundNavigation } from '../../hooks/rounds/useRoundNavigation.js';
import { formatDate } from '../../utils/dates.js';

const RECENT_ROUND_COUNT = 3;

function getGreeting(hour) {
  if (hour < 12) {
    return 'Good morning';
  }
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function HomeScreen() {
  const navigation = useNavigation();
  const { outbox, queryClient } = useSession();
  const activeRound = useActiveRound();
  const history = useRoundHistory();
  const openNewRound = useNewRoundNavigation();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < 370;
  const now = new Date();
  const hasEmptyHistory = history.data?.length === 0;
  const isFirstRound = hasEmptyHistory && !activeRound;

  const handleRefresh = () => {
    outbox.flushEntries();
    return queryClient.refetchQueries({ type: 'active' });
  };

  const header = (
    <TabHeader
      overline={formatDate(now, 'EEEE, MMMM d')}
      title={isFirstRound ? 'Welcome to Pipit' : getGreeting(now.getHours())}
      action={
        activeRound && (
          <Button
            label="Start round"
            icon="add"
            variant="secondary"
            isCompact
            isIconOnly={isNarrow}
            onPress={openNewRound}
          />
        )
      }
    />
  );

  return (
    <Screen header={header} onRefresh={handleRefresh}>
      <SyncNotices />
      {activeRound ? (
        <ActiveRoundCard round={activeRound} />
      ) : (
        <StartRoundCard isFirstRound={isFirstRound} onStart={openNewRound} />
      )}
      <NextBookingSection />
      {!hasEmptyHistory && (
        <Section
          title="Recent rounds"
          actionLabel="See all"
          onAction={() => navigation.navigate('RoundHistory')}
        >
          <StaleDataBanner query={history} subject="your rounds" />
          {history.data && (
            <ListGroup>
              {history.data.slice(0, RECENT_ROUND_COUNT).map((summary) => (
                <RoundRow key={summary.id} summary={summary} />
              ))}
            </ListGroup>
          )}
          {!history.data &&
            (history.error ? (
              <ErrorBanner error={history.error} onRetry={() => history.refetch()} />
            ) : (
              <ListSkeleton />
            ))}
        </Section>
      )}
      <Shortcuts isFirstRound={isFirstRound} />
    </Screen>
  );
}
