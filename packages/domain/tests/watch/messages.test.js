import { describe, expect, test } from 'vitest';
import position from '../../watch/fixtures/position.json' with { type: 'json' };
import report from '../../watch/fixtures/report.json' with { type: 'json' };
import snapshot from '../../watch/fixtures/snapshot.json' with { type: 'json' };
import {
  buildPositionMessage,
  buildSnapshot,
  buildWatchRound,
  parseReport,
} from '../../watch/index.js';

describe('the phone', () => {
  test('builds the snapshot fixture', () => {
    const { sentAtMs } = snapshot;
    const updatedAt = new Date(sentAtMs).toISOString();
    const storedRound = {
      id: 'round-1',
      holes: [
        { number: 1, par: 3 },
        { number: 2, par: 4 },
        { number: 3, par: 5 },
      ],
      scores: [
        { holeNumber: 1, strokes: 2, putts: 2, updatedAt },
        { holeNumber: 3, strokes: 15, putts: 10, updatedAt },
      ],
    };
    const holeMaps = snapshot.round.holes.map((hole) => hole.map);

    const round = buildWatchRound(storedRound, {
      holeMaps,
      holeNumber: 2,
      holeSelectedAtMs: sentAtMs,
    });

    expect(buildSnapshot({ sentAtMs, accountId: 'mina', units: 'yd', round })).toEqual(snapshot);
  });

  test('builds the position fixture', () => {
    const { timestampMs } = position;

    expect(buildPositionMessage({ lat: 52.0015, lng: -1, accuracyM: 4.5, timestampMs })).toEqual(
      position,
    );
  });
});

describe('parseReport', () => {
  test('reads the report fixture', () => {
    expect(parseReport(JSON.stringify(report))).toEqual(report);
  });

  test.each([{ value: undefined }, { field: 'par' }, { updatedAtMs: 9e15 }])(
    'keeps the other entries when one has %o',
    (changes) => {
      const entries = [{ ...report.entries[0], ...changes }, report.entries[1]];

      expect(parseReport(JSON.stringify({ ...report, entries })).entries).toEqual([
        report.entries[1],
      ]);
    },
  );

  test.each(['{"version":', 'null', JSON.stringify({ ...report, entries: [], version: 2 })])(
    'returns null for %s',
    (text) => {
      expect(parseReport(text)).toBeNull();
    },
  );
});
