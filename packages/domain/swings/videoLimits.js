export const SWING_VIDEO_LIMITS = {
  maxSizeBytes: 200 * 1024 * 1024,
  maxDurationMs: 60_000,
  maxLongSidePixels: 4096,
  maxShortSidePixels: 2160,
};

/** Returns the error code of a limit that a video exceeds, or null. Each measurement is optional. */
export function getVideoLimitErrorCode({ durationMs, sizeBytes, width = 0, height = 0 }) {
  const { maxDurationMs, maxSizeBytes, maxLongSidePixels, maxShortSidePixels } = SWING_VIDEO_LIMITS;
  if (durationMs > maxDurationMs) {
    return 'VIDEO_TOO_LONG';
  }
  if (Math.max(width, height) > maxLongSidePixels || Math.min(width, height) > maxShortSidePixels) {
    return 'VIDEO_RESOLUTION_TOO_HIGH';
  }
  return sizeBytes > maxSizeBytes ? 'FILE_TOO_LARGE' : null;
}
