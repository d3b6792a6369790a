import { openClubStore } from './clubStore.js';
import { openDraftStore } from './draftStore.js';
import { openShotStore } from './shotStore.js';

const REFRESH_DELAY_MS = 300;
const STATS_OPERATIONS = ['saveClub', 'saveShot', 'deleteShot', 'endRound', 'deleteRound'];

/** Calls `listener` once after a run of writes that change the stats has left the outbox. */
function subscribeToStatsChanges({ outbox, roundStore }, listener) {
  const changesStats = ({ operation, groupId }) =>
    STATS_OPERATIONS.includes(operation) ||
    roundStore.store.getState().roundsById[groupId]?.status === 'finished';
  const countWrites = ({ entries }) => entries.filter(changesStats).length;
  let timer;

  const unsubscribe = outbox.store.subscribe((state, previous) => {
    if (countWrites(state) < countWrites(previous)) {
      clearTimeout(timer);
      timer = setTimeout(listener, REFRESH_DELAY_MS);
    }
  });

  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}

/** Opens the club bag and the shots, and keeps the bag and the stats in step with the server. */
export async function openShotServices(core) {
  const { deviceState, queryClient } = core;
  const [clubStore, shotStore] = await Promise.all([openClubStore(core), openShotStore(core)]);
  const draftStore = await openDraftStore(core, shotStore);

  // Offline, the stored bag stays in use.
  const refreshClubs = () => clubStore.downloadClubs().catch(() => {});
  deviceState.subscribeToResume(refreshClubs);
  refreshClubs();

  const unsubscribe = subscribeToStatsChanges(core, async () => {
    refreshClubs();
    // Invalidation alone would accept the response to a first request that predates the write.
    await queryClient.cancelQueries({ queryKey: ['/stats'] });
    await queryClient.invalidateQueries({ queryKey: ['/stats'] });
  });

  return {
    clubStore,
    shotStore,
    draftStore,

    close() {
      unsubscribe();
      clubStore.close();
      shotStore.close();
    },
  };
}
