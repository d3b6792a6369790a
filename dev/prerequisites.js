import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MAC_CHROMIUM_PATHS = ['Chromium', 'Google Chrome'].map(
  (name) => `/Applications/${name}.app/Contents/MacOS/${name}`,
);

export function assertFfmpegInstalled() {
  if (['ffmpeg', 'ffprobe'].some((name) => spawnSync(name, ['-version']).error)) {
    throw new Error('ffmpeg was not found. Install it, and put ffmpeg and ffprobe on PATH.');
  }
}

export function assertFfmpegConvertsHdr() {
  if (!spawnSync('ffmpeg', ['-filters']).stdout.includes(' zscale ')) {
    throw new Error('ffmpeg has no zscale filter. Put a build with libzimg on PATH.');
  }
}

export function findChromium() {
  const installedPaths = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH || [...installedPaths, ...MAC_CHROMIUM_PATHS].find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium was not found. Install it, or set CHROMIUM_PATH.');
  }
  return executablePath;
}
