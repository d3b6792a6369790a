import { ExportCard } from '../../components/settings/ExportCard.js';
import { Banner, Header, Screen } from '../../design-system/index.js';
import { useOutbox } from '../../hooks/useOutbox.js';

export function DataExportScreen() {
  const hasUnsyncedChanges = useOutbox((state) => state.entries.length > 0);

  return (
    <Screen header={<Header title="Export my data" />}>
      {hasUnsyncedChanges && (
        <Banner
          tone="warning"
          message="Your latest changes haven't synced yet, so an export won't have them."
        />
      )}
      <ExportCard
        format="csv"
        icon="grid-outline"
        title="Your rounds"
        description="A spreadsheet with a row for every hole. It opens in Excel, Numbers and Google Sheets."
      />
      <ExportCard
        format="json"
        icon="archive-outline"
        title="Everything"
        description="Your profile, rounds, shots, clubs, events, messages, tee times, points and swing results. Videos and photos are listed, not attached."
      />
    </Screen>
  );
}
