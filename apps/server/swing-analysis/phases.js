import { getJointCenter, interpolateNumber } from '@pipit/domain/swings';
import { findHandEvents } from './handEvents.js';
import { getHandPosition, getMedianTorsoLength } from './handPath.js';
import { findBusiestFrame, findStillestFrame } from './motion.js';
import { PHASE_PARAMETERS } from './phaseParameters.js';
import { findNearestSample } from './track.js';

// A region's edges are torso lengths from its anchor, for a right-handed golfer.

/** Where a horizontal shaft is: beside the hands face-on, and in front of them down the line. */
const SHAFT_REGIONS = {
  'face-on': { getAnchor: getHandPosition, left: -2.5, right: -1, top: -0.15, bottom: 0.35 },
  'down-the-line': { getAnchor: getHandPosition, left: -0.4, right: 0.4, top: -0.05, bottom: 0.45 },
};

const UPPER_BODY_REGION = {
  getAnchor: (pose) => getJointCenter(pose, 'Hip'),
  left: -1.5,
  right: 1.5,
  top: -2.5,
  bottom: 0,
};

/** How far, in spans, each phase may be from where the hands alone put it. */
const DEVIATIONS = { takeaway: 0.25, top: 0.15, finish: 0.35 };

const MOTION_SMOOTHING_SPANS = 0.04;

/** Rounds `frames` and moves them apart where needed, keeping impact, which is the most certain. */
function separateFrames(frames) {
  const impact = Math.round(frames.impact);
  const downswing = Math.min(Math.round(frames.downswing), impact - 1);
  const top = Math.min(frames.top, downswing - 1);
  const takeaway = Math.min(frames.takeaway, top - 1);
  const address = Math.min(Math.max(0, Math.round(frames.address)), takeaway - 1);
  return { address, takeaway, top, downswing, impact, finish: Math.max(frames.finish, impact + 1) };
}

/**
 * Returns the frame index of each phase. The hand path places all six. The pose does not show the
 * club, so image motion near the body then adjusts the three phases that the club defines.
 */
export function findPhaseFrames(
  { track, swing, cameraView, handedness },
  parameters = PHASE_PARAMETERS[cameraView],
) {
  const { span, events } = findHandEvents(swing, parameters);
  const { images } = track.clip;
  const torsoLength = getMedianTorsoLength(track.samples);

  function buildSearch(phaseName, region, expectedFrame) {
    const { x, y } = region.getAnchor(findNearestSample(track.samples, expectedFrame).pose);
    const [left, right] =
      handedness === 'right' ? [region.left, region.right] : [-region.right, -region.left];
    return {
      expectedFrame,
      deviation: DEVIATIONS[phaseName] * span,
      smoothing: MOTION_SMOOTHING_SPANS * span,
      region: {
        left: x + left * torsoLength,
        right: x + right * torsoLength,
        top: y + region.top * torsoLength,
        bottom: y + region.bottom * torsoLength,
      },
    };
  }

  const impact = interpolateNumber(events.strikeStart, events.strikeEnd, parameters.impactPosition);
  const expectedTop = events.drop - parameters.topLead * span;
  const expectedFinish = impact + parameters.finishDelay * span;

  return separateFrames({
    address: events.departure - parameters.addressLead * span,
    takeaway: findBusiestFrame(
      images,
      buildSearch('takeaway', SHAFT_REGIONS[cameraView], events.lift),
    ),
    top: findStillestFrame(images, buildSearch('top', UPPER_BODY_REGION, expectedTop)),
    downswing: events.drop,
    impact,
    finish: findStillestFrame(images, buildSearch('finish', UPPER_BODY_REGION, expectedFinish)),
  });
}
