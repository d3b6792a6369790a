import { MAX_SWING_DURATION_MS } from '@pipit/domain/swings';
import { decodeClip, DETAIL_QUALITY, fitsInMemory, OVERVIEW_QUALITY } from './clip.js';
import { findFailureCode, SwingFailureError } from './failures.js';
import { sampleTrack } from './sampling.js';
import { findSwing } from './swingSearch.js';
import { createTrack } from './track.js';
import { centerWindow } from './trimming.js';
import { detectViewpoint } from './viewpoint.js';

/** A swing lasts about 3.5 spans, and the top is near its middle. */
const WINDOW_SPANS = 7;

async function trackPerson(poseEstimator, clip, ignoredCrops) {
  const track = createTrack(poseEstimator, clip, ignoredCrops);
  await sampleTrack(track);
  const swing = findSwing(track);
  return { track, swing, failureCode: findFailureCode(track, swing) };
}

/**
 * Returns `{ track, swing, cameraView, handedness }` of the largest person in `clip`, or of another
 * one when the largest is a bystander. Throws a `SwingFailureError` when neither swings.
 */
export async function findGolferInClip(poseEstimator, clip) {
  const firstPerson = await trackPerson(poseEstimator, clip, []);
  const firstCrops = firstPerson.track.samples.map((sample) => sample.crop);
  const { track, swing, failureCode } =
    firstPerson.failureCode && firstCrops.length > 0
      ? await trackPerson(poseEstimator, clip, firstCrops)
      : firstPerson;

  if (failureCode) {
    throw new SwingFailureError(firstPerson.failureCode);
  }
  return { track, swing, ...detectViewpoint(track, swing) };
}

async function findSwingWindow(poseEstimator, video) {
  const wholeWindow = { startMs: 0, durationMs: video.durationMs };
  if (fitsInMemory(video)) {
    return wholeWindow;
  }

  const clip = decodeClip(video, wholeWindow, OVERVIEW_QUALITY);
  const { swing } = await findGolferInClip(poseEstimator, clip);
  const durationMs = Math.max(
    MAX_SWING_DURATION_MS,
    (WINDOW_SPANS * swing.span * 1000) / clip.frameRate,
  );
  return centerWindow(video, clip.getTimeMs(swing.highest.frameIndex), durationMs);
}

/** Returns the result of `findGolferInClip` for the part of `video` that has the swing. */
export async function findGolferInVideo(poseEstimator, video) {
  const window = await findSwingWindow(poseEstimator, video);
  return findGolferInClip(poseEstimator, decodeClip(video, window, DETAIL_QUALITY));
}
