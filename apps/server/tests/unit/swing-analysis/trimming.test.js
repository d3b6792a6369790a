import { describe, expect, test } from 'vitest';
import { planTrim } from '../../../swing-analysis/trimming.js';

function planSwingTrim(durationMs, addressMs, finishMs) {
  return planTrim({ durationMs, frameRate: 50 }, [{ frameMs: addressMs }, { frameMs: finishMs }]);
}

describe('planTrim', () => {
  test('keeps a short video whole', () => {
    expect(planSwingTrim(4000, 200, 2000)).toEqual({ startMs: 0, durationMs: 4000, speed: 1 });
  });

  test('centers 5 s on the swing of a long video', () => {
    expect(planSwingTrim(60_000, 30_000, 32_000)).toEqual({
      startMs: 28_500,
      durationMs: 5000,
      speed: 1,
    });
  });

  test('keeps the last 5 s when the swing ends the video', () => {
    expect(planSwingTrim(20_000, 18_000, 19_900).startMs).toBe(15_000);
  });

  test('speeds up a slow-motion swing that is longer than 5 s', () => {
    expect(planSwingTrim(30_000, 10_000, 20_000)).toEqual({
      startMs: 9500,
      durationMs: 11_000,
      speed: 2.2,
    });
  });
});
