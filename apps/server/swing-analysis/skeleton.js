import { createRange } from '@pipit/domain/common';
import { interpolateNumber, mapPose } from '@pipit/domain/swings';
import { calculateMedian, roundNumber } from './statistics.js';

/** The number of poses from each phase to the next. The body is fastest around impact. */
const POSE_COUNTS = { address: 6, takeaway: 10, top: 6, downswing: 6, impact: 20 };

/** Adds the samples that phase detection did not need, but that a drawn skeleton does. */
export async function sampleSkeletonFrames({ clip, sampleFrame }, phases) {
  for (const [index, { name, frameMs }] of phases.slice(0, -1).entries()) {
    for (const step of createRange(1, POSE_COUNTS[name] - 1)) {
      const timeMs = interpolateNumber(
        frameMs,
        phases[index + 1].frameMs,
        step / POSE_COUNTS[name],
      );
      await sampleFrame(Math.round(((timeMs - clip.getTimeMs(0)) * clip.frameRate) / 1000));
    }
  }
}

/**
 * Returns the skeleton of a track in the pixels of `rendition`, whose time for a time in the source
 * is `convertTime(timeMs)`. A median of three poses keeps a misplaced joint from flickering.
 */
export function buildSkeleton({ clip, samples }, { width, height, durationMs }, convertTime) {
  const scales = { x: width / clip.images[0].width, y: height / clip.images[0].height };

  const frames = samples.map((sample, index) => {
    const neighbors = [samples[index - 1] ?? sample, sample, samples[index + 1] ?? sample];
    const getCoordinate = (joint, axis) =>
      roundNumber(
        calculateMedian(neighbors.map(({ pose }) => pose[joint][axis])) * scales[axis],
        1,
      );

    return {
      timeMs: Math.round(convertTime(clip.getTimeMs(sample.frameIndex))),
      pose: mapPose(sample.pose, (_, joint) => ({
        x: getCoordinate(joint, 'x'),
        y: getCoordinate(joint, 'y'),
      })),
    };
  });
  return {
    width,
    height,
    frames: frames.filter(({ timeMs }) => timeMs >= 0 && timeMs <= durationMs),
  };
}
