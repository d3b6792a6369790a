import { openSession } from '../../src/services/session.js';
import { COURSE, ROUND_SETUP, USER } from './fixtures.js';

const openSessions = [];

afterEach(() =>
  Promise.all(openSessions.splice(0).map((session) => session.closeSession('appClosed'))),
);

/** Opens the app's services on `device`, with no UI. */
export async function openTestSession(device, user = USER) {
  const session = await openSession({
    credentials: { token: 'token', user },
    platformAdapters: device.platformAdapters,
    onSessionExpired: jest.fn(),
  });
  openSessions.push(session);
  return session;
}

/** Closes `session` and opens a new one from storage, as a restart of the app does. */
export async function restartSession(device, session) {
  await session.closeSession('appClosed');
  return openTestSession(device);
}

export function saveStrokes(session, holeNumber, strokes, roundId = ROUND_SETUP.id) {
  return session.roundStore.saveScore({ roundId, holeNumber, changes: { strokes } });
}

/** Leaves a round on `device`, with `strokesByHole` entered from hole 1 and an optional end `status`. */
export async function storeRound(device, { strokesByHole = [], status, ...fields } = {}) {
  const setup = { ...ROUND_SETUP, ...fields };
  const session = await openTestSession(device);
  await session.courseStore.downloadCourse(COURSE.id);
  await session.roundStore.startRound(await session.courseStore.loadCourse(COURSE.id), setup);
  for (const [index, strokes] of strokesByHole.entries()) {
    await saveStrokes(session, index + 1, strokes, setup.id);
  }
  if (status) {
    await session.roundStore.endRound(setup.id, status);
  }
  await session.outbox.flushEntries();
  await session.closeSession('appClosed');
}
