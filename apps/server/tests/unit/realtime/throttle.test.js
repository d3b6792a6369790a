import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { throttleTask } from '../../../realtime/throttle.js';

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

async function countRunsAfter(requestCount, elapsedMs) {
  const task = vi.fn(async () => {});
  const requestRun = throttleTask(task, 1000);
  Array.from({ length: requestCount }).forEach(() => requestRun());
  await vi.advanceTimersByTimeAsync(elapsedMs);
  return task.mock.calls.length;
}

describe('throttleTask', () => {
  test('runs the first request at once', async () => {
    expect(await countRunsAfter(1, 0)).toBe(1);
  });

  test('holds later requests for the interval', async () => {
    expect(await countRunsAfter(50, 999)).toBe(1);
  });

  test('answers all held requests with one more run', async () => {
    expect(await countRunsAfter(50, 10_000)).toBe(2);
  });
});
