import { waitFor } from '@testing-library/react-native';
import { COURSE, ROUND_SETUP } from '../support/fixtures.js';
import { createPhotoCardDevice } from '../support/photoCardDevice.js';
import { openTestSession, restartSession } from '../support/testSession.js';

const NEW_CARD = { roundId: ROUND_SETUP.id, frameId: 'classic', imageUri: 'file:///capture.jpg' };
const REMOTE_CARD = {
  id: 'remote',
  roundId: ROUND_SETUP.id,
  imagePath: '/photo-cards/remote/image',
};

let device;
let session;

const getCards = () => session.photoCards.store.getState().cards;
const createCard = () => session.photoCards.createCard(NEW_CARD);
const flushCards = () => session.photoCards.outbox.flushEntries();

async function createUploadedCard() {
  const card = await createCard();
  await flushCards();
  return card;
}

async function syncCards() {
  await session.photoCards.downloadCards(ROUND_SETUP.id);
  await flushCards();
}

async function openRoundSession({ isOnline }) {
  device = createPhotoCardDevice();
  device.setOnline(isOnline);
  session = await openTestSession(device);
  await session.roundStore.startRound(COURSE, ROUND_SETUP);
  await session.outbox.flushEntries();
}

describe('a card of a round that was played offline', () => {
  beforeEach(() => openRoundSession({ isOnline: false }));

  test('survives a restart', async () => {
    const card = await createCard();

    session = await restartSession(device, session);

    expect(getCards()).toEqual([card]);
  });

  test('counts as unsynced', async () => {
    await createCard();

    expect(session.photoCards.countUnsyncedItems()).toBe(1);
  });

  test('uploads when the connection returns', async () => {
    const { id } = await createCard();

    device.setOnline(true);

    await waitFor(() => expect(device.serverCards.get(id)).toMatchObject({ frameId: 'classic' }));
  });

  test('is not sent before its round', async () => {
    device.api.addRoute('PUT /rounds/:id', () => new Promise(() => {}));
    device.setOnline(true);

    await createUploadedCard();

    expect(device.api.listRequests('PUT /photo-cards/:id')).toEqual([]);
  });

  test('is not uploaded after its round is deleted', async () => {
    await createCard();

    await session.roundStore.deleteRound(ROUND_SETUP.id);

    await waitFor(() => expect(session.photoCards.countUnsyncedItems()).toBe(0));
  });

  test('is not uploaded after it is deleted', async () => {
    await session.photoCards.deleteCard(await createCard());

    device.setOnline(true);
    await session.outbox.flushEntries();
    await flushCards();

    expect(device.api.listRequests('PUT /photo-cards/:id')).toEqual([]);
  });
});

describe('a card of a round that is on the server', () => {
  beforeEach(() => openRoundSession({ isOnline: true }));

  test('is deleted on the server', async () => {
    await session.photoCards.deleteCard(await createUploadedCard());
    await flushCards();

    expect(device.serverCards.size).toBe(0);
  });

  test('loses its file when the round is deleted', async () => {
    const { storedPath } = await createUploadedCard();

    await session.roundStore.deleteRound(ROUND_SETUP.id);

    const { deletePath } = device.platformAdapters.files;
    await waitFor(() => expect(deletePath).toHaveBeenCalledWith(storedPath));
  });

  test('is refused when its file cannot be stored', async () => {
    device.platformAdapters.files.storeFile.mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(createCard()).rejects.toMatchObject({ code: 'STORAGE_FAILED' });
  });

  test('leaves no file when its record cannot be stored', async () => {
    const { storeFile, deletePath } = device.platformAdapters.files;
    device.storage.isFull = true;

    await createCard().catch(() => {});

    expect(deletePath).toHaveBeenCalledWith(storeFile.mock.calls[0][1]);
  });

  test('is listed once after its upload', async () => {
    const card = await createUploadedCard();

    await syncCards();

    expect(getCards()).toEqual([card]);
  });

  test('is uploaded again when the server has lost it', async () => {
    const { id } = await createUploadedCard();
    device.serverCards.clear();

    await syncCards();

    expect([...device.serverCards.keys()]).toEqual([id]);
  });

  test('is dropped when another phone has deleted it', async () => {
    const { id } = await createUploadedCard();
    await session.api.delete(`/photo-cards/${id}`);

    await syncCards();

    expect(getCards()).toEqual([]);
  });

  test('is not restored by a list that predates its deletion', async () => {
    device.api.addRoute('DELETE /photo-cards/:id', () => new Promise(() => {}));
    await session.photoCards.deleteCard(await createUploadedCard());
    session = await restartSession(device, session);

    await session.photoCards.downloadCards(ROUND_SETUP.id);

    expect(getCards()).toEqual([]);
  });

  test('leaves no exported copy after the account is deleted', async () => {
    await session.closeSession('accountDeleted');

    expect(device.platformAdapters.files.deleteTemporaryFiles).toHaveBeenCalled();
  });
});

describe('a card from another phone', () => {
  beforeEach(async () => {
    await openRoundSession({ isOnline: true });
    device.serverCards.set(REMOTE_CARD.id, REMOTE_CARD);
    await syncCards();
  });

  test('is still listed after a restart', async () => {
    session = await restartSession(device, session);

    expect(getCards()).toEqual([REMOTE_CARD]);
  });

  test('is dropped when the server no longer lists it', async () => {
    device.serverCards.clear();

    await syncCards();

    expect(getCards()).toEqual([]);
  });

  test('reports a failed download as a network error', async () => {
    device.platformAdapters.photoLibrary.exportImage.mockRejectedValueOnce(new Error('Offline'));

    await expect(session.photoCards.shareImage(REMOTE_CARD)).rejects.toMatchObject({
      code: 'NETWORK_ERROR',
    });
  });
});
