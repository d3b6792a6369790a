import { clampNumber, createRange, sumBy } from '@pipit/domain/common';
import { CHANNEL_COUNT } from './pose/crop.js';
import { findMaxBy } from './statistics.js';

const GREEN_CHANNEL = 1;

/** Sensor and compression noise, in 8-bit levels. Less motion than this is as good as none. */
const NOISE_FLOOR = 3;

/** Returns the root mean square change of brightness between two images inside `region`. */
function measureMotion({ pixels, width, height }, nextImage, region) {
  const [left, right] = [region.left, region.right].map((x) =>
    clampNumber(Math.round(x), 0, width - 1),
  );
  const [top, bottom] = [region.top, region.bottom].map((y) =>
    clampNumber(Math.round(y), 0, height - 1),
  );

  let sum = 0;
  for (let y = top; y <= bottom; y += 1) {
    for (let x = left; x <= right; x += 1) {
      const index = (y * width + x) * CHANNEL_COUNT + GREEN_CHANNEL;
      sum += (pixels[index] - nextImage.pixels[index]) ** 2;
    }
  }
  return Math.sqrt(sum / ((right - left + 1) * (bottom - top + 1)));
}

/** Returns whether two images differ by no more than noise where the body in `crop` is. */
export function isBodyUnchanged(image, otherImage, { centerX, centerY, size }) {
  const region = {
    left: centerX - size / 4,
    right: centerX + size / 4,
    top: centerY - size / 2,
    bottom: centerY + size / 2,
  };
  return measureMotion(image, otherImage, region) < NOISE_FLOOR;
}

function getGaussianWeight(distance, deviation) {
  return Math.exp(-((distance / deviation) ** 2) / 2);
}

function listFramesAround(frame, radius, lastFrameIndex) {
  return createRange(
    clampNumber(Math.floor(frame - radius), 0, lastFrameIndex),
    clampNumber(Math.ceil(frame + radius), 0, lastFrameIndex),
  );
}

function findMotionExtreme(images, { region, expectedFrame, deviation, smoothing }, exponent) {
  const radius = 2 * deviation;
  const steps = listFramesAround(expectedFrame, radius + 3 * smoothing, images.length - 2).map(
    (index) => ({
      frame: index + 0.5,
      motion: measureMotion(images[index], images[index + 1], region),
    }),
  );

  return findMaxBy(listFramesAround(expectedFrame, radius, images.length - 1), (frameIndex) => {
    const getWeight = (step) => getGaussianWeight(step.frame - frameIndex, smoothing);
    const motion = sumBy(steps, (step) => step.motion * getWeight(step)) / sumBy(steps, getWeight);
    return (
      (motion + NOISE_FLOOR) ** exponent * getGaussianWeight(frameIndex - expectedFrame, deviation)
    );
  });
}

/**
 * Returns the index of the frame with the most motion inside `search.region`, weighted by a normal
 * distribution with `search.deviation` around `search.expectedFrame`. Motion is averaged over
 * `search.smoothing` frames, which evens out the repeated frames of slowed video.
 */
export function findBusiestFrame(images, search) {
  return findMotionExtreme(images, search, 1);
}

/** Returns the index of the frame with the least motion, weighted as in `findBusiestFrame`. */
export function findStillestFrame(images, search) {
  return findMotionExtreme(images, search, -1);
}
