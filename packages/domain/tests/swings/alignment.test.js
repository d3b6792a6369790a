import { describe, expect, test } from 'vitest';
import { alignSwingTime, findNearestPhaseIndex } from '../../swings/index.js';

const buildPhases = (timesMs) => timesMs.map((frameMs) => ({ frameMs }));
const sourcePhases = buildPhases([100, 500, 900, 1000, 1100, 1700]);
const targetPhases = buildPhases([1000, 1300, 2100, 2300, 2400, 3000]);

describe('alignSwingTime', () => {
  test('maps each phase to the same phase', () => {
    const timesMs = sourcePhases.map(({ frameMs }) =>
      alignSwingTime(frameMs, sourcePhases, targetPhases),
    );

    expect(timesMs).toEqual([1000, 1300, 2100, 2300, 2400, 3000]);
  });

  test('keeps the fraction of the way between two phases', () => {
    expect(alignSwingTime(600, sourcePhases, targetPhases)).toBe(1500);
  });

  test('stays at address before the swing', () => {
    expect(alignSwingTime(0, sourcePhases, targetPhases)).toBe(1000);
  });

  test('stays at the finish after the swing', () => {
    expect(alignSwingTime(5000, sourcePhases, targetPhases)).toBe(3000);
  });
});

test('findNearestPhaseIndex can choose a phase that is still ahead', () => {
  expect(findNearestPhaseIndex(sourcePhases, 800)).toBe(2);
});
