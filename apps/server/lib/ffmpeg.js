import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { promisify } from 'node:util';

const PROBE_TIMEOUT_MS = 30_000;
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;
const FFMPEG_ARGUMENTS = ['-nostdin', '-loglevel', 'error', '-y'];
const FULL_VOLUME_PATTERN = /No space left on device|Disk quota exceeded/;

/** HLG, which phones record by default, and PQ. */
const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084'];

const PROBE_ENTRIES = [
  'stream=codec_name,width,height,avg_frame_rate,duration,color_transfer',
  'stream_side_data=rotation',
  'format=duration',
];

/** ffmpeg or ffprobe ran and rejected its input. A missing or killed program is a plain `Error`. */
export class UnreadableVideoError extends Error {}

/** `code` is the exit status, or the name of the system error that kept `command` from starting. */
function createCommandError(command, { code, signal, stderr }) {
  if (code === 'ENOENT') {
    return new Error(`${command} is not on PATH. Install ffmpeg.`);
  }

  const message = `${command} failed: ${stderr.trim().split('\n').at(-1) || signal || code}`;
  if (FULL_VOLUME_PATTERN.test(stderr)) {
    return Object.assign(new Error(message), { code: 'ENOSPC' });
  }
  // ffmpeg handles SIGINT and SIGTERM by exiting with status 255.
  const isInputRejected = Number.isInteger(code) && code !== 255;
  return isInputRejected ? new UnreadableVideoError(message) : new Error(message);
}

async function runCommand(command, args, options) {
  const { stdout, stderr } = await promisify(execFile)(command, args, {
    maxBuffer: MAX_OUTPUT_BYTES,
    killSignal: 'SIGKILL',
    ...options,
  }).catch((error) => {
    throw createCommandError(command, error);
  });
  // ffmpeg 5 exits with status 0 after a failed write. -xerror would also reject a damaged frame.
  if (FULL_VOLUME_PATTERN.test(stderr)) {
    throw createCommandError(command, { stderr });
  }
  return stdout;
}

/** Returns the arguments that open `filePath` as a local MP4, MOV or WebM file, and as nothing else. */
export function buildInputArguments(filePath) {
  return [
    ...['-protocol_whitelist', 'file'],
    ...['-format_whitelist', 'mov,mp4,webm'],
    ...['-i', `file:${path.resolve(filePath)}`],
  ];
}

/** Returns the filters that convert a result of `probeVideo` to BT.709 if it is HDR. */
export function listToneMapFilters({ isHdr }) {
  return isHdr
    ? [
        // 203 cd/m² is the reference white of HDR video.
        'zscale=min=bt2020nc:pin=bt2020:t=linear:p=bt709:npl=203',
        'tonemap=mobius:param=0.6:desat=0',
        'zscale=t=bt709:m=bt709:r=limited',
      ]
    : [];
}

/** Runs ffmpeg with `args`, overwriting its output files. */
export async function runFfmpeg(args) {
  await runCommand('ffmpeg', [...FFMPEG_ARGUMENTS, ...args]);
}

/** Runs ffmpeg as `runFfmpeg` does, and yields the chunks that it writes to stdout. */
export async function* streamFfmpegOutput(args) {
  const child = spawn('ffmpeg', [...FFMPEG_ARGUMENTS, ...args]);
  const resultPromise = Promise.all([once(child, 'close'), text(child.stderr)]).then(
    ([[code, signal], stderr]) => ({ code, signal, stderr }),
    ({ code }) => ({ code, stderr: '' }),
  );

  try {
    yield* child.stdout;
    const result = await resultPromise;
    if (result.code !== 0) {
      throw createCommandError('ffmpeg', result);
    }
  } finally {
    child.kill('SIGKILL');
  }
}

/**
 * Returns `{ codecName, width, height, durationMs, frameRate, isHdr }` of the first video stream.
 * The size is as displayed, after rotation metadata, and `frameRate` is the average. Throws an
 * `UnreadableVideoError` when `filePath` is not an MP4, MOV or WebM video.
 */
export async function probeVideo(filePath) {
  const args = [
    ...['-loglevel', 'error', '-print_format', 'json'],
    // The capital V leaves out cover art.
    ...['-select_streams', 'V:0', '-show_entries', PROBE_ENTRIES.join(':')],
    ...buildInputArguments(filePath),
  ];
  const output = JSON.parse(await runCommand('ffprobe', args, { timeout: PROBE_TIMEOUT_MS }));
  const [stream] = output.streams;
  if (!stream) {
    throw new UnreadableVideoError(`${filePath} has no video stream`);
  }

  const [frameCount, seconds] = stream.avg_frame_rate.split('/');
  const isSideways = stream.side_data_list?.some(({ rotation }) => Math.abs(rotation) % 180 === 90);
  const measurements = {
    width: isSideways ? stream.height : stream.width,
    height: isSideways ? stream.width : stream.height,
    durationMs: Math.round((stream.duration ?? output.format.duration) * 1000),
    frameRate: frameCount / seconds,
  };
  for (const [name, value] of Object.entries(measurements)) {
    if (!Number.isFinite(value) || value <= 0) {
      throw new UnreadableVideoError(`${filePath} has no valid ${name}`);
    }
  }
  return {
    codecName: stream.codec_name,
    isHdr: HDR_TRANSFERS.includes(stream.color_transfer),
    ...measurements,
  };
}
