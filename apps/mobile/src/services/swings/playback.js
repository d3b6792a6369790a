import { createStore } from 'zustand/vanilla';

const SPEEDS = [0.25, 0.125, 1, 0.5];

/**
 * Returns the clock of a swing, which runs from the first of `phases` to the last. `store` holds
 * `{ timeMs, isPlaying, speed }`. Videos follow it by seeking: a compared swing changes its rate at
 * every phase, so two players that ran on their own clocks would drift apart.
 */
export function createPlayback(phases, initialPhaseIndex) {
  const [startMs, endMs] = [phases[0].frameMs, phases.at(-1).frameMs];
  const store = createStore(() => ({
    timeMs: phases[initialPhaseIndex].frameMs,
    isPlaying: false,
    speed: SPEEDS[0],
  }));
  let frameRequestId = 0;

  function requestFrame(previousTimestampMs) {
    frameRequestId = requestAnimationFrame((timestampMs) => {
      const state = store.getState();
      const elapsedMs = timestampMs - (previousTimestampMs ?? timestampMs);
      const timeMs = Math.min(endMs, state.timeMs + elapsedMs * state.speed);
      store.setState({ timeMs, isPlaying: timeMs < endMs });
      if (timeMs < endMs) {
        requestFrame(timestampMs);
      }
    });
  }

  function pauseAt(timeMs) {
    cancelAnimationFrame(frameRequestId);
    store.setState({ timeMs, isPlaying: false });
  }

  return {
    store,
    phases,
    pauseAt,
    pause: () => pauseAt(store.getState().timeMs),
    showPhase: (phaseIndex) => pauseAt(phases[phaseIndex].frameMs),

    /** Continues from between two phases. From a phase, it plays the whole swing. */
    play() {
      const { timeMs } = store.getState();
      pauseAt(phases.some((phase) => phase.frameMs === timeMs) ? startMs : timeMs);
      store.setState({ isPlaying: true });
      requestFrame();
    },

    selectNextSpeed() {
      store.setState(({ speed }) => ({
        speed: SPEEDS[(SPEEDS.indexOf(speed) + 1) % SPEEDS.length],
      }));
    },
  };
}
