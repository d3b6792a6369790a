import { EventEmitter, once } from 'node:events';
import { streamFfmpegOutput, UnreadableVideoError } from '../lib/ffmpeg.js';
import { CHANNEL_COUNT } from './pose/crop.js';
import {
  buildFrameFilter,
  buildWindowArguments,
  fitVideoSize,
  limitFrameRate,
} from './videoFormat.js';

/** BlazePose reads the golfer at 256 pixels, so larger frames add nothing. */
export const DETAIL_QUALITY = { maxSidePixels: 480, maxFrameRate: 60 };

/** Enough to find where in a long video the swing is. */
export const OVERVIEW_QUALITY = { maxSidePixels: 256, maxFrameRate: 15 };

const MAX_CLIP_SIZE_BYTES = 150 * 1024 * 1024;

/** From this rate up, the reference frames are enough, so the others are not decoded. */
const HIGH_FRAME_RATE = 100;

function planClip(video, durationMs, { maxSidePixels, maxFrameRate }) {
  const { width, height } = fitVideoSize(video, maxSidePixels);
  const imageSizeBytes = width * height * CHANNEL_COUNT;
  const fullFrameRate = limitFrameRate(video.frameRate, maxFrameRate);
  const frameRate = Math.min(
    fullFrameRate,
    (MAX_CLIP_SIZE_BYTES / imageSizeBytes / durationMs) * 1000,
  );
  const maxImageCount = Math.ceil((durationMs * frameRate) / 1000);
  return { width, height, imageSizeBytes, fullFrameRate, frameRate, maxImageCount };
}

/** Returns whether all of `video` fits in memory at the frame rate of `DETAIL_QUALITY`. */
export function fitsInMemory(video) {
  const { frameRate, fullFrameRate } = planClip(video, video.durationMs, DETAIL_QUALITY);
  return frameRate === fullFrameRate;
}

function streamPixels(video, window, plan) {
  // Deblocking is a fifth of the decoding time, and scaling down hides the block edges as well.
  const isDeblockingNeeded = video.width < 2 * plan.width;

  return streamFfmpegOutput([
    ...['-skip_loop_filter', isDeblockingNeeded ? 'default' : 'all'],
    ...['-skip_frame', video.frameRate < HIGH_FRAME_RATE ? 'default' : 'noref'],
    ...buildWindowArguments(video.filePath, window),
    ...['-vf', buildFrameFilter(video, plan), '-frames:v', `${plan.maxImageCount}`],
    ...['-f', 'rawvideo', '-pix_fmt', 'rgb24', 'pipe:1'],
  ]);
}

/**
 * Starts decoding `window` (`{ startMs, durationMs }`) of `video` to upright RGB images at a
 * constant frame rate. `images` fills in the background, so pose estimation overlaps decoding.
 */
export function decodeClip(video, window, quality) {
  const plan = planClip(video, window.durationMs, quality);
  const { width, height, imageSizeBytes, frameRate } = plan;
  const images = [];
  const progress = new EventEmitter();
  let outcome = null;

  async function collectImages() {
    // Shared memory lets the pose thread read an image without a copy of the whole buffer.
    const buffer = Buffer.from(new SharedArrayBuffer(plan.maxImageCount * imageSizeBytes));
    let byteCount = 0;
    for await (const chunk of streamPixels(video, window, plan)) {
      byteCount += chunk.copy(buffer, byteCount);
      while (byteCount >= (images.length + 1) * imageSizeBytes) {
        const offset = images.length * imageSizeBytes;
        images.push({ pixels: buffer.subarray(offset, offset + imageSizeBytes), width, height });
        progress.emit('change');
      }
    }
    if (images.length === 0) {
      throw new UnreadableVideoError(`${video.filePath} has no decodable frame`);
    }
  }

  Promise.allSettled([collectImages()]).then(([result]) => {
    outcome = result;
    progress.emit('change');
  });

  return {
    frameRate,
    images,
    getTimeMs: (frameIndex) => window.startMs + (frameIndex * 1000) / frameRate,

    /** Resolves to whether the clip has `frameIndex`, as soon as that is known. */
    async waitForFrame(frameIndex) {
      while (frameIndex >= images.length && !outcome) {
        await once(progress, 'change');
      }
      if (outcome?.status === 'rejected') {
        throw outcome.reason;
      }
      return frameIndex < images.length;
    },
  };
}
