import { throwApiError } from './fakeApi.js';
import { createFakeCamera, createFakePhotoLibrary } from './fakeMedia.js';
import { createTestDevice } from './testDevice.js';

/** Adds the documented behavior of the photo card endpoints to `api`, and returns the server's cards. */
function addPhotoCardRoutes({ api, serverRounds }) {
  const cardsById = new Map();
  const deletedIds = new Set();

  api.addRoute('GET /rounds/:id/photo-cards', ({ params }) => ({
    items: [...cardsById.values()].filter((card) => card.roundId === params.id),
    nextCursor: null,
  }));

  api.addRoute('PUT /photo-cards/:id', ({ params: { id }, body }) => {
    const { image, ...fields } = Object.fromEntries(body);
    if (deletedIds.has(id)) {
      throwApiError(410, 'PHOTO_CARD_DELETED');
    }
    if (!serverRounds.has(fields.roundId)) {
      throwApiError(404, 'ROUND_NOT_FOUND');
    }
    cardsById.set(id, { ...fields, id, imagePath: `/photo-cards/${id}/image` });
    return cardsById.get(id);
  });

  api.addRoute('DELETE /photo-cards/:id', ({ params: { id } }) => {
    cardsById.delete(id);
    deletedIds.add(id);
  });

  return cardsById;
}

/** Returns a test device with a camera and a photo library, whose server has `serverCards`. */
export function createPhotoCardDevice() {
  const device = createTestDevice({
    adapters: { camera: createFakeCamera(), photoLibrary: createFakePhotoLibrary() },
  });
  return Object.assign(device, { serverCards: addPhotoCardRoutes(device) });
}
