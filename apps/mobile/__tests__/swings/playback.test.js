import { createPlayback } from '../../src/services/swings/playback.js';

const PHASES = [{ frameMs: 1000 }, { frameMs: 1800 }, { frameMs: 2600 }];

function runFrames(...timestampsMs) {
  timestampsMs.forEach((timestampMs) => requestAnimationFrame.mock.lastCall[0](timestampMs));
}

describe('createPlayback', () => {
  beforeEach(() => jest.spyOn(globalThis, 'requestAnimationFrame').mockReturnValue(0));
  afterEach(() => jest.restoreAllMocks());

  test('plays at quarter speed by default', () => {
    const playback = createPlayback(PHASES, 0);

    playback.play();
    runFrames(0, 400);

    expect(playback.store.getState().timeMs).toBe(1100);
  });

  test('plays at the selected speed', () => {
    const playback = createPlayback(PHASES, 0);

    playback.selectNextSpeed();
    playback.play();
    runFrames(0, 400);

    expect(playback.store.getState()).toMatchObject({ speed: 0.125, timeMs: 1050 });
  });

  test('stops at the last phase', () => {
    const playback = createPlayback(PHASES, 0);

    playback.play();
    runFrames(0, 60_000);

    expect(playback.store.getState()).toMatchObject({ timeMs: 2600, isPlaying: false });
  });

  test('plays the whole swing when it is paused at a phase', () => {
    const playback = createPlayback(PHASES, 1);

    playback.play();

    expect(playback.store.getState().timeMs).toBe(1000);
  });

  test('continues when it is paused between two phases', () => {
    const playback = createPlayback(PHASES, 0);
    playback.pauseAt(1500);

    playback.play();

    expect(playback.store.getState().timeMs).toBe(1500);
  });
});
