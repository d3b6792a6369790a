import { useNavigation, useRoute } from '@react-navigation/native';
import { useRef } from 'react';
import { captureRef } from 'react-native-view-shot';
import { QueryFallback } from '../../components/common/QueryFallback.js';
import { ResultPoster } from '../../components/events/ResultPoster.js';
import { usePlatform } from '../../context/PlatformContext.js';
import {
  Button,
  Card,
  Header,
  RADII,
  Screen,
  Skeleton,
  StateView,
  Text,
} from '../../design-system/index.js';
import { useEventConnection } from '../../hooks/events/useEventConnection.js';
import { useEvent, useLeaderboard } from '../../hooks/events/useEventQueries.js';
import { useAction } from '../../hooks/useAction.js';
import { useFileExport } from '../../hooks/useFileExport.js';

const REOPENED_MESSAGE = 'The organizer has reopened this event, so the result may still change.';

export function EventResultScreen() {
  const { eventId } = useRoute().params;
  const navigation = useNavigation();
  const { share } = usePlatform();
  const event = useEvent(eventId).data;
  const leaderboard = useLeaderboard(eventId);
  const posterRef = useRef(null);
  useEventConnection(eventId);

  const imageSharing = useAction(async () => {
    const uri = await captureRef(posterRef, { format: 'png' });
    await share.shareFile({ uri, mimeType: 'image/png' });
  });
  const csvExport = useFileExport(
    { url: `/events/${eventId}/result.csv`, baseName: `pipit-result-${eventId}`, format: 'csv' },
    { messages: { EVENT_OPEN: REOPENED_MESSAGE } },
  );

  const header = <Header title="Share result" />;
  if (!event || !leaderboard.data) {
    return (
      <Screen header={header}>
        <QueryFallback query={leaderboard} errorTitle="Can't load the result">
          <Skeleton height={420} radius={RADII.hero} />
        </QueryFallback>
      </Screen>
    );
  }

  if (event.status === 'open') {
    return (
      <Screen header={header}>
        <StateView
          icon="lock-open-outline"
          title="No final result yet"
          message={REOPENED_MESSAGE}
          actionLabel="See the leaderboard"
          onAction={() => navigation.goBack()}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      <Button
        label="Export CSV"
        variant="secondary"
        isFlexible
        isLoading={csvExport.isRunning}
        onPress={csvExport.run}
      />
      <Button
        label="Share image"
        isFlexible
        isLoading={imageSharing.isRunning}
        onPress={imageSharing.run}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <Card isHero isPadded={false}>
        <ResultPoster ref={posterRef} event={event} rows={leaderboard.data.rows} />
      </Card>
      <Text variant="supporting" color="textSecondary" align="center">
        The image shows the top ten and ties. The CSV has every card.
      </Text>
    </Screen>
  );
}
