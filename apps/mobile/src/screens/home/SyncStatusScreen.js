import { useStore } from 'zustand';
import { useSession } from '../../context/AuthContext.js';
import { useFeedback } from '../../context/FeedbackContext.js';
import {
  Banner,
  Button,
  CardList,
  Header,
  Icon,
  ListRow,
  Screen,
  SPACING,
  StateView,
} from '../../design-system/index.js';
import { useAction } from '../../hooks/useAction.js';
import { useOutbox } from '../../hooks/useOutbox.js';
import { getErrorMessage } from '../../utils/errorMessages.js';

/** Discarding one of these would leave a round that reads "Synced" but is not on the server. */
const ROUND_OPERATIONS = ['addCourse', 'createRound', 'saveScore', 'endRound'];

export function SyncStatusScreen() {
  const { outbox, photoCards, swings } = useSession();
  const { askConfirmation } = useFeedback();
  const mainEntries = useOutbox((state) => state.entries);
  const entries = [
    ...mainEntries,
    ...useStore(photoCards.outbox.store).entries.map((entry) => ({
      ...entry,
      label: 'A photo scorecard',
    })),
    ...useStore(swings.outbox.store).entries.map((entry) => ({ ...entry, label: 'A swing video' })),
  ];
  const retry = useAction(() =>
    Promise.all(
      [outbox, photoCards.outbox, swings.outbox].map((queue) => queue.retryRejectedEntries()),
    ),
  );
  const discard = useAction(async ({ key, label }) => {
    if (
      await askConfirmation({
        title: 'Discard this change?',
        message: `${label} won't be sent.`,
        confirmLabel: 'Discard',
        isDestructive: true,
      })
    ) {
      await outbox.enqueue({ isCancelled: (entry) => entry.key === key });
    }
  });

  if (entries.length === 0) {
    return (
      <Screen header={<Header title="Sync" />}>
        <StateView
          icon="checkmark"
          title="Everything is synced"
          message="All your scores are saved to your account."
        />
      </Screen>
    );
  }

  const renderEntry = (entry) => (
    <ListRow
      title={entry.label}
      subtitle={entry.rejection ? getErrorMessage(entry.rejection) : 'Waiting to sync'}
      leading={
        entry.rejection ? (
          <Icon name="alert-circle" color="warning" />
        ) : (
          <Icon name="time-outline" color="textSecondary" />
        )
      }
      trailing={
        entry.rejection &&
        mainEntries.includes(entry) &&
        !ROUND_OPERATIONS.includes(entry.operation) && (
          <Button
            label="Discard"
            variant="dangerLink"
            isCompact
            onPress={() => discard.run(entry)}
          />
        )
      }
    />
  );

  return (
    <Screen
      header={<Header title="Sync" />}
      isScrollable={false}
      footer={
        <Button
          label="Sync now"
          icon="sync"
          isFlexible
          isLoading={retry.isRunning}
          onPress={retry.run}
        />
      }
    >
      <CardList
        items={[
          ...entries.filter((entry) => entry.rejection),
          ...entries.filter((entry) => !entry.rejection),
        ]}
        renderItem={renderEntry}
        ListHeaderComponent={
          <Banner
            icon="phone-portrait-outline"
            message="These are saved on this phone and haven't reached your account yet."
          />
        }
        ListHeaderComponentStyle={{ marginBottom: SPACING.md }}
      />
    </Screen>
  );
}
