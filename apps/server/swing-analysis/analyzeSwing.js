import { SWING_FAILURE_CODES, SWING_PHASE_NAMES } from '@pipit/domain/swings';
import { probeVideo, UnreadableVideoError } from '../lib/ffmpeg.js';
import { assessSwing } from './assessment.js';
import { containsWholeSwing, SwingFailureError } from './failures.js';
import { findGolferInVideo } from './golferSearch.js';
import { findPhaseFrames } from './phases.js';
import { findNearestSample } from './track.js';

/** Returns `{ name, frameMs, pose }` of each phase of a result of `describeGolfer`. */
export async function samplePhases(golfer) {
  const { clip, samples, sampleFrame } = golfer.track;
  const frameIndexes = findPhaseFrames(golfer);
  if (!containsWholeSwing(clip, frameIndexes)) {
    throw new SwingFailureError(SWING_FAILURE_CODES.noCompleteSwing);
  }

  for (const frameIndex of Object.values(frameIndexes)) {
    await sampleFrame(frameIndex);
  }
  return SWING_PHASE_NAMES.map((name) => ({
    name,
    frameMs: Math.round(clip.getTimeMs(frameIndexes[name])),
    pose: findNearestSample(samples, frameIndexes[name]).pose,
  }));
}

function describeFailure(failureCode, error) {
  return {
    status: 'failed',
    failureCode,
    reason: error.message,
    cameraView: null,
    handedness: null,
    tempo: null,
    phases: [],
  };
}

/**
 * Returns `{ status, cameraView, handedness, tempo, phases }` of the video at `filePath`, with times
 * from the start of the file. Status 'done' adds `video` and `golfer`, from which the media are
 * made. Status 'failed' adds `failureCode` and `reason`. Only a fault of the server throws.
 */
export async function analyzeSwing(poseEstimator, filePath) {
  try {
    const storedVideo = { filePath, ...(await probeVideo(filePath)) };
    const { video, golfer } = await findGolferInVideo(poseEstimator, storedVideo);
    const { cameraView, handedness } = golfer;
    const { tempo, phases } = assessSwing(await samplePhases(golfer), golfer);
    return { status: 'done', cameraView, handedness, tempo, phases, video, golfer };
  } catch (error) {
    if (error instanceof SwingFailureError) {
      return describeFailure(error.failureCode, error);
    }
    if (error instanceof UnreadableVideoError) {
      return describeFailure(SWING_FAILURE_CODES.unreadableVideo, error);
    }
    throw error;
  }
}
