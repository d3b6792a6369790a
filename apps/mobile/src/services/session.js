import { sumBy } from '@pipit/domain/common';
import { createApiClient } from './apiClient.js';
import { registerBookingOperation } from './bookingSync.js';
import { openCourseStore } from './courseStore.js';
import { watchDeviceState } from './deviceState.js';
import { openEventServices } from './events/index.js';
import { createLocationTracker } from './locationTracker.js';
import { openOutbox } from './outbox/index.js';
import { openPhotoCardServices } from './photoCards/index.js';
import { openProfileStore } from './profileStore.js';
import { openQueryClient } from './queryCache.js';
import { openUserRecords } from './recordStore.js';
import { openRoundStore } from './rounds/roundStore.js';
import { createRoundSync } from './rounds/roundSync.js';
import { openShotServices } from './shots/index.js';
import { openSwingServices } from './swings/index.js';
import { openWatchServices } from './watch/index.js';

async function openCoreServices({
  credentials: { token, user },
  platformAdapters,
  onSessionExpired,
}) {
  const api = createApiClient({
    apiUrl: platformAdapters.appConfig.apiUrl,
    token,
    onSessionExpired,
  });
  const recordStore = openUserRecords(platformAdapters.storage, user.id);
  const outbox = await openOutbox({
    name: 'outbox',
    recordStore,
    sendRequest: (request) => api.request(request),
  });

  const base = { api, recordStore, outbox };
  const [queryCache, profileStore, courseStore, roundStore] = await Promise.all([
    openQueryClient(recordStore),
    openProfileStore(base, user),
    openCourseStore(base),
    openRoundStore(base),
  ]);
  const deviceState = watchDeviceState(platformAdapters.connectivity);

  return {
    ...base,
    ...queryCache,
    userId: user.id,
    token,
    fileDirectory: `users/${user.id}`,
    platformAdapters,
    onSessionExpired,
    deviceState,
    profileStore,
    courseStore,
    roundStore,
    roundSync: createRoundSync({ api, outbox, courseStore, roundStore }),
    locationTracker: createLocationTracker(platformAdapters.location, deviceState),
  };
}

/**
 * Opens every service of one signed-in user from storage, without waiting for the network.
 * A feature's services may have `countUnsyncedItems()`, for work outside the main outbox, and
 * `close(reason)`, where `reason` is 'signedOut', 'expired', 'accountDeleted' or 'appClosed'.
 */
export async function openSession(options) {
  const core = await openCoreServices(options);
  registerBookingOperation(core);
  const [events, shots, swings, photoCards, watch] = await Promise.all([
    openEventServices(core),
    openShotServices(core),
    openSwingServices(core),
    openPhotoCardServices(core),
    openWatchServices(core),
  ]);
  const features = { events, shots, swings, photoCards, watch };

  function syncWithServer() {
    core.outbox.flushEntries();
    // Offline, the stored profile stays in use.
    core.profileStore.refreshProfile().catch(() => {});
  }
  core.deviceState.subscribeToResume(syncWithServer);
  syncWithServer();

  function countUnsyncedItems() {
    const featureItemCount = sumBy(
      Object.values(features),
      (feature) => feature.countUnsyncedItems?.() ?? 0,
    );
    return core.outbox.store.getState().entries.length + featureItemCount;
  }

  async function closeSession(reason) {
    core.api.close();
    core.outbox.stop();
    core.deviceState.stop();
    core.closeQueryClient();
    await Promise.allSettled(Object.values(features).map((feature) => feature.close?.(reason)));

    if (reason === 'accountDeleted') {
      await core.recordStore.clearRecords();
      await core.platformAdapters.files.deletePath(core.fileDirectory);
      await core.platformAdapters.files.deleteTemporaryFiles();
    }
  }

  return { ...core, ...features, countUnsyncedItems, closeSession };
}
