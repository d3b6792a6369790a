import { useLayoutEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  calculatePhotoBounds,
  DEFAULT_CROP,
  moveCrop,
  zoomCrop,
} from '../../services/photoCards/photoCrop.js';

const DOUBLE_TAP_ZOOM = 2;
const MAX_TAP_DISTANCE = 24;

/**
 * Returns the `gesture` that moves and zooms `photo` in `viewport`, starting from `crop`, and the
 * `photoStyle` that follows it without a render. `onCropChange(crop)` is called when a gesture ends.
 */
export function useCropGesture({ photo, viewport, crop, onCropChange }) {
  const liveCrop = useRef(crop);
  const [offset] = useState(() => new Animated.ValueXY());
  const [scale] = useState(() => new Animated.Value(1));
  const { width, height } = calculatePhotoBounds(photo, viewport, DEFAULT_CROP);

  function showCrop(nextCrop) {
    liveCrop.current = nextCrop;
    const bounds = calculatePhotoBounds(photo, viewport, nextCrop);
    // A view scales around its center.
    offset.setValue({
      x: bounds.left + (bounds.width - width) / 2,
      y: bounds.top + (bounds.height - height) / 2,
    });
    scale.setValue(nextCrop.zoom);
  }

  // Another frame has another viewport, in which the same crop lies elsewhere.
  useLayoutEffect(() => showCrop(liveCrop.current));

  const commitCrop = () => onCropChange(liveCrop.current);
  const zoomPhoto = (change) => showCrop(zoomCrop(photo, viewport, liveCrop.current, change));

  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: (change) => showCrop(moveCrop(photo, viewport, liveCrop.current, change)),
    onDeactivate: commitCrop,
  });
  const pinch = usePinchGesture({ onUpdate: zoomPhoto, onDeactivate: commitCrop });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate({ x, y }) {
      const { zoom } = liveCrop.current;
      zoomPhoto({ scaleChange: zoom > 1 ? 1 / zoom : DOUBLE_TAP_ZOOM, focalX: x, focalY: y });
      commitCrop();
    },
  });

  return {
    gesture: useSimultaneousGestures(pan, pinch, doubleTap),
    photoStyle: {
      position: 'absolute',
      width,
      height,
      transform: [...offset.getTranslateTransform(), { scale }],
    },
  };
}
