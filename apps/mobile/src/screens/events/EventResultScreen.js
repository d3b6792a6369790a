import { useRoute } from '@react-navigation/native';
import { useRef } from 'react';
import { captureRef } from 'react-native-view-shot';
import { QueryFallback } from '../../components/common/QueryFallback.js';
import { ResultPoster } from '../../components/events/ResultPoster.js';
import { useSession } from '../../context/AuthContext.js';
import { usePlatform } from '../../context/PlatformContext.js';
import { Button, Card, Header, RADII, Screen, Skeleton, Text } from '../../design-system/index.js';
import { useEvent, useLeaderboard } from '../../hooks/events/useEventQueries.js';
import { useAction } from '../../hooks/useAction.js';

/** Tells a spreadsheet that the file is UTF-8. Decoding the response can drop the server's own. */
const BYTE_ORDER_MARK = '\uFEFF';

export function EventResultScreen() {
  const { eventId } = useRoute().params;
  const { api } = useSession();
  const { files, share } = usePlatform();
  const event = useEvent(eventId).data;
  const leaderboard = useLeaderboard(eventId);
  const posterRef = useRef(null);

  const imageSharing = useAction(async () => {
    const uri = await captureRef(posterRef, { format: 'png' });
    await share.shareFile({ uri, mimeType: 'image/png' });
  });
  const csvExport = useAction(
    async () => {
      const csv = await api.get(`/events/${eventId}/result.csv`);
      const uri = await files.writeTemporaryFile(
        `pipit-result-${eventId}.csv`,
        csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv,
      );
      await share.shareFile({ uri, mimeType: 'text/csv' });
    },
    { messages: { EVENT_OPEN: 'This event was reopened, so it has no final result yet.' } },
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
        The image shows the top ten. The CSV has every card.
      </Text>
    </Screen>
  );
}
