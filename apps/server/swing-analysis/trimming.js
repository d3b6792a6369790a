import { clampNumber } from '@pipit/domain/common';
import { MAX_SWING_DURATION_MS } from '@pipit/domain/swings';

/** Leaves a moment before the address and after the finish. */
const SWING_PADDING_FACTOR = 1.1;

/** Returns `{ startMs, durationMs }` inside `video`, starting on a frame and around `centerMs`. */
export function centerWindow(video, centerMs, maxDurationMs) {
  const durationMs = Math.min(maxDurationMs, video.durationMs);
  const startMs = clampNumber(centerMs - durationMs / 2, 0, video.durationMs - durationMs);
  const frameDurationMs = 1000 / video.frameRate;
  return { startMs: Math.round(startMs / frameDurationMs) * frameDurationMs, durationMs };
}

/**
 * Returns the window of `video` to keep, and the `speed` at which it lasts 5 s at most. `speed`
 * exceeds 1 only for slow motion, where trimming alone would cut off a phase.
 */
export function planTrim(video, phases) {
  const [addressMs, finishMs] = [phases[0].frameMs, phases.at(-1).frameMs];
  const durationMs = Math.max(MAX_SWING_DURATION_MS, (finishMs - addressMs) * SWING_PADDING_FACTOR);
  const window = centerWindow(video, (addressMs + finishMs) / 2, durationMs);
  return { ...window, speed: Math.max(1, window.durationMs / MAX_SWING_DURATION_MS) };
}
