import { buildInputArguments, listToneMapFilters } from '../lib/ffmpeg.js';

/** Returns the even size of `video` scaled down, if necessary, to a long side of `maxSidePixels`. */
export function fitVideoSize({ width, height }, maxSidePixels) {
  const scale = Math.min(1, maxSidePixels / Math.max(width, height));
  const scaleSide = (pixels) => 2 * Math.max(1, Math.round((pixels * scale) / 2));
  return { width: scaleSide(width), height: scaleSide(height) };
}

/** Returns `frameRate` divided by a whole number, so that the kept frames stay evenly spaced. */
export function limitFrameRate(frameRate, maxFrameRate) {
  return frameRate / Math.max(1, Math.ceil(Math.round(frameRate) / maxFrameRate));
}

/** Returns the ffmpeg arguments that read `durationMs` of the video stream, from `startMs`. */
export function buildWindowArguments(filePath, { startMs, durationMs }) {
  return [
    ...['-ss', (startMs / 1000).toFixed(6), '-t', (durationMs / 1000).toFixed(6)],
    ...buildInputArguments(filePath),
    ...['-map', '0:V:0'],
  ];
}

/** Returns `video` as it looks after `turnCount` clockwise quarter turns. */
export function turnVideo(video, turnCount) {
  const size = turnCount % 2 === 1 ? { width: video.height, height: video.width } : {};
  return { ...video, ...size, turnCount };
}

/** Returns the filters that make the frames of `video` upright, evenly spaced, scaled and SDR. */
export function buildFrameFilter(video, { width, height, frameRate }) {
  return [
    `fps=${frameRate}:start_time=0`,
    ...Array(video.turnCount ?? 0).fill('transpose=clock'),
    `scale=${width}:${height}:flags=area`,
    ...listToneMapFilters(video),
    'format=yuv420p',
  ].join(',');
}
