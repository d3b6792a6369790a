import { globSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_ROOT = path.join(import.meta.dirname, '..');
export const MOBILE_DIRECTORY = path.join(REPOSITORY_ROOT, 'apps/mobile');
export const ANDROID_DIRECTORY = path.join(MOBILE_DIRECTORY, 'android');
export const IOS_DIRECTORY = path.join(MOBILE_DIRECTORY, 'ios');

/** Returns the absolute paths that match `pattern` in `directory`, without build output and pods. */
export function listFiles(directory, pattern) {
  return globSync(pattern, { cwd: directory, exclude: ['**/build', '**/Pods'] })
    .map((relativePath) => path.join(directory, relativePath))
    .toSorted();
}
