import { SWING_FAILURE_CODES } from '@pipit/domain/swings';

/** One stray detection in an empty scene is not a person. */
const MIN_SAMPLE_COUNT = 2;

const MIN_ANKLE_CONFIDENCE = 0.45;

/** No golfer reaches the finish sooner after impact than this many times the downswing. */
const MIN_FOLLOW_THROUGH_RATIO = 1.25;

/** The video does not allow an analysis. `failureCode` is one of `SWING_FAILURE_CODES`. */
export class SwingFailureError extends Error {
  constructor(failureCode) {
    super(`Swing analysis failed with ${failureCode}`);
    this.failureCode = failureCode;
  }
}

/** BlazePose puts a joint that is cut off outside the image, or inside it with low confidence. */
function isBodyInFrame({ head, leftAnkle, rightAnkle }, { width, height }) {
  return (
    [head, leftAnkle, rightAnkle].every(
      ({ x, y }) => x >= 0 && x <= width && y >= 0 && y <= height,
    ) && Math.max(leftAnkle.confidence, rightAnkle.confidence) >= MIN_ANKLE_CONFIDENCE
  );
}

/** Returns why a track cannot be analyzed, or null. `swing` is its result of `findSwing`. */
export function findFailureCode({ clip, samples }, swing) {
  if (samples.length < MIN_SAMPLE_COUNT) {
    return SWING_FAILURE_CODES.noPerson;
  }

  // The golfer may walk into and out of the picture before and after the swing.
  const judgedSamples = swing?.isComplete
    ? samples.filter(
        ({ frameIndex }) => Math.abs(frameIndex - swing.lowest.frameIndex) <= 2 * swing.span,
      )
    : samples;
  const framedSamples = judgedSamples.filter(({ pose }) => isBodyInFrame(pose, clip.images[0]));
  if (framedSamples.length < judgedSamples.length / 2) {
    return SWING_FAILURE_CODES.bodyNotInFrame;
  }
  return swing?.isComplete ? null : SWING_FAILURE_CODES.noCompleteSwing;
}

/** Returns whether `clip` starts and ends far enough from the phases to show all six. */
export function containsWholeSwing(clip, { address, top, impact }) {
  return address >= 0 && impact + MIN_FOLLOW_THROUGH_RATIO * (impact - top) < clip.images.length;
}
