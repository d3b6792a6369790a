import { clampNumber } from '@pipit/domain/common';

// A crop is `{ zoom, centerX, centerY }`. At zoom 1 the photo just covers its viewport, and the
// center is the point of the photo, in fractions of its size, that lies in the viewport's middle.
// It holds no length, so one crop serves the editor, the thumbnails and the rendered image.

const MAX_ZOOM = 3;

export const DEFAULT_CROP = { zoom: 1, centerX: 0.5, centerY: 0.5 };

/** Returns the photo's `{ left, top, width, height }` in `viewport`, which it always covers. */
export function calculatePhotoBounds(photo, viewport, { zoom, centerX, centerY }) {
  const scale = zoom * Math.max(viewport.width / photo.width, viewport.height / photo.height);
  const width = photo.width * scale;
  const height = photo.height * scale;
  const calculateOffset = (viewportLength, length, center) =>
    clampNumber(viewportLength / 2 - center * length, viewportLength - length, 0);

  return {
    left: calculateOffset(viewport.width, width, centerX),
    top: calculateOffset(viewport.height, height, centerY),
    width,
    height,
  };
}

/** Returns `crop` after a drag of `changeX` and `changeY` points. */
export function moveCrop(photo, viewport, crop, { changeX, changeY }) {
  const { left, top, width, height } = calculatePhotoBounds(photo, viewport, crop);
  return {
    zoom: crop.zoom,
    centerX: (viewport.width / 2 - left - changeX) / width,
    centerY: (viewport.height / 2 - top - changeY) / height,
  };
}

/** Returns `crop` magnified by `scaleChange` around the viewport's point `focalX`, `focalY`. */
export function zoomCrop(photo, viewport, crop, { scaleChange, focalX, focalY }) {
  const zoom = clampNumber(crop.zoom * scaleChange, 1, MAX_ZOOM);
  const factor = zoom / crop.zoom;
  const { left, top, width, height } = calculatePhotoBounds(photo, viewport, crop);
  return {
    zoom,
    centerX: (focalX - left + (viewport.width / 2 - focalX) / factor) / width,
    centerY: (focalY - top + (viewport.height / 2 - focalY) / factor) / height,
  };
}
