import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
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
 * `photoStyle` that follows it on the UI thread. `onCropChange(crop)` is called when a gesture ends.
 */
export function useCropGesture({ photo, viewport, crop, onCropChange }) {
  const liveCrop = useSharedValue(crop);
  const { width, height } = calculatePhotoBounds(photo, viewport, DEFAULT_CROP);

  const commitCrop = () => {
    'worklet';

    scheduleOnRN(onCropChange, liveCrop.get());
  };

  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: (event) => {
      'worklet';

      liveCrop.set(moveCrop(photo, viewport, liveCrop.get(), event));
    },
    onDeactivate: commitCrop,
  });
  const pinch = usePinchGesture({
    onUpdate: (event) => {
      'worklet';

      liveCrop.set(zoomCrop(photo, viewport, liveCrop.get(), event));
    },
    onDeactivate: commitCrop,
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      'worklet';

      const { zoom } = liveCrop.get();
      const scaleChange = zoom > 1 ? 1 / zoom : DOUBLE_TAP_ZOOM;
      liveCrop.set(
        zoomCrop(photo, viewport, liveCrop.get(), { scaleChange, focalX: x, focalY: y }),
      );
      commitCrop();
    },
  });

  const animatedStyle = useAnimatedStyle(() => {
    const bounds = calculatePhotoBounds(photo, viewport, liveCrop.get());
    // A view scales around its center.
    return {
      transform: [
        { translateX: bounds.left + (bounds.width - width) / 2 },
        { translateY: bounds.top + (bounds.height - height) / 2 },
        { scale: bounds.width / width },
      ],
    };
  });

  return {
    gesture: useSimultaneousGestures(pan, pinch, doubleTap),
    photoStyle: [{ position: 'absolute', width, height }, animatedStyle],
  };
}
