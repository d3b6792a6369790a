import { beforeAll, describe, expect, test } from 'vitest';
import {
  createMember,
  createMessage,
  createOrganizedEvent,
  fetchRows,
  patchEventStatus,
  playEventRound,
  postMembership,
} from '../../support/eventFactories.js';
import { createUser } from '../../support/factories.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();

function deleteMember(user, event, member) {
  return user.api.delete(`/events/${event.id}/members/${member.id}`);
}

async function createEventWithPlayer() {
  const { organizer, event } = await createOrganizedEvent(server);
  return { organizer, event, player: await createMember(server, event) };
}

describe('joining', () => {
  test('fails with EVENT_NOT_FOUND for an unknown ID', async () => {
    const response = await postMembership(await createUser(server), { id: 'ZZZZ0000' });

    expect(response).toMatchObject({ status: 404, body: { error: { code: 'EVENT_NOT_FOUND' } } });
  });

  test('fails with EVENT_CLOSED for a closed event', async () => {
    const { organizer, event } = await createOrganizedEvent(server);
    await patchEventStatus(organizer, event, 'closed');

    const response = await postMembership(await createUser(server), event);

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'EVENT_CLOSED' } } });
  });

  test('a second time keeps the stored role', async () => {
    const { event } = await createOrganizedEvent(server);
    const spectator = await createMember(server, event, { role: 'gallery' });

    const { body } = await postMembership(spectator, event, 'player');

    expect(body).toMatchObject({ role: 'gallery', playerCount: 1, galleryCount: 1 });
  });
});

describe('leaving', () => {
  test('takes the player off the leaderboard', async () => {
    const { organizer, event, player } = await createEventWithPlayer();
    await playEventRound(player, event, [3]);
    await fetchRows(organizer, event);

    await deleteMember(player, event, player).expect(204);

    expect(await fetchRows(organizer, event)).toMatchObject([{ userId: organizer.id }]);
  });

  test('and joining again restores the same card', async () => {
    const { event, player } = await createEventWithPlayer();
    await playEventRound(player, event, [9]);
    await deleteMember(player, event, player);

    await postMembership(player, event);

    expect((await fetchRows(player, event))[0]).toMatchObject({ userId: player.id, toPar: 5 });
  });

  test('as the organizer hands the event over', async () => {
    const { organizer, event, player } = await createEventWithPlayer();

    await deleteMember(organizer, event, organizer);

    expect((await player.api.get(`/events/${event.id}`)).body.organizerId).toBe(player.id);
  });

  test('is refused in a closed event', async () => {
    const { organizer, event, player } = await createEventWithPlayer();
    await patchEventStatus(organizer, event, 'closed');

    expect((await deleteMember(player, event, player)).body.error.code).toBe('EVENT_CLOSED');
  });
});

describe('removing a member', () => {
  test('stops them from joining again', async () => {
    const { organizer, event, player } = await createEventWithPlayer();

    await deleteMember(organizer, event, player).expect(204);

    expect((await postMembership(player, event)).body.error.code).toBe('MEMBER_REMOVED');
  });

  test('can be undone by the organizer', async () => {
    const { organizer, event, player } = await createEventWithPlayer();
    await deleteMember(organizer, event, player);

    await organizer.api.delete(`/events/${event.id}/removals/${player.id}`).expect(204);

    expect((await postMembership(player, event)).status).toBe(201);
  });

  test('is refused in a closed event', async () => {
    const { organizer, event, player } = await createEventWithPlayer();
    await patchEventStatus(organizer, event, 'closed');

    expect((await deleteMember(organizer, event, player)).body.error.code).toBe('EVENT_CLOSED');
  });
});

describe('permissions', () => {
  const MEMBER_ROUTES = [
    'get /events/:id/leaderboard',
    'get /events/:id/cards/:userId',
    'get /events/:id/result.csv',
    'get /events/:id/members',
    'get /events/:id/messages',
    'post /events/:id/messages',
    'put /events/:id/reports/:messageId',
  ];
  const ORGANIZER_ROUTES = [
    'patch /events/:id',
    'delete /events/:id/members/:userId',
    'get /events/:id/removals',
    'delete /events/:id/removals/:userId',
    'delete /events/:id/messages/:messageId',
    'get /events/:id/reports',
    'delete /events/:id/reports/:messageId',
  ];
  const ALL_ROUTES = [...MEMBER_ROUTES, ...ORGANIZER_ROUTES];
  const users = {};
  const params = {};

  beforeAll(async () => {
    const { organizer, event, player } = await createEventWithPlayer();
    const removed = await createMember(server, event);
    await deleteMember(organizer, event, removed);
    const message = await createMessage(organizer, event);
    Object.assign(users, { player, removed, nonMember: await createUser(server) });
    Object.assign(params, { id: event.id, userId: organizer.id, messageId: message.id });
  });

  async function getStatus({ api }, route) {
    const [method, url] = route.replace(/:(\w+)/g, (match, name) => params[name]).split(' ');
    return (await api[method](url).send({ text: 'Hello', status: 'closed' })).status;
  }

  test.each(ALL_ROUTES)('%s needs a session', async (route) => {
    expect(await getStatus(server, route)).toBe(401);
  });

  test.each(ALL_ROUTES)('%s is not found for a non-member', async (route) => {
    expect(await getStatus(users.nonMember, route)).toBe(404);
  });

  test.each(ALL_ROUTES)('%s is not found for a removed member', async (route) => {
    expect(await getStatus(users.removed, route)).toBe(404);
  });

  test.each(ORGANIZER_ROUTES)('%s is forbidden to an ordinary member', async (route) => {
    expect(await getStatus(users.player, route)).toBe(403);
  });
});
