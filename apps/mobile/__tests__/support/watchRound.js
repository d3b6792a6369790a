import { getHoleScore } from '@pipit/domain/rounds';
import { ROUND_SETUP } from './fixtures.js';
import { createTestDevice } from './testDevice.js';
import { openTestSession, storeRound } from './testSession.js';

beforeEach(() => jest.useFakeTimers());

/** Moves the clock of both devices on, and lets the phone's pending work finish. */
export function advanceClock(durationMs = 1000) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Opens a session with an active round that the watch has received. `setup` is for `storeRound`. */
export async function startWatchRound({ course, ...setup } = {}) {
  const device = createTestDevice({ course });
  await storeRound(device, setup);
  const session = await openTestSession(device);
  await advanceClock();
  return { device, session, watch: device.platformAdapters.watch };
}

export function getPhoneScore(session, holeNumber) {
  const round = session.roundStore.store.getState().roundsById[ROUND_SETUP.id];
  return getHoleScore(round, null, holeNumber);
}

export function listRejections(session) {
  return session.watch.inbox.store.getState().rejections;
}
