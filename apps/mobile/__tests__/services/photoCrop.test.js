import * as fc from 'fast-check';
import {
  calculatePhotoBounds,
  DEFAULT_CROP,
  moveCrop,
  zoomCrop,
} from '../../src/services/photoCards/photoCrop.js';

const PHOTO = { width: 4000, height: 2000 };
const VIEWPORT = { width: 400, height: 500 };
const TOLERANCE = 1e-6;

const getBounds = (crop) => calculatePhotoBounds(PHOTO, VIEWPORT, crop);
const dragPhoto = (crop, changeX) => moveCrop(PHOTO, VIEWPORT, crop, { changeX, changeY: 0 });
const pinchPhoto = (scaleChange) =>
  zoomCrop(PHOTO, VIEWPORT, DEFAULT_CROP, { scaleChange, focalX: 100, focalY: 125 });

describe('photo crop', () => {
  test('starts with the photo centered', () => {
    expect(getBounds(DEFAULT_CROP)).toEqual({ left: -300, top: 0, width: 1000, height: 500 });
  });

  test('moves the photo by the length of a drag', () => {
    expect(getBounds(dragPhoto(DEFAULT_CROP, 50)).left).toBeCloseTo(-250);
  });

  test('moves back at once after a drag past the edge', () => {
    expect(getBounds(dragPhoto(dragPhoto(DEFAULT_CROP, 900), -10)).left).toBeCloseTo(-10);
  });

  test('zooms around the focal point', () => {
    expect(getBounds(pinchPhoto(2))).toEqual({ left: -700, top: -125, width: 2000, height: 1000 });
  });

  test.each([
    [0.2, 1],
    [20, 3],
  ])('limits a pinch of %d to a zoom of %d', (scaleChange, expected) => {
    expect(pinchPhoto(scaleChange).zoom).toBe(expected);
  });

  test('leaves no gap after any gestures on any photo', async () => {
    const side = fc.integer({ min: 1, max: 16_000 });
    const length = fc.integer({ min: -2000, max: 2000 });
    const gesture = fc.record({
      changeX: length,
      changeY: length,
      focalX: length,
      focalY: length,
      scaleChange: fc.double({ min: 0, max: 10, noNaN: true }),
    });

    await fc.assert(
      fc.property(fc.record({ width: side, height: side }), fc.array(gesture), (photo, events) => {
        const crop = events.reduce(
          (current, event) =>
            moveCrop(photo, VIEWPORT, zoomCrop(photo, VIEWPORT, current, event), event),
          DEFAULT_CROP,
        );
        const { left, top, width, height } = calculatePhotoBounds(photo, VIEWPORT, crop);
        const gaps = [left, top, VIEWPORT.width - left - width, VIEWPORT.height - top - height];

        expect(Math.max(...gaps)).toBeLessThan(TOLERANCE);
      }),
      { seed: 1 },
    );
  });
});
