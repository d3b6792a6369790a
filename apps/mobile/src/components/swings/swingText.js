import { SWING_FAILURE_CODES, SWING_VIDEO_LIMITS } from '@pipit/domain/swings';
import { isThisYear } from 'date-fns/isThisYear';
import { convertToDate, formatDate, formatTime } from '../../utils/dates.js';
import { getErrorMessage } from '../../utils/errorMessages.js';
import { joinDetails } from '../../utils/format.js';

const MAX_SECONDS = SWING_VIDEO_LIMITS.maxDurationMs / 1000;
const MAX_MEGABYTES = SWING_VIDEO_LIMITS.maxSizeBytes / 1024 / 1024;

export const PHASE_LABELS = {
  address: 'Address',
  takeaway: 'Takeaway',
  top: 'Top',
  downswing: 'Downswing',
  impact: 'Impact',
  finish: 'Finish',
};

export const CAMERA_VIEW_LABELS = { 'face-on': 'Face-on', 'down-the-line': 'Down the line' };

export const LIMIT_MESSAGES = {
  VIDEO_TOO_LONG: `That video is longer than ${MAX_SECONDS} seconds. Trim it to one swing, then choose it again.`,
  FILE_TOO_LARGE: `That video is larger than ${MAX_MEGABYTES} MB. Trim it to one swing, then choose it again.`,
  VIDEO_RESOLUTION_TOO_HIGH: 'That video is sharper than 4K. Film in 4K or lower.',
};

const UPLOAD_MESSAGES = { NETWORK_ERROR: 'It uploads by itself when you have signal.' };

const ANALYSIS_FAILURES = {
  [SWING_FAILURE_CODES.noPerson]: {
    icon: 'person-outline',
    title: 'No golfer found',
    advice: 'Point the phone at your spot from about four steps away, with the light on you.',
  },
  [SWING_FAILURE_CODES.bodyNotInFrame]: {
    icon: 'scan-outline',
    title: "You're partly out of frame",
    advice: 'Move the phone back until your head and feet stay in view for the whole swing.',
  },
  [SWING_FAILURE_CODES.noCompleteSwing]: {
    icon: 'golf-outline',
    title: 'No full swing found',
    advice: 'Start your swing right after the long beep, and hold your finish for a moment.',
  },
  [SWING_FAILURE_CODES.unreadableVideo]: {
    icon: 'videocam-off-outline',
    title: "Can't read this video",
    advice: 'The file may be damaged. Record in Pipit, or choose another video.',
  },
};

/** Returns `{ icon, title, advice, isVideoAtFault }` for a failed swing. */
export function describeFailure({ failureCode, isLocal }) {
  if (ANALYSIS_FAILURES[failureCode]) {
    return { ...ANALYSIS_FAILURES[failureCode], isVideoAtFault: true };
  }
  if (LIMIT_MESSAGES[failureCode]) {
    return {
      icon: 'cut-outline',
      title: 'This video is too big',
      advice: LIMIT_MESSAGES[failureCode],
      isVideoAtFault: true,
    };
  }
  if (isLocal) {
    return {
      icon: 'cloud-offline-outline',
      title: 'Upload failed',
      advice: `Your video is safe on this phone. ${getErrorMessage({ code: failureCode }, UPLOAD_MESSAGES)}`,
      isVideoAtFault: false,
    };
  }
  return {
    icon: 'alert',
    title: "Analysis didn't finish",
    advice: 'Something went wrong on our side. Your video is saved, so you can try again.',
    isVideoAtFault: false,
  };
}

/** Returns "Jun 9", or "Jun 9, 2026" for another year. */
export function formatSwingDate({ createdAt }) {
  return formatDate(createdAt, isThisYear(convertToDate(createdAt)) ? 'MMM d' : 'MMM d, yyyy');
}

export function formatSwingName(swing) {
  return `${formatSwingDate(swing)}, ${formatTime(swing.createdAt)}`;
}

const UNITS = {
  degrees: { formatValue: (value) => `${value}°`, description: 'in degrees' },
  ratio: { formatValue: (value) => value.toFixed(1), description: 'backswing to downswing time' },
  torsoLengths: {
    formatValue: (value) => `${Math.round(value * 100)}%`,
    description: 'in % of torso length',
  },
};

/** Returns "34°", "2.9" or "−31%". */
export function formatMeasurement(value, unit) {
  return UNITS[unit].formatValue(value).replace('-', '−');
}

export function describeMeasurement({ label, unit }) {
  return `${label}, ${UNITS[unit].description}`;
}

export function formatTempo(ratio) {
  return `${formatMeasurement(ratio, 'ratio')} to 1`;
}

/** Returns "Face-on · Tempo 2.9" for an analyzed swing. */
export function describeSwing({ cameraView, tempo }) {
  return joinDetails(
    CAMERA_VIEW_LABELS[cameraView],
    `Tempo\u00A0${formatMeasurement(tempo.ratio, 'ratio')}`,
  );
}
