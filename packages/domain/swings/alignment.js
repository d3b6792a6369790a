import { clampNumber } from '../common/index.js';
import { interpolateNumber } from './skeleton.js';

/**
 * Returns the time in `targetPhases` that matches `timeMs` in `sourcePhases`: the same fraction of
 * the way between the same two phases. The result is always from address to finish.
 */
export function alignSwingTime(timeMs, sourcePhases, targetPhases) {
  const passedPhaseCount = sourcePhases.filter((phase) => phase.frameMs <= timeMs).length;
  const endIndex = clampNumber(passedPhaseCount, 1, sourcePhases.length - 1);
  const startMs = sourcePhases[endIndex - 1].frameMs;
  const fraction = (timeMs - startMs) / (sourcePhases[endIndex].frameMs - startMs);

  return interpolateNumber(
    targetPhases[endIndex - 1].frameMs,
    targetPhases[endIndex].frameMs,
    clampNumber(fraction, 0, 1),
  );
}

/** Returns the index of the phase whose `frameMs` is nearest to `timeMs`. */
export function findNearestPhaseIndex(phases, timeMs) {
  const distancesMs = phases.map((phase) => Math.abs(phase.frameMs - timeMs));
  return distancesMs.indexOf(Math.min(...distancesMs));
}
