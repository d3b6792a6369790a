import { newPhotoCardSchema } from '@pipit/domain/photoCards';
import { STAGES } from '../outbox/index.js';

// The outbox entries of a card. Both have its ID as their `key`, so a deletion replaces an upload.

export function buildUploadEntry(card) {
  return {
    key: card.id,
    operation: 'uploadCard',
    groupId: card.id,
    stage: STAGES.creation,
    request: {
      method: 'put',
      url: `/photo-cards/${card.id}`,
      data: newPhotoCardSchema.parse(card),
    },
    storedPath: card.storedPath,
  };
}

export function buildDeletionEntry(card) {
  return {
    key: card.id,
    operation: 'deleteCard',
    groupId: card.id,
    stage: STAGES.status,
    request: { method: 'delete', url: `/photo-cards/${card.id}` },
  };
}
