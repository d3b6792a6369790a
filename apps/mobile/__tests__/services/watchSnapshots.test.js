import { getCurrentHole } from '@pipit/domain/watch';
import { COURSE, ROUND_SETUP, USER } from '../support/fixtures.js';
import { openTestSession, restartSession, saveStrokes } from '../support/testSession.js';
import {
  advanceClock,
  getPhoneScore,
  listRejections,
  startWatchRound,
} from '../support/watchRound.js';

const LEVEL_TERRAIN = {
  south: 51,
  west: -2,
  latStep: 2,
  lngStep: 2,
  rowCount: 2,
  columnCount: 2,
  elevationsDm: [500, 500, 500, 500],
};

function getPhoneHoleNumber(session) {
  return session.roundStore.store.getState().holeNumbersByRoundId[ROUND_SETUP.id];
}

describe('snapshots', () => {
  test('the watch gets the current hole with its green points', async () => {
    const { watch } = await startWatchRound({ strokesByHole: [4] });

    expect(getCurrentHole(watch.state)).toMatchObject({
      number: 2,
      par: 4,
      map: { greenCenter: COURSE.holes[1].greenCenter },
    });
  });

  test('the watch gets a score entered on the phone', async () => {
    const { session, watch } = await startWatchRound();

    await saveStrokes(session, 1, 6);
    await advanceClock();

    expect(watch.state.snapshot.round.holes[0].strokes).toBe(6);
  });

  test('the watch gets a change of units', async () => {
    const { session, watch } = await startWatchRound();

    await session.profileStore.updateProfile({ units: 'yd' });
    await advanceClock();

    expect(watch.state.snapshot.units).toBe('yd');
  });

  test.each([
    [false, expect.closeTo(50)],
    [true, null],
  ])('with isCompetitionMode %s the green elevation is %p', async (isCompetitionMode, expected) => {
    const course = { ...COURSE, terrain: LEVEL_TERRAIN };
    const { watch } = await startWatchRound({ course, isCompetitionMode });

    expect(getCurrentHole(watch.state).map.greenElevationM).toEqual(expected);
  });

  test('a watch that is up to date gets no snapshot for its report', async () => {
    const { watch } = await startWatchRound();
    jest.spyOn(watch, 'sendSnapshot');

    await watch.deliverReport();

    expect(watch.sendSnapshot).not.toHaveBeenCalled();
  });

  test('a report with several entries is answered by one snapshot', async () => {
    const { watch } = await startWatchRound();
    jest.spyOn(watch, 'sendSnapshot');
    watch.tap('strokes', 5);
    watch.tap('putts', 2);
    watch.tap('hole', 1);

    await watch.deliverReport();
    await advanceClock();

    expect(watch.sendSnapshot).toHaveBeenCalledTimes(1);
  });
});

describe('the current hole', () => {
  test('does not advance when the watch scores it', async () => {
    const { watch } = await startWatchRound();
    watch.tap('strokes', 1);

    await watch.deliverReport();

    expect(getCurrentHole(watch.state).number).toBe(1);
  });

  test('follows the watch, also when the move arrives late with a score', async () => {
    const { session, watch } = await startWatchRound();
    watch.tap('strokes', 4);
    watch.tap('hole', 2);
    await advanceClock();

    await watch.deliverReport();

    expect(getPhoneHoleNumber(session)).toBe(3);
  });

  test("ignores a move that is older than the phone's, also after a restart", async () => {
    const { device, session, watch } = await startWatchRound();
    watch.tap('hole', 1);
    await advanceClock();
    session.roundStore.setCurrentHole(ROUND_SETUP.id, 7);
    await restartSession(device, session);

    await watch.deliverReport();

    expect(getCurrentHole(watch.state).number).toBe(7);
  });
});

describe('the end of a session', () => {
  test.each(['signedOut', 'accountDeleted'])('%s clears the watch', async (reason) => {
    const { session, watch } = await startWatchRound();

    await session.closeSession(reason);

    expect(watch.state.snapshot).toMatchObject({ accountId: null, round: null });
  });

  test.each(['expired', 'appClosed'])('%s leaves the round on the watch', async (reason) => {
    const { session, watch } = await startWatchRound();

    await session.closeSession(reason);

    expect(watch.state.snapshot.round.id).toBe(ROUND_SETUP.id);
  });

  test("accountDeleted erases the watch's queue", async () => {
    const { session, watch } = await startWatchRound();
    watch.tap('strokes', 5);

    await session.closeSession('accountDeleted');

    expect(watch.state.entries).toEqual([]);
  });

  test("another account neither takes in nor acknowledges the first one's entries", async () => {
    const { device, session, watch } = await startWatchRound();
    watch.tap('strokes', 5);
    const report = watch.buildReport();
    await session.closeSession('expired');
    const otherSession = await openTestSession(device, { ...USER, id: 'owen' });

    await watch.deliverReport(report);

    expect(otherSession.roundStore.store.getState().roundsById).toEqual({});
    expect(listRejections(otherSession)).toEqual([]);
    expect(watch.state.entries).toEqual(report.entries);
  });

  test('a score that was unsent at sign-out arrives when its player signs in again', async () => {
    const { device, session, watch } = await startWatchRound();
    watch.tap('strokes', 5);
    await session.closeSession('signedOut');
    const nextSession = await openTestSession(device);
    await advanceClock();

    await watch.deliverReport();

    expect(getPhoneScore(nextSession, 1).strokes).toBe(5);
  });
});

describe("the phone's GPS", () => {
  async function requestPositions(needsPosition) {
    const context = await startWatchRound();
    await context.watch.deliverReport(context.watch.buildReport({ needsPosition }));
    await advanceClock();
    return context;
  }

  test('stays off for a watch that has its own', async () => {
    const { device } = await requestPositions(false);

    expect(device.isGpsRunning()).toBe(false);
  });

  test('feeds a watch that asks for positions', async () => {
    const { device, watch } = await requestPositions(true);

    device.moveTo({ lat: 52.001, lng: -1 });

    expect(watch.positions).toMatchObject([{ type: 'position', lat: 52.001, lng: -1 }]);
  });

  test('stops when the watch withdraws its request', async () => {
    const { device, watch } = await requestPositions(true);

    await watch.deliverReport();

    expect(device.isGpsRunning()).toBe(false);
  });

  test('stops when the watch has been silent for 45 s', async () => {
    const { device } = await requestPositions(true);

    await advanceClock(45_000);

    expect(device.isGpsRunning()).toBe(false);
  });
});
