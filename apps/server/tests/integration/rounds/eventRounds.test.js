import { formatEventId } from '@pipit/domain/events';
import { nanoid } from 'nanoid';
import { describe, expect, test } from 'vitest';
import {
  createMember,
  createOrganizedEvent,
  playEventRound,
} from '../../support/eventFactories.js';
import { putRound } from '../../support/factories.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();

test('the eventId of a round ignores case and spaces', async () => {
  const { organizer, event } = await createOrganizedEvent(server);
  const eventId = formatEventId(event.id).toLowerCase();

  expect((await playEventRound(organizer, event, [], { eventId })).eventId).toBe(event.id);
});

describe("a round on the organizer's own course that syncs after its player was removed", () => {
  async function putRemovedPlayerRound(fields) {
    const { organizer, event } = await createOrganizedEvent(server);
    const player = await createMember(server, event);
    await organizer.api.delete(`/events/${event.id}/members/${player.id}`).expect(204);
    return putRound(player, nanoid(), { courseId: event.courseId, eventId: event.id, ...fields });
  }

  test('is refused for its eventId', async () => {
    const { body } = await putRemovedPlayerRound();

    expect(body.error.fieldErrors).toHaveProperty('eventId');
  });

  test('is saved without its eventId', async () => {
    expect((await putRemovedPlayerRound({ eventId: null })).status).toBe(200);
  });
});
