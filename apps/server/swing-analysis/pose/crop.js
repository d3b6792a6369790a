// A crop is a square of an image: `{ centerX, centerY, size, rotation }`, in pixels and radians.

export const CHANNEL_COUNT = 3;

/** BlazePose was trained on crops that are this much larger than the circle around the body. */
const BODY_CROP_SCALE = 1.25;

/** Body crops whose centers are closer than this fraction of their size show the same person. */
const MIN_PERSON_SEPARATION = 0.1;

/** Returns the crop that is centered on `hipCenter` and has `bodyCirclePoint` straight above it. */
export function createBodyCrop(hipCenter, bodyCirclePoint) {
  const deltaX = bodyCirclePoint.x - hipCenter.x;
  const deltaY = bodyCirclePoint.y - hipCenter.y;
  return {
    centerX: hipCenter.x,
    centerY: hipCenter.y,
    size: 2 * Math.hypot(deltaX, deltaY) * BODY_CROP_SCALE,
    rotation: Math.atan2(deltaX, -deltaY),
  };
}

export function isSamePerson(crop, otherCrop) {
  const distance = Math.hypot(crop.centerX - otherCrop.centerX, crop.centerY - otherCrop.centerY);
  return distance < MIN_PERSON_SEPARATION * crop.size;
}

/** Returns the image position of the point at the fractions `cropX` and `cropY` of `crop`. */
export function convertToImagePoint({ centerX, centerY, size, rotation }, cropX, cropY) {
  const offsetX = (cropX - 0.5) * size;
  const offsetY = (cropY - 0.5) * size;
  return {
    x: centerX + offsetX * Math.cos(rotation) - offsetY * Math.sin(rotation),
    y: centerY + offsetX * Math.sin(rotation) + offsetY * Math.cos(rotation),
  };
}

/**
 * Returns `crop` of the RGB `image` as a model input of `size` × `size` pixels, sampled bilinearly,
 * with values from `minValue` to 1. Pixels outside the image are black.
 */
export function sampleCrop({ pixels, width, height }, crop, { size, minValue }) {
  const values = new Float32Array(size * size * CHANNEL_COUNT).fill(minValue);
  const valueScale = (1 - minValue) / 255;
  const rowLength = width * CHANNEL_COUNT;
  const stepX = (crop.size * Math.cos(crop.rotation)) / size;
  const stepY = (crop.size * Math.sin(crop.rotation)) / size;

  for (let row = 0; row < size; row += 1) {
    const rowStart = convertToImagePoint(crop, 0.5 / size, (row + 0.5) / size);
    for (let column = 0; column < size; column += 1) {
      const x = rowStart.x + column * stepX - 0.5;
      const y = rowStart.y + column * stepY - 0.5;
      if (x >= 0 && y >= 0 && x < width - 1 && y < height - 1) {
        const left = Math.floor(x);
        const top = Math.floor(y);
        for (let channel = 0; channel < CHANNEL_COUNT; channel += 1) {
          const upperIndex = top * rowLength + left * CHANNEL_COUNT + channel;
          const lowerIndex = upperIndex + rowLength;
          const upperValue =
            pixels[upperIndex] * (left + 1 - x) + pixels[upperIndex + CHANNEL_COUNT] * (x - left);
          const lowerValue =
            pixels[lowerIndex] * (left + 1 - x) + pixels[lowerIndex + CHANNEL_COUNT] * (x - left);
          values[(row * size + column) * CHANNEL_COUNT + channel] +=
            (upperValue * (top + 1 - y) + lowerValue * (y - top)) * valueScale;
        }
      }
    }
  }
  return values;
}
