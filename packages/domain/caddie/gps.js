const MAX_ACCURACY_M = 15;

export const MAX_POSITION_AGE_MS = 15_000;

/** Returns whether `position` is too inaccurate or too old for its distances to be trusted. */
export function isWeakPosition({ accuracyM, timestampMs }, nowMs) {
  return accuracyM > MAX_ACCURACY_M || nowMs - timestampMs > MAX_POSITION_AGE_MS;
}
