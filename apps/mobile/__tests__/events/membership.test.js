import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { throwApiError } from '../support/fakeApi.js';
import {
  createEventDevice,
  EVENT,
  openEvent,
  OTHER_MEMBER,
  selectEventTab,
  navigateToEvent,
} from '../support/fakeEvents.js';
import { COURSE, USER } from '../support/fixtures.js';
import {
  chooseOption,
  fillField,
  pressButton,
  renderApp,
  restartApp,
} from '../support/renderApp.js';
import { storeRound } from '../support/testSession.js';

const JOIN_LINK = 'pipit://join/K7QM4XTD';

async function openEventForm(buttonName, eventFields) {
  const device = await createEventDevice({ role: undefined, ...eventFields });
  await renderApp(device);
  await pressButton('Events');
  await pressButton(buttonName);
  return device;
}

async function joinAs(roleLabel) {
  const device = await openEventForm('Join event');
  await fillField('Event ID', 'k7qm-4xtd');
  await chooseOption(new RegExp(`^${roleLabel}`));
  await pressButton('Join event');
  await screen.findByText('Live');
  return device;
}

describe('the list of events', () => {
  test('puts upcoming events before past ones', async () => {
    const device = await createEventDevice();
    const items = ['2001-06-12', '2199-06-12'].map((date) => ({ ...EVENT, id: date, date }));
    device.api.addRoute('GET /events', () => ({ items, nextCursor: null }));
    await renderApp(device);

    await pressButton('Events');

    const headings = await screen.findAllByText(/^(Today|Upcoming|Past)$/);
    expect(headings.map((heading) => heading.props.children)).toEqual(['Upcoming', 'Past']);
  });
});

describe('Join Event', () => {
  test('joins in the chosen role', async () => {
    const { serverEvent } = await joinAs('Gallery');

    expect(serverEvent.role).toBe('gallery');
  });

  test("lets a player start the event's round later without signal", async () => {
    const device = await joinAs('Player');
    await act(() => device.setOnline(false));
    await restartApp(device);

    await navigateToEvent();
    await pressButton('Start round');

    expect(await screen.findByRole('radio', { name: EVENT.name, checked: true })).toBeOnTheScreen();
  });

  test('finds the ID in a pasted invitation', async () => {
    const { platformAdapters } = await openEventForm('Join event');
    platformAdapters.clipboard.readText.mockResolvedValue(`Join us on Pipit\n${JOIN_LINK}`);

    await pressButton('Paste');

    expect(await screen.findByText(EVENT.name)).toBeOnTheScreen();
  });

  test('finds the ID in a pasted line of an invitation', async () => {
    const { platformAdapters } = await openEventForm('Join event');
    platformAdapters.clipboard.readText.mockResolvedValue('Event ID: K7QM 4XTD');

    await pressButton('Paste');

    expect(await screen.findByText(EVENT.name)).toBeOnTheScreen();
  });

  test('says "Event closed" for a closed event', async () => {
    await openEventForm('Join event', { status: 'closed' });

    await fillField('Event ID', EVENT.id);

    expect(await screen.findByText('Event closed')).toBeOnTheScreen();
  });
});

describe('a join link', () => {
  test('is in the shared invitation', async () => {
    const { platformAdapters } = await openEvent();

    await pressButton('Share event');

    expect(platformAdapters.share.shareText).toHaveBeenCalledWith(
      expect.stringContaining(JOIN_LINK),
    );
  });

  test('opens Join Event in the running app', async () => {
    await renderApp(await createEventDevice({ role: undefined }));
    const [, handleUrl] = Linking.addEventListener.mock.calls.at(-1);

    await act(() => handleUrl({ url: JOIN_LINK }));

    expect(await screen.findByDisplayValue(EVENT.id)).toBeOnTheScreen();
  });

  test('opens Join Event after a cold start', async () => {
    Linking.getInitialURL.mockResolvedValueOnce(JOIN_LINK);

    await renderApp(await createEventDevice({ role: undefined }));

    expect(await screen.findByDisplayValue(EVENT.id)).toBeOnTheScreen();
  });

  test('opens Join Event after a sign-in in between', async () => {
    Linking.getInitialURL.mockResolvedValueOnce(JOIN_LINK);
    const device = await createEventDevice({ role: undefined });
    device.secrets.clear();
    device.api.addRoute('POST /auth/email', () => ({ token: 'token', user: USER }));
    await renderApp(device);

    await fillField('Email', USER.email);
    await fillField('Password', 'a long password');
    await pressButton('Sign in');

    expect(await screen.findByDisplayValue(EVENT.id)).toBeOnTheScreen();
  });
});

describe('Create Event', () => {
  async function chooseCourse() {
    await pressButton('Course: Choose a course');
    await fillField('Course or town', 'Heron');
    await pressButton(/^Heron Lakes/);
    await screen.findByLabelText('Course: Heron Lakes');
  }

  test('creates the event with the chosen rules and opens it', async () => {
    const { serverEvent } = await openEventForm('Create event');
    await fillField('Event name', 'Twilight Nine');
    await chooseCourse();
    await chooseOption('Back 9');
    await chooseOption('Net');
    await pressButton('Decrease allowance');

    await pressButton('Create event');

    await screen.findByText('Live');
    expect(serverEvent).toMatchObject({
      name: 'Twilight Nine',
      holeCount: 9,
      startHole: 10,
      scoringFormat: 'net',
      allowancePercent: 95,
    });
  });

  test('asks for the stroke indexes that Stableford needs', async () => {
    const { api } = await openEventForm('Create event');
    const holes = COURSE.holes.map((hole) => ({ ...hole, strokeIndex: null }));
    api.addRoute(`GET /courses/${COURSE.id}`, () => ({ ...COURSE, holes }));
    await chooseCourse();

    await chooseOption('Stableford');

    expect(await screen.findByRole('button', { name: 'Add stroke indexes' })).toBeOnTheScreen();
  });
});

describe('Details', () => {
  async function openDetails(eventFields) {
    const device = await openEvent(eventFields);
    device.api.addRoute('DELETE /events/:id/members/:userId', () => {});
    await selectEventTab('Details');
    await screen.findByText('Members');
    return device;
  }

  test('lists the unfinished cards before closing', async () => {
    await openDetails({ organizerId: USER.id });

    await pressButton('Close event');

    expect(
      await screen.findByText(/2 cards aren't finished: • Priya Nair, thru 3/),
    ).toBeOnTheScreen();
  });

  test("does not close the event while the organizer's own scores are unsent", async () => {
    const device = await createEventDevice({ organizerId: USER.id });
    device.api.addRoute('PUT /rounds/:id/scores/:hole', () =>
      throwApiError(503, 'DATABASE_UNAVAILABLE'),
    );
    await storeRound(device, { eventId: EVENT.id, strokesByHole: [4] });
    await renderApp(device);
    await navigateToEvent();
    await selectEventTab('Details');

    await pressButton('Close event');

    expect(await screen.findByText(/^Your latest scores haven't synced/)).toBeOnTheScreen();
  });

  test('lets the organizer reopen a closed event', async () => {
    const { serverEvent } = await openDetails({ organizerId: USER.id, status: 'closed' });

    await pressButton('Reopen event');
    await screen.findByText('Reopen this event?');
    await pressButton('Reopen event');

    await waitFor(() => expect(serverEvent.status).toBe('open'));
  });

  test('lets the organizer remove a member', async () => {
    const { api } = await openDetails({ organizerId: USER.id });

    await pressButton('Remove Priya Nair');
    await pressButton('Remove');

    await waitFor(() =>
      expect(api.listRequests('DELETE /events/:id/members/priya')).toHaveLength(1),
    );
  });

  test('shows the organizer a reported message', async () => {
    const device = await createEventDevice({ organizerId: USER.id });
    const items = [{ ...OTHER_MEMBER, id: 'reported', text: 'Rude', reportCount: 2 }];
    device.api.addRoute('GET /events/:id/reports', () => ({ items, nextCursor: null }));
    await renderApp(device);
    await navigateToEvent();

    await selectEventTab('Details');

    expect(await screen.findByText('Priya Nair · 2 reports')).toBeOnTheScreen();
  });

  test("does not offer the organizer's actions to other members", async () => {
    await openDetails();

    expect(screen.queryByRole('button', { name: /^(Close event|Remove)/ })).toBeNull();
  });

  test('lets a member leave, which drops the event from their list', async () => {
    const { serverEvent } = await openDetails();
    await pressButton('Leave event');
    await screen.findByText('Leave this event?');
    serverEvent.role = undefined;

    await pressButton('Leave event');

    expect(await screen.findByText('No events yet')).toBeOnTheScreen();
  });
});
