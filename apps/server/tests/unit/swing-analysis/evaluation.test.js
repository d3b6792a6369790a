import { createRange } from '@pipit/domain/common';
import { describe, expect, test } from 'vitest';
import {
  calculatePce,
  crossValidate,
  isPhaseCorrect,
  summarizeChecks,
} from '../../../swing-analysis/evaluation.js';

describe('isPhaseCorrect', () => {
  test.each([
    [40, 41, true],
    [40, 42, false],
    [150, 145, true],
    [150, 144, false],
  ])('with impact at frame %i, frame %i is %s', (impact, frameIndex, expected) => {
    const label = { fps: 25, frameIndexes: { address: 0, impact } };

    expect(isPhaseCorrect(label, 'impact', frameIndex * 40)).toBe(expected);
  });
});

describe('calculatePce', () => {
  test('leaves address and finish out of the middle four', () => {
    const clips = [{ hits: [false, true, true, true, true, false] }];

    expect(calculatePce(clips)).toMatchObject({ address: 0, allSix: 66.7, middleFour: 100 });
  });

  test('counts a failed analysis as six misses', () => {
    expect(calculatePce([{ hits: Array(6).fill(true) }, { hits: [] }]).allSix).toBe(50);
  });
});

describe('crossValidate', () => {
  function buildClip(correctCandidateIndex) {
    return {
      cameraView: 'face-on',
      candidateHits: [createRange(0, 10).map((index) => index === correctCandidateIndex)],
    };
  }

  test('scores a clip with the candidate that suits the other clips', () => {
    const clips = crossValidate([2, 2, 2, 7].map(buildClip));

    expect(clips.map((clip) => clip.hits[0])).toEqual([true, true, true, false]);
  });

  test('never fits a parameter to the clip that it scores', () => {
    const clips = crossValidate([2, 7].map(buildClip));

    expect(clips.map((clip) => clip.hits[0])).toEqual([false, false]);
  });
});

test('summarizeChecks reports the percentiles of a check and how often it was raised', () => {
  const clips = createRange(0, 100).map((value) => ({
    checks: [{ id: 'tempo', value, isInRange: value < 99 }],
  }));

  expect(summarizeChecks(clips)).toEqual({ tempo: { p5: 5, median: 50, p95: 95, raisedCount: 2 } });
});
