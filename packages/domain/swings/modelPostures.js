import { clampNumber } from '../common/index.js';

export const MODEL_SWING_DURATION_MS = 2600;

/** A backswing of 810 ms and a downswing of 270 ms: a tempo of 3 to 1. */
export const MODEL_PHASE_TIMES_MS = {
  address: 400,
  takeaway: 800,
  top: 1210,
  downswing: 1375,
  impact: 1480,
  finish: 2150,
};

/**
 * A right-handed iron swing, with one key posture in each column. Lengths are meters from the
 * ground between the ankles: x toward the target, y up and z toward the ball. Angles are degrees,
 * and a turn is positive away from the target. The lead arm points at `hands` and spans
 * `leadArmSpan`; `shaft` is the direction from the hands to the club head.
 */
// prettier-ignore
const { timeMs: KEY_TIMES_MS, ...KEY_VALUES } = {
  timeMs:        [  400,   620,   800,   930,  1060,  1210,  1310,  1375,  1435,  1480,  1545,  1630,  1800,  2150],
  hipsX:         [    0,     0, -0.01, -0.02, -0.03, -0.02,  0.02,  0.06,  0.09,  0.11,  0.13,  0.15,  0.18,  0.20],
  hipsY:         [ 0.93,  0.93,  0.93,  0.93,  0.93,  0.92,  0.91,  0.91,  0.92,  0.93,  0.94,  0.95,  0.96,  0.96],
  hipsZ:         [-0.08, -0.08, -0.08, -0.08, -0.08, -0.08, -0.08, -0.08, -0.07, -0.06, -0.04, -0.01,  0.03,  0.06],
  hipTurn:       [    0,     5,    16,    28,    38,    42,    22,     0,   -24,   -40,   -54,   -68,   -82,   -90],
  shoulderTurn:  [    0,    15,    44,    68,    85,    92,    76,    54,    20,    -7,   -46,   -80,  -108,  -128],
  forwardBend:   [   31,    31,    31,    31,    31,    31,    32,    32,    32,    30,    28,    23,    14,     7],
  sideTilt:      [   -6,    -6,    -5,    -4,    -4,    -5,    -7,   -10,   -13,   -15,   -18,   -17,   -10,    -3],
  handsX:        [ 0.02, -0.14, -0.43, -0.57, -0.45, -0.28, -0.43, -0.48, -0.20,  0.13,  0.48,  0.54,  0.32,  0.06],
  handsY:        [ 0.79,  0.80,  0.93,  1.26,  1.60,  1.80,  1.58,  1.25,  0.90,  0.84,  1.02,  1.44,  1.76,  1.66],
  handsZ:        [ 0.29,  0.29,  0.26,  0.13,  0.03, -0.02,  0.05,  0.16,  0.28,  0.31,  0.20,  0.00, -0.16, -0.20],
  leadArmSpan:   [ 0.60,  0.60,  0.60,  0.60,  0.60, 0.595, 0.595,  0.60,  0.60,  0.60,  0.57,  0.47,  0.38,  0.27],
  shaftX:        [-0.02, -0.45, -1.00, -0.18,  0.66,  0.98,  0.80,  0.14, -1.00, -0.13,  1.00,  0.20, -0.90, -0.50],
  shaftY:        [-0.82, -0.73,  0.00,  0.88,  0.66,  0.16,  0.48,  0.82,  0.05, -0.84, -0.08,  0.85,  0.15, -0.45],
  shaftZ:        [ 0.57,  0.50,  0.02, -0.45, -0.36, -0.08, -0.34, -0.55, -0.10,  0.54,  0.12, -0.50, -0.05,  0.75],
  trailHeelLift: [    0,     0,     0,     0,     0,     0,     0,     0,  0.08,  0.20,  0.38,  0.60,  0.88,     1],
};

/** Returns a slope that never overshoots: 0 at an extreme, else the secants' harmonic mean. */
function getKeySlope(values, keyIndex) {
  if (keyIndex === 0 || keyIndex === values.length - 1) {
    return 0;
  }

  const [before, after] = [keyIndex - 1, keyIndex].map(
    (index) =>
      (values[index + 1] - values[index]) / (KEY_TIMES_MS[index + 1] - KEY_TIMES_MS[index]),
  );
  return before * after > 0 ? (2 * before * after) / (before + after) : 0;
}

/** Evaluates the cubic Hermite spline through `values` at `timeMs`. */
function interpolateKeyValues(values, timeMs) {
  const passedKeyCount = KEY_TIMES_MS.filter((keyTimeMs) => keyTimeMs <= timeMs).length;
  const index = clampNumber(passedKeyCount - 1, 0, values.length - 2);
  const spanMs = KEY_TIMES_MS[index + 1] - KEY_TIMES_MS[index];
  const fraction = clampNumber((timeMs - KEY_TIMES_MS[index]) / spanMs, 0, 1);
  const remainder = 1 - fraction;

  return (
    values[index] +
    (values[index + 1] - values[index]) * fraction ** 2 * (3 - 2 * fraction) +
    getKeySlope(values, index) * spanMs * fraction * remainder ** 2 -
    getKeySlope(values, index + 1) * spanMs * fraction ** 2 * remainder
  );
}

/** Returns the value of each row of the key posture table at `timeMs`. */
export function getModelPosture(timeMs) {
  return Object.fromEntries(
    Object.entries(KEY_VALUES).map(([name, values]) => [
      name,
      interpolateKeyValues(values, timeMs),
    ]),
  );
}
