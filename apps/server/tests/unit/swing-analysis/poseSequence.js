import { createRange } from '@pipit/domain/common';
import { buildModelSwing, interpolatePose, mapPose } from '@pipit/domain/swings';
import Chance from 'chance';

const IMAGE_SIZE = { width: 72, height: 128 };
const IMAGE_SIZE_BYTES = IMAGE_SIZE.width * IMAGE_SIZE.height * 3;
const GOLFER_CROP = { centerX: 36, centerY: 64, size: 100, rotation: 0 };
const BYSTANDER_CROP = { centerX: 10, centerY: 64, size: 120, rotation: 0 };

/** Returns a random walk in equal steps, so shifting it by one changes every value equally. */
function createNoise(length) {
  const chance = new Chance(1);
  let value = 0;
  return Uint8Array.from({ length }, () => {
    value = chance.pickone([value - 51, value + 51].filter((next) => next >= 0 && next <= 255));
    return value;
  });
}

const noise = createNoise(2 * IMAGE_SIZE_BYTES);

/**
 * Returns a `clip` of noise, which has the same motion everywhere, and a `poseEstimator` that sees
 * the model swing in it. `getModelTimeMs` maps the clip's time to the model swing's.
 */
export function createPoseSequence({
  cameraView = 'face-on',
  handedness = 'right',
  durationMs = 4000,
  getModelTimeMs = (timeMs) => timeMs - 1000,
  editPose = (pose) => pose,
  hasBystander = false,
} = {}) {
  const { skeleton } = buildModelSwing({ cameraView, handedness });
  const frameRate = 50;
  const getTimeMs = (frameIndex) => (frameIndex * 1000) / frameRate;
  const images = createRange(0, (durationMs * frameRate) / 1000).map((frameIndex) => ({
    ...IMAGE_SIZE,
    pixels: noise.subarray(frameIndex, frameIndex + IMAGE_SIZE_BYTES),
    timeMs: getTimeMs(frameIndex),
  }));

  function getPose(modelTimeMs) {
    const scale = IMAGE_SIZE.width / skeleton.width;
    return mapPose(interpolatePose(skeleton, modelTimeMs), ({ x, y }) => ({
      x: x * scale,
      y: y * scale,
      confidence: 0.9,
    }));
  }

  return {
    clip: {
      frameRate,
      images,
      getTimeMs,
      waitForFrame: async (frameIndex) => frameIndex < images.length,
    },
    poseEstimator: {
      detectPeople: async () => (hasBystander ? [BYSTANDER_CROP, GOLFER_CROP] : [GOLFER_CROP]),
      async estimatePose({ timeMs }, crop) {
        const pose =
          crop === BYSTANDER_CROP ? getPose(0) : editPose(getPose(getModelTimeMs(timeMs)), timeMs);
        return pose && { pose, crop };
      },
    },
  };
}
