import { sumBy } from '@pipit/domain/common';
import { SWING_PHASE_NAMES } from '@pipit/domain/swings';
import { PHASE_PARAMETERS } from './phaseParameters.js';
import { findPhaseFrames } from './phases.js';
import { calculateMedian, calculateQuantile, roundNumber } from './statistics.js';

export const FOLD_COUNT = 5;

/** Cross-validation refits each parameter to one of these multiples of its value. */
const CANDIDATE_FACTORS = [0.5, 0.6, 0.7, 0.8, 0.9, 1, 1.1, 1.2, 1.3, 1.4, 1.5];

/** Applies GolfDB's tolerance: one frame for each 30 from address to impact, and at least one. */
export function isPhaseCorrect({ fps, frameIndexes }, phaseName, timeMs) {
  const tolerance = Math.max(Math.round((frameIndexes.impact - frameIndexes.address) / 30), 1);
  return Math.abs(Math.round((timeMs * fps) / 1000) - frameIndexes[phaseName]) <= tolerance;
}

function judgeCandidates(label, golfer, phaseIndex) {
  const parameters = PHASE_PARAMETERS[golfer.cameraView];
  const [parameterName, value] = Object.entries(parameters)[phaseIndex];
  const phaseName = SWING_PHASE_NAMES[phaseIndex];

  return CANDIDATE_FACTORS.map((factor) => {
    const frameIndexes = findPhaseFrames(golfer, {
      ...parameters,
      [parameterName]: value * factor,
    });
    return isPhaseCorrect(label, phaseName, golfer.track.clip.getTimeMs(frameIndexes[phaseName]));
  });
}

/**
 * Compares a result of `analyzeSwing` with its `label`. `hits[phaseIndex]` tells whether a phase is
 * correct, and `candidateHits[phaseIndex]` whether it is with each candidate for its parameter.
 * Both are empty for a failed analysis, which counts as six misses.
 */
export function judgeClip(label, { status, cameraView, handedness, phases, golfer }) {
  return {
    label,
    status,
    cameraView,
    handedness,
    checks: phases.flatMap((phase) => phase.checks),
    hits: phases.map(({ name, frameMs }) => isPhaseCorrect(label, name, frameMs)),
    candidateHits: phases.map((_, phaseIndex) => judgeCandidates(label, golfer, phaseIndex)),
  };
}

/** Returns the index of the candidate with the most hits, and the middle one of a tie. */
function fitCandidate(clips, phaseIndex) {
  const hitCounts = CANDIDATE_FACTORS.map(
    (_, index) => clips.filter((clip) => clip.candidateHits[phaseIndex][index]).length,
  );
  const bestIndexes = [...hitCounts.keys()].filter(
    (index) => hitCounts[index] === Math.max(...hitCounts),
  );
  return bestIndexes[Math.floor(bestIndexes.length / 2)];
}

/** Returns `clips` with the `hits` that each gets from parameters fitted to the other folds. */
export function crossValidate(clips) {
  return clips.map((clip, clipIndex) => {
    const trainingClips = clips.filter(
      ({ cameraView }, index) =>
        cameraView === clip.cameraView && index % FOLD_COUNT !== clipIndex % FOLD_COUNT,
    );
    const hits = clip.candidateHits.map(
      (candidateHits, phaseIndex) => candidateHits[fitCandidate(trainingClips, phaseIndex)],
    );
    return { ...clip, hits };
  });
}

/** Returns the percentage of correct events for each phase, for all six and for the middle four. */
export function calculatePce(clips) {
  function calculatePercentage(phaseNames) {
    const hitCount = sumBy(
      phaseNames,
      (name) => clips.filter(({ hits }) => hits[SWING_PHASE_NAMES.indexOf(name)]).length,
    );
    return roundNumber((100 * hitCount) / (clips.length * phaseNames.length), 1);
  }

  return {
    ...Object.fromEntries(SWING_PHASE_NAMES.map((name) => [name, calculatePercentage([name])])),
    allSix: calculatePercentage(SWING_PHASE_NAMES),
    middleFour: calculatePercentage(SWING_PHASE_NAMES.slice(1, -1)),
  };
}

/** Returns `{ p5, median, p95, raisedCount }` of each check over `clips`, by check ID. */
export function summarizeChecks(clips) {
  const checksById = Map.groupBy(
    clips.flatMap((clip) => clip.checks),
    (check) => check.id,
  );
  const rows = [...checksById].map(([id, checks]) => {
    const values = checks.map((check) => check.value);
    const summary = {
      p5: roundNumber(calculateQuantile(values, 0.05), 2),
      median: roundNumber(calculateMedian(values), 2),
      p95: roundNumber(calculateQuantile(values, 0.95), 2),
      raisedCount: checks.filter((check) => !check.isInRange).length,
    };
    return [id, summary];
  });
  return Object.fromEntries(rows);
}
