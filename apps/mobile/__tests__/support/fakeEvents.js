import { startFakeRealtimeServer } from '@pipit/dev/fakeRealtimeServer.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { formatIsoDate } from '../../src/utils/dates.js';
import { throwApiError } from './fakeApi.js';
import { COURSE, USER } from './fixtures.js';
import { pressButton, renderApp } from './renderApp.js';
import { createTestDevice } from './testDevice.js';

export const EVENT = {
  id: 'K7QM4XTD',
  name: 'Midsummer Cup',
  date: formatIsoDate(Date.now()),
  courseId: COURSE.id,
  courseName: COURSE.name,
  organizerId: 'priya',
  status: 'open',
  holeCount: 18,
  holes: COURSE.holes.map(({ number, par, strokeIndex }) => ({ number, par, strokeIndex })),
  scoringFormat: 'stroke',
  allowancePercent: 100,
  requiresCompetitionMode: false,
  usesCountback: false,
  playerCount: 2,
  galleryCount: 0,
  role: 'player',
  hasEntry: false,
  roundId: null,
};

export const OTHER_MEMBER = { userId: 'priya', displayName: 'Priya Nair', role: 'player' };
export const OWN_MEMBER = { userId: USER.id, displayName: USER.displayName, role: 'player' };

export function buildRow({ userId, displayName }, fields) {
  return {
    participantId: userId,
    userId,
    displayName,
    rank: 1,
    playedHoleCount: 3,
    toPar: 0,
    ...fields,
  };
}

const runningServers = [];

afterAll(() => Promise.all(runningServers.map((server) => server.close())));

function addEventRoutes(api, realtime, event) {
  const state = realtime.eventsById.get(event.id);
  const buildList = (items) => ({ items, nextCursor: null });

  api.addRoute('GET /events', () => buildList(event.role ? [event] : []));
  api.addRoute('GET /events/:id', ({ params }) =>
    params.id === event.id ? event : throwApiError(404, 'EVENT_NOT_FOUND'),
  );
  api.addRoute('POST /events', ({ body }) => Object.assign(event, body, { role: 'player' }));
  api.addRoute('PATCH /events/:id', ({ body }) => Object.assign(event, body));
  api.addRoute('POST /events/:id/members', ({ body }) => Object.assign(event, body));
  api.addRoute('GET /events/:id/members', () => buildList([OTHER_MEMBER, OWN_MEMBER]));
  api.addRoute('GET /events/:id/leaderboard', () => ({ rows: state.rows }));
  api.addRoute('GET /events/:id/messages', () => buildList(state.messages));
  api.addRoute('POST /events/:id/messages', ({ body }) =>
    event.status === 'open'
      ? realtime.publishMessage(event.id, { ...OWN_MEMBER, ...body })
      : throwApiError(409, 'EVENT_CLOSED'),
  );
}

/** Returns a test device with `realtime`, a fake realtime server, and `serverEvent`, the server's event. */
export async function createEventDevice(eventFields) {
  const realtime = await startFakeRealtimeServer();
  runningServers.push(realtime);
  const serverEvent = { ...EVENT, ...eventFields };
  const rows = [buildRow(OTHER_MEMBER), buildRow(OWN_MEMBER, { rank: 2, toPar: 2 })];
  realtime.eventsById.set(EVENT.id, { status: serverEvent.status, rows, messages: [] });

  const device = createTestDevice({ adapters: { appConfig: { apiUrl: realtime.url } } });
  addEventRoutes(device.api, realtime, serverEvent);
  return Object.assign(device, { realtime, serverEvent });
}

export async function selectEventTab(name) {
  await fireEvent.press(await screen.findByRole('tab', { name: new RegExp(`^${name}`) }));
}

export async function navigateToEvent() {
  await pressButton('Events');
  await pressButton(new RegExp(EVENT.name));
}

/** Starts the app on a new event device, opens the event and returns the device. */
export async function openEvent(eventFields) {
  const device = await createEventDevice(eventFields);
  await renderApp(device);
  await navigateToEvent();
  await screen.findAllByText(device.serverEvent.status === 'open' ? 'Live' : 'Winner');
  return device;
}
