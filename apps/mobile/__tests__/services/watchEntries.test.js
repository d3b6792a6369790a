import { createRange } from '@pipit/domain/common';
import { getCurrentHole } from '@pipit/domain/watch';
import { COURSE, ROUND_SETUP } from '../support/fixtures.js';
import { openTestSession, restartSession, saveStrokes } from '../support/testSession.js';
import {
  advanceClock,
  getPhoneScore,
  listRejections,
  startWatchRound,
} from '../support/watchRound.js';

async function editOnPhone(session, changes) {
  await advanceClock();
  await session.roundStore.saveScore({ roundId: ROUND_SETUP.id, holeNumber: 1, changes });
  await advanceClock();
}

describe('delivery', () => {
  test('a score from the watch reaches the server', async () => {
    const { device, watch } = await startWatchRound();
    watch.tap('strokes', 5);
    watch.tap('putts', 2);

    await watch.deliverReport();
    await advanceClock();

    expect(device.serverRounds.get(ROUND_SETUP.id).scores).toMatchObject([
      { holeNumber: 1, strokes: 5, putts: 2 },
    ]);
  });

  test('an offline phone acknowledges a score once its outbox has it', async () => {
    const { device, session, watch } = await startWatchRound();
    device.setOnline(false);
    watch.tap('strokes', 5);

    await watch.deliverReport();

    expect(watch.state.entries).toEqual([]);
    expect(session.outbox.store.getState().entries).toMatchObject([
      { request: { data: { strokes: 5 } } },
    ]);
  });

  test('a par 3 gets the tee result n/a, as on the phone', async () => {
    const course = { ...COURSE, holes: COURSE.holes.map((hole) => ({ ...hole, par: 3 })) };
    const { session, watch } = await startWatchRound({ course });
    watch.tap('strokes', 3);

    await watch.deliverReport();

    expect(getPhoneScore(session, 1).teeResult).toBe('na');
  });

  test('a duplicate report saves the score once', async () => {
    const { device, watch } = await startWatchRound();
    watch.tap('strokes', 5);
    const report = watch.buildReport();

    await Promise.all([watch.deliverReport(report), watch.deliverReport(report)]);
    await advanceClock();
    await watch.deliverReport(report);
    await advanceClock();

    expect(device.api.listRequests('PUT /rounds/:id/scores/:hole')).toMatchObject([
      { body: { strokes: 5 } },
    ]);
  });

  test('reports that arrive out of order leave the later strokes', async () => {
    const { session, watch } = await startWatchRound();
    watch.tap('strokes', 4);
    const earlierReport = watch.buildReport();
    watch.tap('strokes', 1);

    await watch.deliverReport();
    await watch.deliverReport(earlierReport);

    expect(getPhoneScore(session, 1).strokes).toBe(5);
  });

  test('putts that are valid only with the strokes queued after them are saved', async () => {
    const { session, watch } = await startWatchRound();
    watch.tap('strokes', 2);
    await watch.deliverReport();
    watch.tap('strokes', 1);
    watch.tap('putts', 3);
    watch.tap('strokes', 2);

    await watch.deliverReport();

    expect(getPhoneScore(session, 1)).toMatchObject({ strokes: 5, putts: 3 });
  });
});

describe('edits to one hole from both devices', () => {
  test('late strokes survive a newer tee result and erase nothing', async () => {
    const { session, watch } = await startWatchRound();
    watch.tap('strokes', 5);
    await editOnPhone(session, { teeResult: 'left', putts: 2 });

    await watch.deliverReport();

    expect(getPhoneScore(session, 1)).toMatchObject({ strokes: 5, putts: 2, teeResult: 'left' });
  });

  test("late strokes lose to the phone's newer strokes, which the watch then shows", async () => {
    const { session, watch } = await startWatchRound();
    session.roundStore.setCurrentHole(ROUND_SETUP.id, 1);
    watch.tap('strokes', 5);
    await editOnPhone(session, { strokes: 6 });

    await watch.deliverReport();

    expect(getCurrentHole(watch.state).strokes).toBe(6);
  });

  test('newer strokes from a watch out of range win', async () => {
    const { session, watch } = await startWatchRound();
    watch.isInRange = false;
    await editOnPhone(session, { strokes: 6 });
    watch.tap('strokes', 5);

    await watch.deliverReport();

    expect(getPhoneScore(session, 1).strokes).toBe(5);
  });

  test("putts above the phone's strokes are acknowledged and rejected once", async () => {
    const { session, watch } = await startWatchRound();
    watch.tap('putts', 4);
    const report = watch.buildReport();
    await editOnPhone(session, { strokes: 3 });

    await watch.deliverReport(report);
    await watch.deliverReport(report);

    expect(watch.state.entries).toEqual([]);
    expect(listRejections(session)).toMatchObject([{ value: 4, code: 'PUTTS_EXCEED_STROKES' }]);
  });
});

describe('a phone that fails', () => {
  test('with full storage it acknowledges nothing, and saves the score on a later report', async () => {
    const { device, session, watch } = await startWatchRound();
    watch.tap('strokes', 5);
    device.storage.isFull = true;
    await watch.deliverReport();
    expect(watch.state.entries).toHaveLength(1);

    device.storage.isFull = false;
    await watch.deliverReport();

    expect(getPhoneScore(session, 1).strokes).toBe(5);
  });

  test('it acknowledges nothing when only the write of the score fails', async () => {
    const { session, watch } = await startWatchRound();
    jest.spyOn(session.roundStore, 'saveScore').mockRejectedValue({ code: 'STORAGE_FAILED' });
    watch.tap('strokes', 5);

    await watch.deliverReport();

    expect(watch.state.entries).toMatchObject([{ value: 5 }]);
  });

  test('a restart before it stores a report loses nothing', async () => {
    const { device, session, watch } = await startWatchRound();
    watch.tap('strokes', 5);
    const [, restartedSession] = await Promise.all([
      watch.deliverReport(),
      restartSession(device, session),
    ]);
    expect(getPhoneScore(restartedSession, 1).strokes).toBeNull();

    await watch.deliverReport();

    expect(getPhoneScore(restartedSession, 1).strokes).toBe(5);
  });

  test('a restart between storing and acknowledging acknowledges without undoing a correction', async () => {
    const { device, session, watch } = await startWatchRound();
    watch.tap('strokes', 5);
    watch.isInRange = false;
    await watch.deliverReport();
    const restartedSession = await restartSession(device, session);
    await editOnPhone(restartedSession, { strokes: 4 });

    watch.isInRange = true;
    await watch.deliverReport();

    expect(watch.state.entries).toEqual([]);
    expect(getPhoneScore(restartedSession, 1).strokes).toBe(4);
  });

  test('after a reinstall it keeps a score waiting until it can download the round', async () => {
    const { device, session, watch } = await startWatchRound();
    watch.tap('strokes', 5);
    await session.closeSession('appClosed');
    device.storage.databases.clear();
    device.setOnline(false);
    const newSession = await openTestSession(device);
    await watch.deliverReport();

    device.setOnline(true);
    await watch.deliverReport();

    expect(getPhoneScore(newSession, 1).strokes).toBe(5);
  });
});

describe('a round that has ended', () => {
  async function finishRoundOutOfRange() {
    const context = await startWatchRound({ strokesByHole: Array(18).fill(4) });
    context.watch.isInRange = false;
    await context.session.roundStore.endRound(ROUND_SETUP.id, 'finished');
    await advanceClock();
    return context;
  }

  test('a newer entry corrects a finished round', async () => {
    const { session, watch } = await finishRoundOutOfRange();
    watch.tap('strokes', 1);

    await watch.deliverReport();

    expect(getPhoneScore(session, 18).strokes).toBe(5);
  });

  test('cleared strokes in a finished round are rejected', async () => {
    const { session, watch } = await finishRoundOutOfRange();
    watch.tap('strokes', -4);

    await watch.deliverReport();

    expect(listRejections(session)).toMatchObject([{ holeNumber: 18, code: 'ROUND_FINISHED' }]);
  });

  test('an entry for a deleted round is rejected', async () => {
    const { session, watch } = await startWatchRound();
    watch.tap('strokes', 5);
    await session.roundStore.deleteRound(ROUND_SETUP.id);

    await watch.deliverReport();

    expect(listRejections(session)).toMatchObject([{ value: 5, code: 'ROUND_NOT_FOUND' }]);
  });

  test('a watch that died on hole 15 adds its putts to the round finished on the phone', async () => {
    const { device, session, watch } = await startWatchRound();
    while (getCurrentHole(watch.state).number < 15) {
      watch.tap('strokes', 4);
      watch.tap('hole', 1);
      await watch.deliverReport();
    }
    watch.tap('strokes', 3);
    watch.tap('putts', 1);
    watch.isInRange = false;
    await advanceClock();
    await Promise.all(createRange(15, 18).map((holeNumber) => saveStrokes(session, holeNumber, 5)));
    await session.roundStore.endRound(ROUND_SETUP.id, 'finished');
    await advanceClock();

    watch.isInRange = true;
    await watch.deliverReport();
    await advanceClock();

    const { status, scores } = device.serverRounds.get(ROUND_SETUP.id);
    expect(status).toBe('finished');
    expect(scores.map((score) => score.strokes)).toEqual([...Array(14).fill(4), 5, 5, 5, 5]);
    expect(scores[14].putts).toBe(1);
    expect(watch.state).toMatchObject({ snapshot: { round: null }, entries: [] });
  });
});
