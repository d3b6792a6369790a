import {
  buildCard,
  getHoleScore,
  listUnscoredHoleNumbers,
  mergeScore,
  summarizeRound,
} from '@pipit/domain/rounds';
import { throwApiError } from './fakeApi.js';
import { COURSE } from './fixtures.js';

/** Adds the documented behavior of the round endpoints to `api`, and returns the server's rounds. */
export function addRoundRoutes(api) {
  const roundsById = new Map();
  const deletedIds = new Set();

  function getRound(id) {
    if (deletedIds.has(id)) {
      throwApiError(410, 'ROUND_DELETED');
    }
    return roundsById.get(id) ?? throwApiError(404, 'ROUND_NOT_FOUND');
  }

  function saveScore({ params: { id, guestId = null, hole }, body }) {
    const holeNumber = Number(hole);
    if ((getHoleScore(getRound(id), guestId, holeNumber).updatedAt ?? '') < body.updatedAt) {
      roundsById.set(id, mergeScore(getRound(id), guestId, { ...body, holeNumber }));
    }
    return getHoleScore(getRound(id), guestId, holeNumber);
  }

  api.addRoute('GET /rounds', () => ({
    items: [...roundsById.values()].map(summarizeRound),
    nextCursor: null,
  }));
  api.addRoute('GET /rounds/:id', ({ params }) => getRound(params.id));
  api.addRoute('PUT /rounds/:id/scores/:hole', saveScore);
  api.addRoute('PUT /rounds/:id/guests/:guestId/scores/:hole', saveScore);

  api.addRoute('PUT /rounds/:id', ({ params: { id }, body }) => {
    if (!roundsById.has(id) && !deletedIds.has(id)) {
      const guests = body.guests.map((guest) => ({ ...guest, scores: [] }));
      roundsById.set(id, {
        ...body,
        id,
        courseName: COURSE.name,
        status: 'active',
        finishedAt: null,
        scores: [],
        guests,
      });
    }
    return getRound(id);
  });

  api.addRoute('PATCH /rounds/:id', ({ params: { id }, body }) => {
    if (body.status === 'finished' && listUnscoredHoleNumbers(buildCard(getRound(id))).length > 0) {
      throwApiError(409, 'ROUND_INCOMPLETE');
    }
    roundsById.set(id, { ...getRound(id), ...body });
    return getRound(id);
  });

  api.addRoute('DELETE /rounds/:id', ({ params: { id } }) => {
    roundsById.delete(id);
    deletedIds.add(id);
  });

  return roundsById;
}
