import { nanoid } from 'nanoid';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../errors.js';
import { buildDeletionEntry, buildUploadEntry } from './cardEntries.js';

const CARD_PREFIX = 'photoCard:';

/**
 * Opens the photo cards known to this phone. `store` holds `{ cards }`, each with `id`, `roundId`,
 * `frameId` and `createdAt`. A card made here has its file's `storedPath`, and any other has the
 * API's `imagePath`.
 */
export async function openCardStore({ recordStore, fileDirectory, platformAdapters }, outbox) {
  const { files } = platformAdapters;
  const storedCards = await recordStore.readRecords(CARD_PREFIX);
  const store = createStore(() => ({ cards: storedCards }));
  // The ID of a removed card stays here, so a stale response cannot restore the card.
  const knownIds = new Set([
    ...storedCards.map((card) => card.id),
    ...outbox.store.getState().entries.map((entry) => entry.groupId),
  ]);

  function publishCards(cards) {
    const newCards = cards.filter((card) => !knownIds.has(card.id));
    newCards.forEach((card) => knownIds.add(card.id));
    store.setState((state) => ({ cards: [...state.cards, ...newCards] }));
    return newCards;
  }

  /** Stores the rendered image at `imageUri` as a new card, queues its upload and returns the card. */
  async function createCard({ roundId, frameId, imageUri }) {
    const id = nanoid();
    const storedPath = `${fileDirectory}/photo-cards/${id}.jpg`;
    const card = { id, roundId, frameId, createdAt: new Date().toISOString(), storedPath };
    try {
      await files.storeFile(imageUri, storedPath);
      await outbox.enqueue({
        entries: [buildUploadEntry(card)],
        records: { [CARD_PREFIX + id]: card },
      });
    } catch (cause) {
      await files.deletePath(storedPath);
      throw new AppError('STORAGE_FAILED', `Cannot store a card at ${storedPath}`, { cause });
    }
    publishCards([card]);
    return card;
  }

  /** Removes `card`, its file and its queued upload, and queues `entries`. */
  async function removeCard(card, entries = []) {
    await outbox.enqueue({
      entries,
      records: { [CARD_PREFIX + card.id]: null },
      isCancelled: (entry) => entry.groupId === card.id,
    });
    store.setState(({ cards }) => ({ cards: cards.filter(({ id }) => id !== card.id) }));
    if (card.storedPath) {
      await files.deletePath(card.storedPath);
    }
  }

  async function addServerCards(serverCards) {
    const records = publishCards(serverCards).map((card) => [CARD_PREFIX + card.id, card]);
    await recordStore.cacheRecords(Object.fromEntries(records));
  }

  return {
    store,
    createCard,
    removeCard,
    addServerCards,
    deleteCard: (card) => removeCard(card, [buildDeletionEntry(card)]),
  };
}
