import { findHandEvents } from './handEvents.js';
import { buildHandPath } from './handPath.js';
import { PHASE_PARAMETERS } from './phaseParameters.js';
import { findSwing } from './swingSearch.js';
import { detectViewpoint } from './viewpoint.js';

// The hands stay high for at least 350 ms in a backswing, and low for about 130 ms in the strike.
const SCAN_INTERVAL_MS = 260;
const STRIKE_SCAN_INTERVAL_MS = 100;

/** A strike is expected for this long after the hands pass `RAISED_HAND_HEIGHT` torso lengths. */
const STRIKE_WINDOW_MS = 1000;
const RAISED_HAND_HEIGHT = 0.5;

/** The widest gap between the samples on both sides of a hand event. */
const MAX_EVENT_GAP_SPANS = 0.15;

function isStrikeExpected({ clip, samples }, frameIndex) {
  const startMs = clip.getTimeMs(frameIndex) - STRIKE_WINDOW_MS;
  const path = buildHandPath(
    samples.filter((sample) => clip.getTimeMs(sample.frameIndex) >= startMs),
  );
  return path.some(
    ({ height }, index) =>
      height > RAISED_HAND_HEIGHT && path[index - 1]?.height <= RAISED_HAND_HEIGHT,
  );
}

async function scanTrack(track) {
  const { clip } = track;
  let frameIndex = 0;
  while (await clip.waitForFrame(frameIndex)) {
    await track.sampleFrame(frameIndex);
    const intervalMs = isStrikeExpected(track, frameIndex)
      ? STRIKE_SCAN_INTERVAL_MS
      : SCAN_INTERVAL_MS;
    frameIndex += Math.max(1, Math.round((intervalMs * clip.frameRate) / 1000));
  }
  await track.sampleFrame(clip.images.length - 1);
}

/** Returns the middle frame of each gap between samples that is too wide for the event in it. */
function listBisectingFrames(track) {
  const swing = findSwing(track);
  if (!swing) {
    return [];
  }

  const { cameraView } = detectViewpoint(track, swing);
  const { span, events } = findHandEvents(swing, PHASE_PARAMETERS[cameraView]);
  const frameIndexes = track.samples.map((sample) => sample.frameIndex);
  return Object.values(events)
    .map((frame) => [
      frameIndexes.findLast((index) => index <= frame),
      frameIndexes.find((index) => index >= frame),
    ])
    .filter(([start, end]) => end - start > MAX_EVENT_GAP_SPANS * span)
    .map(([start, end]) => Math.round((start + end) / 2));
}

/** Samples `track` coarsely while its clip decodes, then more finely around the hand events. */
export async function sampleTrack(track) {
  await scanTrack(track);

  let previousSampleCount;
  do {
    previousSampleCount = track.samples.length;
    for (const frameIndex of listBisectingFrames(track)) {
      await track.sampleFrame(frameIndex);
    }
  } while (track.samples.length > previousSampleCount);
}
