import { describe, expect, test } from 'vitest';
import { calculateHoleLengthM } from '../../courses/index.js';
import { offsetPoint } from '../../geometry/index.js';

const BACK_TEE = { lat: 52, lng: -1 };
const BEND = offsetPoint(BACK_TEE, 0, 240);
const GREEN_CENTER = offsetPoint(BEND, 40, 140);
const DOGLEG = {
  teePoints: [{ teeSet: 'Red', ...offsetPoint(BACK_TEE, 0, 50) }],
  line: [BACK_TEE, BEND, GREEN_CENTER],
  greenCenter: GREEN_CENTER,
};

describe('calculateHoleLengthM', () => {
  test('follows a dogleg from the selected tee', () => {
    expect(calculateHoleLengthM(DOGLEG, 'Red')).toBeCloseTo(330, 1);
  });

  test('starts at the beginning of the line for a tee set that is no longer mapped', () => {
    expect(calculateHoleLengthM(DOGLEG, 'Gold')).toBeCloseTo(380, 1);
  });
});
