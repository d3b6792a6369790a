import { buildUploadEntry } from './cardEntries.js';
import { createCardImages } from './cardImages.js';
import { openCardOutbox } from './cardOutbox.js';
import { openCardStore } from './cardStore.js';

/** Opens the user's photo cards, and keeps them in step with their rounds and the server. */
export async function openPhotoCardServices(core) {
  const { api, roundStore } = core;
  const outbox = await openCardOutbox(core);
  const cardStore = await openCardStore(core, outbox);
  const getCards = () => cardStore.store.getState().cards;

  /** A card that cannot be removed now is tried again when the next session opens. */
  function removeCardsOfDeletedRounds() {
    const { deletedRoundIds } = roundStore.store.getState();
    const cards = getCards().filter((card) => deletedRoundIds.includes(card.roundId));
    return Promise.allSettled(cards.map((card) => cardStore.removeCard(card)));
  }

  /**
   * Merges the server's cards of a round into the store. A card that the server lacks is uploaded
   * again if this phone has its file: a lost card is restored, and a deleted one gets a 410.
   */
  async function downloadCards(roundId) {
    const syncedCards = getCards().filter(
      (card) => card.roundId === roundId && !outbox.hasGroupEntries(card.id),
    );
    const { items } = await api.get(`/rounds/${roundId}/photo-cards`);
    await cardStore.addServerCards(items);

    const missingCards = getCards().filter(
      (card) => syncedCards.includes(card) && items.every(({ id }) => id !== card.id),
    );
    await Promise.all(
      missingCards.map((card) =>
        card.storedPath
          ? outbox.enqueue({ entries: [buildUploadEntry(card)] })
          : cardStore.removeCard(card),
      ),
    );
  }

  outbox.registerOperation('uploadCard', {
    onDeleted: ({ groupId, storedPath }) => cardStore.removeCard({ id: groupId, storedPath }),
  });
  roundStore.store.subscribe((state, previous) => {
    if (state.deletedRoundIds !== previous.deletedRoundIds) {
      removeCardsOfDeletedRounds();
    }
  });
  await removeCardsOfDeletedRounds();
  outbox.flushEntries();

  return {
    ...createCardImages(core),
    store: cardStore.store,
    outbox,
    createCard: cardStore.createCard,
    deleteCard: cardStore.deleteCard,
    downloadCards,
    countUnsyncedItems: () => outbox.store.getState().entries.length,

    close: outbox.stop,
  };
}
