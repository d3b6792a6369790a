import PropTypes from 'prop-types';
import { Children, useRef } from 'react';
import { View } from 'react-native';

const MIN_SWIPE_DISTANCE = 60;

function Pager({ pageIndex, onSwipe, style, children }) {
  const pages = Children.toArray(children);
  const startXRef = useRef(0);

  const handlePointerDown = ({ clientX }) => {
    startXRef.current = clientX;
  };

  const handlePointerUp = ({ clientX }) => {
    const distance = startXRef.current - clientX;
    const nextIndex = pageIndex + Math.sign(distance);
    if (Math.abs(distance) >= MIN_SWIPE_DISTANCE && pages[nextIndex]) {
      onSwipe(nextIndex);
    }
  };

  return (
    <View
      style={[style, { userSelect: 'none' }]}
      onPointerDown={handlePointerDown}
      onPointerUp={handlePointerUp}
    >
      {pages[pageIndex]}
    </View>
  );
}

Pager.propTypes = {
  pageIndex: PropTypes.number.isRequired,
  onSwipe: PropTypes.func.isRequired,
  style: PropTypes.shape({}),
  children: PropTypes.node.isRequired,
};

/** Shows one page at a time. A horizontal drag with the mouse is a swipe. */
export const pager = { Pager };
