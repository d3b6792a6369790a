import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { animateValue } from '../motion.js';
import { stylePropType } from '../theming.js';

/** A view that fades and grows into place when it mounts. */
export function FadeIn({ style, ...props }) {
  const [opacity] = useState(() => new Animated.Value(0));
  const scale = opacity.interpolate({ inputRange: [0, 1], outputRange: [0.9, 1] });

  useEffect(() => {
    animateValue(opacity, 1);
  }, [opacity]);

  return <Animated.View style={[style, { opacity, transform: [{ scale }] }]} {...props} />;
}

FadeIn.propTypes = { style: stylePropType };
