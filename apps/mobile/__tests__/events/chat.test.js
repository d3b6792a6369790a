import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { throwApiError } from '../support/fakeApi.js';
import {
  EVENT,
  navigateToEvent,
  openEvent,
  OTHER_MEMBER,
  OWN_MEMBER,
  selectEventTab,
} from '../support/fakeEvents.js';
import { USER } from '../support/fixtures.js';
import { fillField, pressButton, restartApp } from '../support/renderApp.js';

const MESSAGE = { ...OTHER_MEMBER, id: 'first', text: 'Pin is at the back' };

async function openChat(eventFields) {
  const device = await openEvent(eventFields);
  await selectEventTab('Chat');
  device.realtime.publishMessage(EVENT.id, MESSAGE);
  await screen.findByText(MESSAGE.text);
  return device;
}

async function sendMessage(text) {
  await fillField('Message', text);
  await pressButton('Send');
}

async function queueMessageOffline(text) {
  const device = await openChat();
  await act(() => device.setOnline(false));
  await sendMessage(text);
  await screen.findByText("Sends when you're back online");
  return device;
}

function waitForRemoval(text) {
  return waitFor(() => expect(screen.queryByText(text)).toBeNull());
}

describe('reading the chat', () => {
  test('labels a gallery member', async () => {
    const { realtime } = await openChat();

    realtime.publishMessage(EVENT.id, {
      userId: 'lena',
      displayName: 'Lena',
      role: 'gallery',
      text: 'Go!',
    });

    expect(await screen.findByText(/^Lena · Gallery · /)).toBeOnTheScreen();
  });

  test('counts only the messages that arrived since it was last open', async () => {
    const { realtime } = await openChat();
    await selectEventTab('Leaderboard');

    realtime.publishMessage(EVENT.id, { ...OTHER_MEMBER, text: 'One' });
    realtime.publishMessage(EVENT.id, { ...OTHER_MEMBER, text: 'Two' });

    expect(await screen.findByRole('tab', { name: /^Chat ?2$/ })).toBeOnTheScreen();
  });

  test('fetches the message behind a gap in the sequence numbers', async () => {
    const { realtime } = await openChat();

    realtime.storeMessage(EVENT.id, { ...OTHER_MEMBER, text: 'Never emitted' });
    realtime.publishMessage(EVENT.id, { ...OTHER_MEMBER, text: 'Emitted' });

    expect(await screen.findByText('Never emitted')).toBeOnTheScreen();
  });

  test('loads older messages at the end of the list', async () => {
    const { api, realtime } = await openChat();
    const [olderMessage] = realtime.eventsById.get(EVENT.id).messages;
    const newerMessage = realtime.storeMessage(EVENT.id, { ...OTHER_MEMBER, text: 'Newer' });
    api.addRoute('GET /events/:id/messages', ({ query }) =>
      query.cursor
        ? { items: [olderMessage], nextCursor: null }
        : { items: [newerMessage], nextCursor: 'next' },
    );
    realtime.emitToEvent('chat:refetch', { eventId: EVENT.id });
    await waitForRemoval(MESSAGE.text);

    await fireEvent(screen.getByText('Newer'), 'endReached');

    expect(await screen.findByText(MESSAGE.text)).toBeOnTheScreen();
  });

  test('drops a message that was deleted while the phone was offline', async () => {
    const device = await openChat();
    await act(() => device.setOnline(false));
    device.realtime.eventsById.get(EVENT.id).messages[0].text = null;

    await act(() => device.setOnline(true));

    await waitForRemoval(MESSAGE.text);
  });

  test('shows the history and a queued message after a restart without signal', async () => {
    const device = await queueMessageOffline('Save me a seat');

    await restartApp(device);
    await navigateToEvent();
    await selectEventTab('Chat');

    expect(await screen.findByText(MESSAGE.text)).toBeOnTheScreen();
    expect(screen.getByText('Save me a seat')).toBeOnTheScreen();
  });
});

describe('sending a message', () => {
  test('delivers it once when the signal returns', async () => {
    const device = await queueMessageOffline('Save me a seat');

    await act(() => device.setOnline(true));
    await waitForRemoval(/^Send(s|ing)/);

    expect(device.realtime.eventsById.get(EVENT.id).messages).toMatchObject([
      { text: 'Save me a seat' },
      MESSAGE,
    ]);
    expect(screen.getAllByText('Save me a seat')).toHaveLength(1);
  });

  test('delivers a backlog in order after the server has limited its rate', async () => {
    const device = await queueMessageOffline('One');
    await sendMessage('Two');
    const handleMessage = jest
      .fn(({ body }) => device.realtime.publishMessage(EVENT.id, { ...OWN_MEMBER, ...body }))
      .mockImplementationOnce(() => throwApiError(429, 'RATE_LIMITED'));
    device.api.addRoute('POST /events/:id/messages', handleMessage);

    await act(() => device.setOnline(true));

    await waitFor(() =>
      expect(device.realtime.eventsById.get(EVENT.id).messages).toMatchObject([
        { text: 'Two' },
        { text: 'One' },
        MESSAGE,
      ]),
    );
  });

  test('says so when the event closed before it could be delivered', async () => {
    const device = await queueMessageOffline('Too late');
    device.serverEvent.status = 'closed';

    await act(() => device.setOnline(true));

    expect(await screen.findByText('Not sent. Event closed')).toBeOnTheScreen();
  });

  test("keeps the text when the phone's storage is full", async () => {
    const { storage } = await openChat();
    storage.isFull = true;

    await sendMessage('Keep me');

    await screen.findByText(/^Not saved/);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Keep me');
  });

  test('is disabled past 500 characters', async () => {
    await openChat();

    await fillField('Message', 'a'.repeat(501));

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('is not offered in a closed event', async () => {
    await openEvent({ status: 'closed' });

    await selectEventTab('Chat');

    expect(await screen.findByText(/the chat is read-only/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});

describe("a message's menu", () => {
  async function chooseCommand(label, route, eventFields) {
    const { api } = await openChat(eventFields);
    api.addRoute(route, () => {});
    await pressButton(MESSAGE.text);
    await pressButton(label);
    return api;
  }

  test('reports it', async () => {
    const api = await chooseCommand('Report to the organizer', 'PUT /events/:id/reports/first');

    await waitFor(() => expect(api.listRequests('PUT /events/:id/reports/first')).toHaveLength(1));
  });

  test('blocks its author, which hides it', async () => {
    await chooseCommand('Block Priya Nair', 'PUT /blocks/priya');

    await waitForRemoval(MESSAGE.text);
  });

  test('lets the organizer delete it', async () => {
    await chooseCommand('Delete for everyone', 'DELETE /events/:id/messages/first', {
      organizerId: USER.id,
    });

    await waitForRemoval(MESSAGE.text);
  });

  test('offers no deletion to other members', async () => {
    await openChat();

    await pressButton(MESSAGE.text);

    await screen.findByRole('button', { name: 'Copy text' });
    expect(screen.queryByRole('button', { name: 'Delete for everyone' })).toBeNull();
  });
});
