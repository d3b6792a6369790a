import { mirrorPose } from '@pipit/domain/swings';
import { DOWN_THE_LINE_CHECKS } from './checks/downTheLineChecks.js';
import { FACE_ON_CHECKS } from './checks/faceOnChecks.js';
import { TEMPO_CHECK } from './checks/tempoCheck.js';
import { roundNumber } from './statistics.js';

const POSE_CHECKS = { 'face-on': FACE_ON_CHECKS, 'down-the-line': DOWN_THE_LINE_CHECKS };
const DECIMAL_COUNTS = { degrees: 0, ratio: 1, torsoLengths: 2 };

function findFault({ range, metric, lowFault, highFault }, value) {
  if (value < roundNumber(range.min - metric.margin, 2)) {
    return lowFault;
  }
  return value > roundNumber(range.max + metric.margin, 2) ? highFault : null;
}

/** Judges the rounded value, so that the result agrees with the number that the golfer sees. */
function judgeCheck(check, measuredValue) {
  const { id, label, range, goodTitle } = check;
  const { unit, margin } = check.metric;
  const value = roundNumber(measuredValue, DECIMAL_COUNTS[unit]);
  const fault = findFault(check, value);

  return {
    id,
    label,
    value,
    unit,
    range,
    margin,
    isInRange: !fault,
    ...(fault ?? { title: goodTitle, why: null, drill: null }),
  };
}

function measureTempo(phases) {
  const { address, top, impact } = Object.fromEntries(
    phases.map(({ name, frameMs }) => [name, frameMs]),
  );
  const [backswingMs, downswingMs] = [top - address, impact - top];
  return {
    backswingMs,
    downswingMs,
    ratio: roundNumber(backswingMs / downswingMs, DECIMAL_COUNTS.ratio),
  };
}

/** Returns `{ tempo, phases }` in the API's shape, from the `{ name, frameMs, pose }` of each phase. */
export function assessSwing(phases, { cameraView, handedness }) {
  const getRightHandedPose = ({ pose }) => (handedness === 'left' ? mirrorPose(pose, 0) : pose);
  const addressPose = getRightHandedPose(phases[0]);
  const tempo = measureTempo(phases);

  function assessPhase(phase) {
    const checks = POSE_CHECKS[cameraView]
      .filter((check) => check.phaseName === phase.name)
      .map((check) =>
        judgeCheck(check, check.metric.measure(getRightHandedPose(phase), addressPose)),
      );
    if (phase.name === TEMPO_CHECK.phaseName) {
      checks.push(judgeCheck(TEMPO_CHECK, tempo.ratio));
    }

    const faults = checks.filter((check) => !check.isInRange);
    return {
      name: phase.name,
      frameMs: phase.frameMs,
      issues: faults.map((fault) => fault.title),
      checks: [...faults, ...checks.filter((check) => check.isInRange)],
    };
  }

  return { tempo, phases: phases.map(assessPhase) };
}
