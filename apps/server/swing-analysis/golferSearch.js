import { MAX_SWING_DURATION_MS } from '@pipit/domain/swings';
import { decodeClip, DETAIL_QUALITY, fitsInMemory, OVERVIEW_QUALITY } from './clip.js';
import { findFailureCode, SwingFailureError } from './failures.js';
import { sampleTrack } from './sampling.js';
import { findSwing } from './swingSearch.js';
import { createTrack } from './track.js';
import { centerWindow } from './trimming.js';
import { turnVideo } from './videoFormat.js';
import { countUprightTurns, detectViewpoint } from './viewpoint.js';

/** A swing lasts about 3.5 spans, and the top is near its middle. */
const WINDOW_SPANS = 7;

async function trackPerson(poseEstimator, clip, ignoredCrops) {
  const track = createTrack(poseEstimator, clip, ignoredCrops);
  await sampleTrack(track);
  const swing = findSwing(track);
  return { track, swing, failureCode: findFailureCode(track, swing) };
}

/** Tracks the largest person in `clip`, and another one when the largest is a bystander. */
export async function searchClip(poseEstimator, clip) {
  const firstPerson = await trackPerson(poseEstimator, clip, []);
  const firstCrops = firstPerson.track.samples.map((sample) => sample.crop);
  if (!firstPerson.failureCode || firstCrops.length === 0) {
    return firstPerson;
  }

  const otherPerson = await trackPerson(poseEstimator, clip, firstCrops);
  return otherPerson.failureCode ? firstPerson : otherPerson;
}

/** Searches a video that fits in memory directly, and a longer one in an overview first. */
async function searchVideo(poseEstimator, video) {
  const wholeWindow = { startMs: 0, durationMs: video.durationMs };
  if (fitsInMemory(video)) {
    return searchClip(poseEstimator, decodeClip(video, wholeWindow, DETAIL_QUALITY));
  }

  const overview = decodeClip(video, wholeWindow, OVERVIEW_QUALITY);
  const person = await searchClip(poseEstimator, overview);
  if (person.failureCode) {
    return person;
  }

  const { span, highest } = person.swing;
  const durationMs = Math.max(MAX_SWING_DURATION_MS, overview.getTimeMs(WINDOW_SPANS * span));
  const window = centerWindow(video, overview.getTimeMs(highest.frameIndex), durationMs);
  return searchClip(poseEstimator, decodeClip(video, window, DETAIL_QUALITY));
}

/** Returns `{ track, swing, cameraView, handedness }` of a search result, or throws its failure. */
export function describeGolfer({ track, swing, failureCode }) {
  if (failureCode) {
    throw new SwingFailureError(failureCode);
  }
  return { track, swing, ...detectViewpoint(track, swing) };
}

/**
 * Returns `{ video, golfer }`. A phone with a locked orientation records a golfer who lies on their
 * side, in which case the returned `video` is turned upright.
 */
export async function findGolferInVideo(poseEstimator, storedVideo) {
  const person = await searchVideo(poseEstimator, storedVideo);
  const turnCount = countUprightTurns(person.track);
  if (turnCount === 0) {
    return { video: storedVideo, golfer: describeGolfer(person) };
  }

  const video = turnVideo(storedVideo, turnCount);
  return { video, golfer: describeGolfer(await searchVideo(poseEstimator, video)) };
}
