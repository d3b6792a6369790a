import { createRange } from '@pipit/domain/common';
import { describe, expect, test } from 'vitest';
import {
  createMember,
  createMessage,
  createOrganizedEvent,
  fetchMessages,
  patchEventStatus,
  postMessage,
} from '../../support/eventFactories.js';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();

async function createChat() {
  const { organizer, event } = await createOrganizedEvent(server);
  const author = await createMember(server, event, { role: 'gallery' });
  return { organizer, event, author, message: await createMessage(author, event, 'Fore!') };
}

describe('POST /events/:id/messages', () => {
  test("labels the message with its author's name and role", async () => {
    const { author, message } = await createChat();

    expect(message).toMatchObject({
      displayName: author.displayName,
      role: 'gallery',
      text: 'Fore!',
    });
  });

  test('stores concurrent retries of one ID once', async () => {
    const { organizer, event } = await createOrganizedEvent(server);

    await Promise.all(
      createRange(1, 5).map(() =>
        postMessage(organizer, event, { id: 'retry', text: 'Hi' }).expect(201),
      ),
    );

    expect(await fetchMessages(organizer, event)).toHaveLength(1);
  });

  test('numbers concurrent messages without gaps', async () => {
    const { organizer, event } = await createOrganizedEvent(server);

    await Promise.all(createRange(1, 10).map(() => createMessage(organizer, event)));

    const messages = await fetchMessages(organizer, event);
    expect(messages.map((message) => message.sequenceNumber)).toEqual(createRange(1, 10).reverse());
  });

  test("refuses the ID of another member's message", async () => {
    const { organizer, event, message } = await createChat();

    const response = await postMessage(organizer, event, { id: message.id, text: 'Mine' });

    expect(response.body.error.code).toBe('MESSAGE_ID_TAKEN');
  });

  test('accepts 500 characters, counting an emoji as one', async () => {
    const { organizer, event } = await createOrganizedEvent(server);

    expect((await postMessage(organizer, event, { text: '🏌'.repeat(500) })).status).toBe(201);
  });

  test('refuses 501 characters and names the limit', async () => {
    const { organizer, event } = await createOrganizedEvent(server);

    const response = await postMessage(organizer, event, { text: 'a'.repeat(501) });

    expect(response.body.error.message).toBe('text: must have at most 500 characters');
  });

  test('is refused in a closed event', async () => {
    const { organizer, event } = await createChat();
    await patchEventStatus(organizer, event, 'closed');

    expect((await postMessage(organizer, event, { text: 'Late' })).body.error.code).toBe(
      'EVENT_CLOSED',
    );
  });

  test('acknowledges the retry of a message stored before closing', async () => {
    const { organizer, event, author, message } = await createChat();
    await patchEventStatus(organizer, event, 'closed');

    expect((await postMessage(author, event, message)).body).toEqual(message);
  });
});

describe('the limit of 200 messages in 10 minutes', () => {
  async function createFloodedChat() {
    const { organizer, event, author } = await createChat();
    await Promise.all(createRange(2, 200).map(() => createMessage(author, event)));
    return { organizer, event, author };
  }

  test('refuses the next message with a status that the outbox retries', async () => {
    const { event, author } = await createFloodedChat();

    expect((await postMessage(author, event, { text: 'One more' })).status).toBe(429);
  });

  test('leaves other members free to write', async () => {
    const { event, organizer } = await createFloodedChat();

    expect((await postMessage(organizer, event, { text: 'Enough' })).status).toBe(201);
  });
});

describe('GET /events/:id/messages', () => {
  test('continues from the cursor after 100 messages', async () => {
    const { organizer, event, message } = await createChat();
    await Promise.all(createRange(1, 100).map(() => createMessage(organizer, event)));
    const url = `/events/${event.id}/messages`;
    const { nextCursor } = (await organizer.api.get(url)).body;

    const { body } = await organizer.api.get(url).query({ cursor: nextCursor });

    expect(body).toEqual({ items: [message], nextCursor: null });
  });

  test.each(['1e99', 'abc', '1|2'])('refuses a cursor that encodes %s', async (text) => {
    const { organizer, event } = await createOrganizedEvent(server);
    const cursor = Buffer.from(text).toString('base64url');

    expect((await organizer.api.get(`/events/${event.id}/messages`).query({ cursor })).status).toBe(
      400,
    );
  });
});

describe('moderation', () => {
  async function createReportedChat() {
    const chat = await createChat();
    const reporter = await createMember(server, chat.event);
    const reportUrl = `/events/${chat.event.id}/reports/${chat.message.id}`;
    await reporter.api.put(reportUrl).expect(204);
    const fetchReports = async () =>
      (await chat.organizer.api.get(`/events/${chat.event.id}/reports`)).body.items;
    return { ...chat, reporter, reportUrl, fetchReports };
  }

  test('shows the organizer a report, counting each member once', async () => {
    const { reporter, reportUrl, fetchReports } = await createReportedChat();

    await reporter.api.put(reportUrl).expect(204);

    expect(await fetchReports()).toMatchObject([{ text: 'Fore!', reportCount: 1 }]);
  });

  test('drops a report that the organizer dismisses', async () => {
    const { organizer, reportUrl, fetchReports } = await createReportedChat();

    await organizer.api.delete(reportUrl).expect(204);

    expect(await fetchReports()).toEqual([]);
  });

  test('drops the reports of a deleted message', async () => {
    const { organizer, event, message, fetchReports } = await createReportedChat();

    await organizer.api.delete(`/events/${event.id}/messages/${message.id}`);

    expect(await fetchReports()).toEqual([]);
  });

  test('keeps a tombstone without text for a deleted message', async () => {
    const { organizer, event, author, message } = await createChat();

    await organizer.api.delete(`/events/${event.id}/messages/${message.id}`).expect(204);

    expect(await fetchMessages(author, event)).toEqual([{ ...message, text: null }]);
  });
});

describe('blocking', () => {
  async function createBlockedChat() {
    const chat = await createChat();
    await chat.organizer.api.put(`/blocks/${chat.author.id}`).expect(204);
    return chat;
  }

  test("hides the blocked user's messages from the blocker", async () => {
    const { organizer, event } = await createBlockedChat();

    expect(await fetchMessages(organizer, event)).toEqual([]);
  });

  test('hides nothing from other members', async () => {
    const { event, message } = await createBlockedChat();

    expect(await fetchMessages(await createMember(server, event), event)).toEqual([message]);
  });

  test('lists the blocked user', async () => {
    const { organizer, author } = await createBlockedChat();

    expect((await organizer.api.get('/blocks')).body.items).toEqual([
      { id: author.id, displayName: author.displayName },
    ]);
  });

  test('ends with DELETE /blocks/:userId', async () => {
    const { organizer, event, author, message } = await createBlockedChat();

    await organizer.api.delete(`/blocks/${author.id}`).expect(204);

    expect(await fetchMessages(organizer, event)).toEqual([message]);
  });

  test('is refused for the requesting user', async () => {
    const { organizer } = await createOrganizedEvent(server);

    expect((await organizer.api.put(`/blocks/${organizer.id}`)).status).toBe(400);
  });

  test('is refused for an unknown user', async () => {
    const { organizer } = await createOrganizedEvent(server);

    expect((await organizer.api.put('/blocks/nobody')).body.error.code).toBe('USER_NOT_FOUND');
  });
});
