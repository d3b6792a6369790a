import { getNextUpdatedAt } from '@pipit/domain/rounds';
import { calculateShotDistanceM, shotSchema } from '@pipit/domain/shots';
import { STAGES } from '../outbox/index.js';
import { openCollection } from './collection.js';

/** The outbox group of the shots that belong to no round. */
const PRACTICE_GROUP_ID = 'practiceShots';

/** Every write of a shot has the same key, so a retag or a deletion replaces a queued write. */
function buildBaseEntry({ id, roundId }) {
  return {
    key: `shot:${id}`,
    itemId: id,
    groupId: roundId ?? PRACTICE_GROUP_ID,
    stage: STAGES.content,
  };
}

function buildSaveEntry(shot) {
  return {
    ...buildBaseEntry(shot),
    operation: 'saveShot',
    parentGroupId: shot.clubId,
    request: { method: 'put', url: `/shots/${shot.id}`, data: shotSchema.parse(shot) },
    optionalFields: ['clubId'],
    label: 'Your measured shot',
  };
}

function buildSaveChanges(shot) {
  return { savedItems: [shot], entries: [buildSaveEntry(shot)] };
}

function buildDeletionChanges(shot) {
  const entry = {
    ...buildBaseEntry(shot),
    operation: 'deleteShot',
    request: { method: 'delete', url: `/shots/${shot.id}` },
    label: 'Deleting a measured shot',
  };
  return { removedIds: [shot.id], entries: [entry] };
}

/** Opens the shots stored on this phone: those measured on it, and the pages downloaded so far. */
export async function openShotStore(core) {
  const { api, outbox, roundStore, roundSync } = core;
  const shots = await openCollection(core, 'shot:', buildSaveEntry);

  function removeShotsOfDeletedRounds() {
    const getChanges = () => ({
      removedIds: shots
        .listItems()
        .filter((shot) => roundStore.store.getState().deletedRoundIds.includes(shot.roundId))
        .map((shot) => shot.id),
    });
    // After a storage failure, the next launch removes them.
    return shots.changeItems(getChanges).catch(() => {});
  }

  function removeRefusedClub({ itemId, request }) {
    return shots.changeItems(() => {
      const shot = shots.getItem(itemId);
      return {
        savedItems: shot?.clubId === request.data.clubId ? [{ ...shot, clubId: null }] : [],
      };
    });
  }

  async function retryAfterMissingRound(entry, error) {
    if (await roundSync.uploadMissingRound(entry, error)) {
      await shots.changeItems(() => {
        const shot = shots.getItem(entry.itemId);
        return shot && buildSaveChanges(shot);
      });
    }
  }

  function addShot(shotId, input) {
    const fields = shotSchema.parse(input);
    const shot = { ...fields, id: shotId, distanceM: calculateShotDistanceM(fields) };
    return shots.changeItems(() => buildSaveChanges(shot));
  }

  function retagShot(shotId, clubId) {
    return shots.changeItems(() => {
      const shot = shots.getItem(shotId);
      const updatedAt = getNextUpdatedAt(shot?.updatedAt, Date.now());
      return shot && buildSaveChanges({ ...shot, clubId, updatedAt });
    });
  }

  /** Stores and returns the server's page after `previousPage`, of one round or of all shots. */
  async function downloadShots({ roundId, previousPage } = {}) {
    const isCovered = (shot, { items, nextCursor }) =>
      (!roundId || shot.roundId === roundId) &&
      (!previousPage || shot.createdAt < previousPage.items.at(-1).createdAt) &&
      (!nextCursor || shot.createdAt > items.at(-1).createdAt);

    const params = { roundId, cursor: previousPage?.nextCursor };
    const page = await shots.downloadPage(() => api.get('/shots', { params }), isCovered);
    await removeShotsOfDeletedRounds();
    return page;
  }

  outbox.registerOperation('saveShot', {
    onAcknowledged: (entry, serverShot) => shots.mergeServerItem(serverShot),
    onDeleted: (entry) => shots.changeItems(() => ({ removedIds: [entry.itemId] })),
    onReferenceRefused: removeRefusedClub,
    onRefused: retryAfterMissingRound,
  });
  roundStore.store.subscribe((state, previous) => {
    if (state.deletedRoundIds !== previous.deletedRoundIds) {
      removeShotsOfDeletedRounds();
    }
  });
  await removeShotsOfDeletedRounds();

  return {
    store: shots.store,
    getShot: shots.getItem,
    addShot,
    retagShot,
    deleteShot: (shot) => shots.changeItems(() => buildDeletionChanges(shot)),
    downloadShots,
    close: shots.close,
  };
}
