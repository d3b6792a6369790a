import { describe, expect, test } from 'vitest';
import {
  createMember,
  createMessage,
  createOrganizedEvent,
  fetchMessages,
  fetchRows,
  patchEventStatus,
  playEventRound,
} from '../../support/eventFactories.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();

function deleteAccount(user) {
  return user.api.delete('/me').send({ password: user.password }).expect(200);
}

describe('deleting an account', () => {
  test('makes the longest-standing player the organizer', async () => {
    const { organizer, event } = await createOrganizedEvent(server);
    await createMember(server, event, { role: 'gallery' });
    const firstPlayer = await createMember(server, event);
    await createMember(server, event);

    await deleteAccount(organizer);

    const { body } = await firstPlayer.api.get(`/events/${event.id}`);
    expect(body).toMatchObject({ organizerId: firstPlayer.id, status: 'open' });
  });

  test('closes an event that has no other player', async () => {
    const { organizer, event } = await createOrganizedEvent(server);
    const spectator = await createMember(server, event, { role: 'gallery' });

    await deleteAccount(organizer);

    const { body } = await spectator.api.get(`/events/${event.id}`);
    expect(body).toMatchObject({ organizerId: null, status: 'closed' });
  });

  test('deletes an event that has no other member', async () => {
    const { organizer, event } = await createOrganizedEvent(server);
    await playEventRound(organizer, event, [4]);

    await deleteAccount(organizer);

    expect(
      await server.database.queryRow('SELECT 1 FROM events WHERE id = $1', [event.id]),
    ).toBeNull();
  });

  test('anonymizes the user and their guests in a closed result', async () => {
    const { organizer, event } = await createOrganizedEvent(server);
    const player = await createMember(server, event);
    await playEventRound(player, event, [3], { guests: [{ id: 'ana', displayName: 'Ana' }] });
    await patchEventStatus(organizer, event, 'closed');
    await fetchRows(organizer, event);

    await deleteAccount(player);

    const rows = await fetchRows(organizer, event);
    expect(rows).toMatchObject([
      { userId: null, displayName: 'Deleted player', rank: 1, toPar: -1 },
      { userId: organizer.id },
      { userId: null, displayName: 'Deleted guest' },
    ]);
    expect(JSON.stringify(rows)).not.toContain(player.id);
  });

  test('leaves anonymous tombstones with the sequence numbers of the messages', async () => {
    const { organizer, event } = await createOrganizedEvent(server);
    const player = await createMember(server, event);
    await createMessage(player, event);

    await deleteAccount(player);

    expect(await fetchMessages(organizer, event)).toMatchObject([
      { sequenceNumber: 1, userId: null, displayName: null, text: null },
    ]);
  });

  test('keeps the course that the organizer added for the remaining members', async () => {
    const { organizer, event } = await createOrganizedEvent(server);
    const player = await createMember(server, event);

    await deleteAccount(organizer);

    expect((await player.api.get(`/courses/${event.courseId}`)).status).toBe(200);
  });
});

describe('GET /me/export', () => {
  test("returns the user's own memberships, messages and blocks", async () => {
    const { organizer, event } = await createOrganizedEvent(server);
    const spectator = await createMember(server, event, { role: 'gallery' });
    await createMessage(organizer, event, 'Welcome');
    await createMessage(spectator, event, 'Thanks');
    await spectator.api.put(`/blocks/${organizer.id}`).expect(204);

    expect((await spectator.api.get('/me/export')).body).toMatchObject({
      memberships: [{ eventId: event.id, role: 'gallery', isOrganizer: false }],
      messages: [{ text: 'Thanks' }],
      blocks: [{ id: organizer.id, displayName: organizer.displayName }],
    });
  });
});
