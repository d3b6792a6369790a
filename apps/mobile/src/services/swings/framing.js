import { clampNumber } from '@pipit/domain/common';
import {
  getJointCenter,
  getPointDistance,
  getTorsoLength,
  interpolatePose,
} from '@pipit/domain/swings';

// The least that a panel shows, in lengths from ankles to shoulders, so two golfers appear alike.
const MIN_VIEW = { width: 1.05, height: 1.85 };
const MARGIN_FACTOR = 1.12;
// The golfer stands below the middle, which leaves room for the panel's label.
const CENTER_Y_FRACTION = 0.57;

function measureExtent(values) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { center: (min + max) / 2, length: max - min };
}

/** Returns `offset`, limited so that the picture covers the panel. A shorter picture is centered. */
function limitOffset(offset, panelLength, pictureLength) {
  const freeLength = panelLength - pictureLength;
  return freeLength > 0 ? freeLength / 2 : clampNumber(offset, freeLength, 0);
}

/**
 * Returns where the picture of `skeleton` lies in `panel`: `{ left, top, width, height }` in points.
 * If `canCrop`, it is enlarged around the golfer, who stays whole throughout `phases`.
 */
export function calculatePictureBounds({ skeleton, phases, panel, canCrop = true }) {
  const [startMs, endMs] = [phases[0].frameMs, phases.at(-1).frameMs];
  const addressPose = interpolatePose(skeleton, startMs);
  const swingFrames = skeleton.frames.filter(({ timeMs }) => timeMs > startMs && timeMs <= endMs);
  const poses = [addressPose, ...swingFrames.map((frame) => frame.pose)];
  const points = poses.flatMap(({ clubHead, ...joints }) => Object.values(joints));
  const horizontal = measureExtent(points.map((point) => point.x));
  const vertical = measureExtent(points.map((point) => point.y));
  const bodyLength =
    getTorsoLength(addressPose) +
    getPointDistance(getJointCenter(addressPose, 'Hip'), getJointCenter(addressPose, 'Ankle'));

  const pictureScale = Math.min(panel.width / skeleton.width, panel.height / skeleton.height);
  const golferScale = Math.min(
    panel.width / Math.max(MIN_VIEW.width * bodyLength, MARGIN_FACTOR * horizontal.length),
    panel.height / Math.max(MIN_VIEW.height * bodyLength, MARGIN_FACTOR * vertical.length),
  );
  const scale = canCrop ? Math.max(pictureScale, golferScale) : pictureScale;
  const [width, height] = [skeleton.width * scale, skeleton.height * scale];
  const left = panel.width / 2 - horizontal.center * scale;
  const top = panel.height * CENTER_Y_FRACTION - vertical.center * scale;

  return {
    left: limitOffset(left, panel.width, width),
    top: limitOffset(top, panel.height, height),
    width,
    height,
  };
}
