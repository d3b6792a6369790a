import { clampNumber, createRange, sumBy } from '@pipit/domain/common';
import { getJointCenter, mapPose } from '@pipit/domain/swings';
import { convertToImagePoint, createBodyCrop, sampleCrop } from './crop.js';
import { loadModel } from './liteRt.js';

const INPUT = { size: 256, minValue: 0 };
const OUTPUT_NAMES = ['Identity', 'Identity_1', 'Identity_3'];
const LANDMARK_COUNT = 39;
const VALUES_PER_LANDMARK = 5;
const MIN_PRESENCE = 0.5;

const HEATMAP_SIZE = 64;
const HEATMAP_WINDOW_RADIUS = 3;
const MIN_HEATMAP_CONFIDENCE = 0.5;

const LANDMARK_INDEXES = {
  leftEar: 7,
  rightEar: 8,
  leftShoulder: 11,
  rightShoulder: 12,
  leftElbow: 13,
  rightElbow: 14,
  leftWrist: 15,
  rightWrist: 16,
  leftHip: 23,
  rightHip: 24,
  leftKnee: 25,
  rightKnee: 26,
  leftAnkle: 27,
  rightAnkle: 28,
  leftToe: 31,
  rightToe: 32,
  hipCenter: 33,
  bodyCirclePoint: 34,
};

function listWindowIndexes(cropFraction) {
  const centerIndex = Math.floor(cropFraction * HEATMAP_SIZE);
  return createRange(
    clampNumber(centerIndex - HEATMAP_WINDOW_RADIUS, 0, HEATMAP_SIZE - 1),
    clampNumber(centerIndex + HEATMAP_WINDOW_RADIUS, 0, HEATMAP_SIZE - 1),
  );
}

/**
 * Returns `{ x, y, confidence }` of one landmark, in fractions of the crop. As in MediaPipe, a
 * confident heatmap moves the regressed position to the heatmap's local centroid.
 */
function readLandmark(landmarks, heatmapLogits, landmarkIndex) {
  const x = landmarks[landmarkIndex * VALUES_PER_LANDMARK] / INPUT.size;
  const y = landmarks[landmarkIndex * VALUES_PER_LANDMARK + 1] / INPUT.size;
  const cells = listWindowIndexes(y).flatMap((row) =>
    listWindowIndexes(x).map((column) => {
      const logit = heatmapLogits[(row * HEATMAP_SIZE + column) * LANDMARK_COUNT + landmarkIndex];
      return { row, column, weight: 1 / (1 + Math.exp(-logit)) };
    }),
  );

  const confidence = Math.max(...cells.map((cell) => cell.weight));
  if (confidence < MIN_HEATMAP_CONFIDENCE) {
    return { x, y, confidence };
  }
  const totalWeight = sumBy(cells, (cell) => cell.weight);
  return {
    x: sumBy(cells, (cell) => cell.column * cell.weight) / totalWeight / HEATMAP_SIZE,
    y: sumBy(cells, (cell) => cell.row * cell.weight) / totalWeight / HEATMAP_SIZE,
    confidence,
  };
}

/**
 * Returns a function that resolves to `{ pose, crop }` for the person in a crop of an image, or to
 * null when there is none. The returned `crop` fits that pose, and suits a nearby frame.
 */
export async function loadLandmarkModel() {
  const runModel = await loadModel('pose_landmark_full.tflite', OUTPUT_NAMES);

  return async function estimatePose(image, crop) {
    const [landmarks, [presence], heatmapLogits] = await runModel(sampleCrop(image, crop, INPUT));
    if (presence < MIN_PRESENCE) {
      return null;
    }

    const points = mapPose(LANDMARK_INDEXES, (landmarkIndex) => {
      const { x, y, confidence } = readLandmark(landmarks, heatmapLogits, landmarkIndex);
      return { ...convertToImagePoint(crop, x, y), confidence };
    });
    const { leftEar, rightEar, hipCenter, bodyCirclePoint, ...joints } = points;
    return {
      pose: { head: getJointCenter({ leftEar, rightEar }, 'Ear'), ...joints },
      crop: createBodyCrop(hipCenter, bodyCirclePoint),
    };
  };
}
