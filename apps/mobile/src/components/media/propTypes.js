import PropTypes from 'prop-types';

/** The result of `useCamera`. */
export const cameraStatePropType = PropTypes.shape({
  status: PropTypes.string,
  isReady: PropTypes.bool,
  isUnavailable: PropTypes.bool,
  position: PropTypes.oneOf(['back', 'front']),
  canSwitchPosition: PropTypes.bool,
  switchPosition: PropTypes.func,
  restartSession: PropTypes.func,
  View: PropTypes.elementType,
  viewProps: PropTypes.shape({}),
});
