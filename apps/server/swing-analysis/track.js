import { isBodyUnchanged } from './motion.js';
import { isSamePerson } from './pose/crop.js';
import { findMaxBy } from './statistics.js';

/** The detector's crop is upright and rough. A bent golfer reads correctly only once it converges. */
const CONVERGENCE_ITERATION_COUNT = 4;

export function findNearestSample(samples, frame) {
  return findMaxBy(samples, (sample) => -Math.abs(sample.frameIndex - frame));
}

/**
 * Returns the track of the largest person in `clip` who is not at one of `ignoredCrops`. Its
 * `samples` are `{ frameIndex, pose, crop, image }` in frame order, and `sampleFrame` adds to them.
 */
export function createTrack(poseEstimator, clip, ignoredCrops = []) {
  const samples = [];
  const visitedFrameIndexes = new Set();

  async function estimatePose(image, crop) {
    const estimate = await poseEstimator.estimatePose(image, crop);
    return estimate && { ...estimate, image };
  }

  async function detectPose(image) {
    const crops = (await poseEstimator.detectPeople(image)).filter(
      (crop) => !ignoredCrops.some((ignoredCrop) => isSamePerson(ignoredCrop, crop)),
    );
    let estimate = crops.length > 0 ? { crop: findMaxBy(crops, (crop) => crop.size) } : null;
    for (let count = 0; estimate && count < CONVERGENCE_ITERATION_COUNT; count += 1) {
      estimate = await estimatePose(image, estimate.crop);
    }
    return estimate;
  }

  /** A golfer who stands still, and a repeated frame, need no new estimate. */
  function followPose(image, sample) {
    return isBodyUnchanged(sample.image, image, sample.crop)
      ? sample
      : estimatePose(image, sample.crop);
  }

  /** Estimates the pose in one frame, once. A frame without the person adds no sample. */
  async function sampleFrame(frameIndex) {
    if (visitedFrameIndexes.has(frameIndex)) {
      return;
    }
    visitedFrameIndexes.add(frameIndex);

    const image = clip.images[frameIndex];
    const nearestSample = findNearestSample(samples, frameIndex);
    const followedEstimate = nearestSample && (await followPose(image, nearestSample));
    const estimate = followedEstimate ?? (await detectPose(image));
    if (estimate) {
      samples.push({ ...estimate, frameIndex });
      samples.sort((a, b) => a.frameIndex - b.frameIndex);
    }
  }

  return { clip, samples, sampleFrame };
}
