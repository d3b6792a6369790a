import PropTypes from 'prop-types';
import { useEffect, useRef, useState } from 'react';
import PagerView from 'react-native-pager-view';

function Pager({ pageIndex, onSwipe, ...props }) {
  const pagerRef = useRef(null);
  const [initialPageIndex] = useState(pageIndex);
  const shownIndexRef = useRef(pageIndex);
  // The library also reports the pages that this component sets, some time after it sets them.
  const isSwipeRef = useRef(false);

  useEffect(() => {
    if (pageIndex !== shownIndexRef.current) {
      shownIndexRef.current = pageIndex;
      isSwipeRef.current = false;
      pagerRef.current.setPageWithoutAnimation(pageIndex);
    }
  }, [pageIndex]);

  const handleScrollStateChange = ({ nativeEvent }) => {
    isSwipeRef.current ||= nativeEvent.pageScrollState === 'dragging';
  };

  const handlePageSelected = ({ nativeEvent: { position } }) => {
    if (isSwipeRef.current && position !== shownIndexRef.current) {
      shownIndexRef.current = position;
      onSwipe(position);
    }
  };

  return (
    <PagerView
      ref={pagerRef}
      initialPage={initialPageIndex}
      onPageScrollStateChanged={handleScrollStateChange}
      onPageSelected={handlePageSelected}
      {...props}
    />
  );
}

Pager.propTypes = { pageIndex: PropTypes.number.isRequired, onSwipe: PropTypes.func.isRequired };

export const pager = {
  /** Shows the child at `pageIndex`, and calls `onSwipe(pageIndex)` when the user swipes to another. */
  Pager,
};
