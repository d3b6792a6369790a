import { CachesDirectoryPath, exists, mkdir, unlink } from '@dr.pogodin/react-native-fs';
import { nanoid } from 'nanoid';

const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/media`;

/** Resolves to the path of `fileName` in a directory that the system may purge. */
export async function resolveTemporaryPath(fileName) {
  await mkdir(TEMPORARY_DIRECTORY);
  return `${TEMPORARY_DIRECTORY}/${fileName}`;
}

/** Resolves to an unused temporary path that ends in `extension`. */
export function createTemporaryPath(extension) {
  return resolveTemporaryPath(`pipit-${nanoid()}.${extension}`);
}

/** Deletes every export, and every file that the camera and the photo library have handed over. */
export async function deleteTemporaryFiles() {
  if (await exists(TEMPORARY_DIRECTORY)) {
    await unlink(TEMPORARY_DIRECTORY);
  }
}
