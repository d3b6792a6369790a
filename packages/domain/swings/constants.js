export const SWING_PHASE_NAMES = ['address', 'takeaway', 'top', 'downswing', 'impact', 'finish'];

export const CAMERA_VIEWS = ['face-on', 'down-the-line'];

export const SWING_FAILURE_CODES = {
  noPerson: 'NO_PERSON',
  bodyNotInFrame: 'BODY_NOT_IN_FRAME',
  noCompleteSwing: 'NO_COMPLETE_SWING',
  unreadableVideo: 'UNREADABLE_VIDEO',
  analysisError: 'ANALYSIS_ERROR',
};

/** The longest recording in the app, and the length to which the server trims a longer upload. */
export const MAX_SWING_DURATION_MS = 5000;
