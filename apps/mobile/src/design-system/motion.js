import { AccessibilityInfo, Animated, Easing } from 'react-native';
import { MOTION_DURATION_MS } from './tokens.js';

/** Moves the `Animated.Value` `value` to `toValue` on the UI thread, or at once with Reduce Motion. */
export async function animateValue(value, toValue) {
  const duration = (await AccessibilityInfo.isReduceMotionEnabled()) ? 0 : MOTION_DURATION_MS;
  Animated.timing(value, {
    toValue,
    duration,
    easing: Easing.out(Easing.quad),
    useNativeDriver: true,
  }).start();
}
