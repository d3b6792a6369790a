import PropTypes from 'prop-types';
import { useLayoutEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { animateValue, stylePropType } from '../../design-system/index.js';

/** A list cell that slides from its previous `index` to its new one. */
export function SlidingCell({ index, style, onLayout, children }) {
  const [translateY] = useState(() => new Animated.Value(0));
  const previousIndex = useRef(index);
  const rowHeight = useRef(0);

  useLayoutEffect(() => {
    if (index !== previousIndex.current) {
      translateY.setValue((previousIndex.current - index) * rowHeight.current);
      previousIndex.current = index;
      animateValue(translateY, 0);
    }
  }, [index, translateY]);

  const handleLayout = (event) => {
    // The first height is that of the row before any card expands below it.
    rowHeight.current ||= event.nativeEvent.layout.height;
    onLayout?.(event);
  };

  return (
    <Animated.View style={[style, { transform: [{ translateY }] }]} onLayout={handleLayout}>
      {children}
    </Animated.View>
  );
}

SlidingCell.propTypes = {
  index: PropTypes.number.isRequired,
  style: stylePropType,
  onLayout: PropTypes.func,
  children: PropTypes.node,
};
