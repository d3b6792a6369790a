import { CAMERA_VIEWS, SWING_PHASE_NAMES } from '@pipit/domain/swings';
import PropTypes from 'prop-types';

const pointPropType = PropTypes.shape({ x: PropTypes.number, y: PropTypes.number });

export const sizePropType = PropTypes.shape({ width: PropTypes.number, height: PropTypes.number });

export const checkPropType = PropTypes.shape({
  id: PropTypes.string,
  label: PropTypes.string,
  value: PropTypes.number,
  unit: PropTypes.oneOf(['degrees', 'torsoLengths', 'ratio']),
  range: PropTypes.shape({ min: PropTypes.number, max: PropTypes.number }),
  isInRange: PropTypes.bool,
  title: PropTypes.string,
  why: PropTypes.string,
  drill: PropTypes.string,
});

export const phasePropType = PropTypes.shape({
  name: PropTypes.oneOf(SWING_PHASE_NAMES),
  frameMs: PropTypes.number,
  stillPath: PropTypes.string,
  issues: PropTypes.arrayOf(PropTypes.string),
  checks: PropTypes.arrayOf(checkPropType),
});

/** A swing from the API, its summary, or one from `listLocalSwings`. */
export const swingPropType = PropTypes.shape({
  id: PropTypes.string,
  status: PropTypes.oneOf(['uploading', 'analyzing', 'done', 'failed']),
  createdAt: PropTypes.string,
  isLocal: PropTypes.bool,
  uploadProgress: PropTypes.number,
  failureCode: PropTypes.string,
  cameraView: PropTypes.oneOf(CAMERA_VIEWS),
  handedness: PropTypes.oneOf(['right', 'left']),
  tempo: PropTypes.shape({ ratio: PropTypes.number }),
  issues: PropTypes.arrayOf(PropTypes.string),
  thumbnailPath: PropTypes.string,
  videoPath: PropTypes.string,
  video: PropTypes.shape({ frameRate: PropTypes.number }),
  phases: PropTypes.arrayOf(phasePropType),
});

export const skeletonPropType = PropTypes.shape({
  width: PropTypes.number,
  height: PropTypes.number,
  frames: PropTypes.arrayOf(PropTypes.shape({ pose: PropTypes.objectOf(pointPropType) })),
});

export const playbackPropType = PropTypes.shape({
  store: PropTypes.shape({}),
  phases: PropTypes.arrayOf(phasePropType),
  play: PropTypes.func,
  pause: PropTypes.func,
  pauseAt: PropTypes.func,
  showPhase: PropTypes.func,
  selectNextSpeed: PropTypes.func,
});
