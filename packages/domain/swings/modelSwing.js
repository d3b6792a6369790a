import { createRange } from '../common/index.js';
import { SWING_PHASE_NAMES } from './constants.js';
import { buildModelBody } from './modelBody.js';
import { getModelPosture, MODEL_PHASE_TIMES_MS, MODEL_SWING_DURATION_MS } from './modelPostures.js';
import { mapPose, mirrorPose } from './skeleton.js';

const FRAME_INTERVAL_MS = 10;

export const MODEL_PICTURE = { width: 720, height: 1280, groundY: 1040, pixelsPerMeter: 380 };

/** Returns `{ x, y }` in `MODEL_PICTURE` of a point of the model's body. */
export function projectModelPoint([x, y, z], cameraView) {
  const { width, groundY, pixelsPerMeter } = MODEL_PICTURE;
  // Down the line, the camera is in line with the hands.
  const offsetM = cameraView === 'face-on' ? x : z - 0.2;
  return { x: width / 2 + offsetM * pixelsPerMeter, y: groundY - y * pixelsPerMeter };
}

/**
 * Returns `{ cameraView, handedness, durationMs, phases, skeleton, ball }` of the model swing. Its
 * poses also have `clubHead`, which an analyzed swing lacks.
 */
export function buildModelSwing({ cameraView, handedness }) {
  const { width, height } = MODEL_PICTURE;

  function buildPose(timeMs) {
    const body = buildModelBody(getModelPosture(timeMs));
    const pose = mapPose(body, (point) => projectModelPoint(point, cameraView));
    return handedness === 'left' ? mirrorPose(pose, width) : pose;
  }

  const frames = createRange(0, MODEL_SWING_DURATION_MS / FRAME_INTERVAL_MS)
    .map((frameIndex) => frameIndex * FRAME_INTERVAL_MS)
    .map((timeMs) => ({ timeMs, pose: buildPose(timeMs) }));

  return {
    cameraView,
    handedness,
    durationMs: MODEL_SWING_DURATION_MS,
    phases: SWING_PHASE_NAMES.map((name) => ({ name, frameMs: MODEL_PHASE_TIMES_MS[name] })),
    skeleton: { width, height, frames },
    ball: frames[0].pose.clubHead,
  };
}
