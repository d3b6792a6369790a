import { parseReport } from '@pipit/domain/watch';
import { createStore } from 'zustand/vanilla';
import { openEntryInbox } from './entryInbox.js';
import { openHoleSelection } from './holeSelection.js';
import { createPositionRelay } from './positionRelay.js';
import { startSnapshotPublisher } from './snapshotPublisher.js';

/**
 * Opens the phone's side of the watch protocol. `linkStore` holds `isIncompatible`: whether the
 * watch's last message was one that this version cannot read.
 */
export async function openWatchServices(core) {
  const holeSelection = await openHoleSelection(core);
  const inbox = await openEntryInbox(core, holeSelection);
  const publisher = startSnapshotPublisher(core, { inbox, holeSelection });
  const positionRelay = createPositionRelay(core);
  const linkStore = createStore(() => ({ isIncompatible: false }));

  async function receiveMessage(text) {
    const report = parseReport(text);
    linkStore.setState({ isIncompatible: report === null });
    if (report) {
      positionRelay.setIsRequested(report.needsPosition);
      publisher.checkWatchSnapshot(report.snapshotSentAtMs);
      await inbox.receiveEntries(report.entries);
      await publisher.publishSnapshot();
    }
  }

  const unsubscribe = core.platformAdapters.watch.subscribe(receiveMessage);

  return {
    inbox,
    linkStore,

    async close(reason) {
      unsubscribe();
      positionRelay.setIsRequested(false);
      await inbox.close();
      holeSelection.close();
      publisher.close(reason);
    },
  };
}
