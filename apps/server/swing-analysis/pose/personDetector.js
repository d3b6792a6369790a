import { createRange } from '@pipit/domain/common';
import { convertToImagePoint, createBodyCrop, isSamePerson, sampleCrop } from './crop.js';
import { loadModel } from './liteRt.js';

const INPUT = { size: 224, minValue: -1 };
const VALUES_PER_ANCHOR = 12;
const HIP_CENTER_OFFSET = 4;
const BODY_CIRCLE_OFFSET = 6;

/** A probability of 0.27. The detector looks for a face, and a golfer's is bowed under a cap. */
const MIN_LOGIT = -1;

const ANCHORS = [
  { gridSize: 28, anchorsPerCell: 2 },
  { gridSize: 14, anchorsPerCell: 2 },
  { gridSize: 7, anchorsPerCell: 6 },
].flatMap(({ gridSize, anchorsPerCell }) =>
  createRange(0, gridSize * gridSize * anchorsPerCell - 1).map((anchorIndex) => {
    const cellIndex = Math.floor(anchorIndex / anchorsPerCell);
    return {
      x: ((cellIndex % gridSize) + 0.5) / gridSize,
      y: (Math.floor(cellIndex / gridSize) + 0.5) / gridSize,
    };
  }),
);

/** Returns a function that resolves to the body crop of each person in an image, likeliest first. */
export async function loadPersonDetector() {
  const runModel = await loadModel('pose_solution_packed_assets.data', ['Identity', 'Identity_1']);

  return async function detectPeople(image) {
    const { width, height } = image;
    const size = Math.max(width, height);
    const imageCrop = { centerX: width / 2, centerY: height / 2, size, rotation: 0 };
    const [offsets, logits] = await runModel(sampleCrop(image, imageCrop, INPUT));

    function getKeypoint(anchorIndex, keypointOffset) {
      const [offsetX, offsetY] = offsets.subarray(anchorIndex * VALUES_PER_ANCHOR + keypointOffset);
      const { x, y } = ANCHORS[anchorIndex];
      return convertToImagePoint(imageCrop, x + offsetX / INPUT.size, y + offsetY / INPUT.size);
    }

    const crops = [...logits.keys()]
      .filter((anchorIndex) => logits[anchorIndex] >= MIN_LOGIT)
      .sort((a, b) => logits[b] - logits[a])
      .map((anchorIndex) =>
        createBodyCrop(
          getKeypoint(anchorIndex, HIP_CENTER_OFFSET),
          getKeypoint(anchorIndex, BODY_CIRCLE_OFFSET),
        ),
      );
    return crops.filter(
      (crop, index) => !crops.slice(0, index).some((other) => isSamePerson(other, crop)),
    );
  };
}
