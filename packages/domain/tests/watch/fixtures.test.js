import { describe, expect, test } from 'vitest';
import readings from '../../watch/fixtures/readings.json' with { type: 'json' };
import report from '../../watch/fixtures/report.json' with { type: 'json' };
import scenarios from '../../watch/fixtures/scenarios.json' with { type: 'json' };
import snapshot from '../../watch/fixtures/snapshot.json' with { type: 'json' };
import {
  applyStep,
  buildReport,
  countUnsyncedHoles,
  EMPTY_WATCH_STATE,
  getCurrentHole,
  measureHole,
  receiveSnapshot,
} from '../../watch/index.js';

// `npm run check:native` runs the Wear OS app's logic against the same fixtures.

function runStep(state, { nowMs = scenarios.nowMs, ...step }, index) {
  return step.snapshot
    ? receiveSnapshot(state, { ...snapshot, ...step.snapshot }, nowMs)
    : applyStep(state, { ...step, id: `entry-${index}`, nowMs });
}

describe('a watch', () => {
  test.each(scenarios.cases)(
    '$name',
    ({ steps, expectedHole, expectedEntries, expectedUnsyncedHoleCount }) => {
      const state = steps.reduce(
        runStep,
        receiveSnapshot(EMPTY_WATCH_STATE, snapshot, scenarios.nowMs),
      );

      expect(getCurrentHole(state)).toEqual(expectedHole && expect.objectContaining(expectedHole));
      expect(buildReport(state, false).entries).toMatchObject(expectedEntries);
      expect(countUnsyncedHoles(state)).toBe(expectedUnsyncedHoleCount);
    },
  );

  test('builds the report fixture', () => {
    expect(buildReport({ snapshot, entries: report.entries }, false)).toEqual(report);
  });
});

describe('measureHole', () => {
  test.each(readings.cases)('$name', ({ position, isDenied, units, expected }) => {
    expect(measureHole(readings.map, { position, isDenied, units, nowMs: readings.nowMs })).toEqual(
      expected,
    );
  });
});
