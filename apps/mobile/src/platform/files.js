import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { deleteTemporaryFiles, resolveTemporaryPath } from './temporaryFiles.js';

const FILE_SCHEME = 'file://';

/** A stored path is relative to the documents directory, which iOS moves when the app updates. */
function resolveStoredPath(storedPath) {
  return `${DocumentDirectoryPath}/${storedPath}`;
}

/** The library drops `file://` without decoding the rest, and opens a `content://` URI as it is. */
function resolveSourcePath(sourceUri) {
  return sourceUri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(sourceUri.slice(FILE_SCHEME.length))
    : sourceUri;
}

export const files = {
  /** Copies the file at `sourceUri` to `storedPath`, where the system does not purge it. */
  async storeFile(sourceUri, storedPath) {
    const filePath = resolveStoredPath(storedPath);
    await mkdir(filePath.slice(0, filePath.lastIndexOf('/')), {
      NSURLIsExcludedFromBackupKey: true,
    });
    // On iOS, a copy fails if its destination exists.
    await files.deletePath(storedPath);
    await copyFile(resolveSourcePath(sourceUri), filePath);
  },

  async getFileUri(storedPath) {
    return FILE_SCHEME + encodeURI(resolveStoredPath(storedPath));
  },

  /** Deletes the file or directory at `storedPath`, if there is one. */
  async deletePath(storedPath) {
    if (await exists(resolveStoredPath(storedPath))) {
      await unlink(resolveStoredPath(storedPath));
    }
  },

  /** Resolves to the value that `FormData.append` takes to upload the file at `storedPath`. */
  async createFormPart(storedPath, mimeType) {
    return {
      uri: await files.getFileUri(storedPath),
      name: storedPath.split('/').at(-1),
      type: mimeType,
    };
  },

  /** Writes `text` to a temporary file for sharing, and resolves to its URI. */
  async writeTemporaryFile(fileName, text) {
    const filePath = await resolveTemporaryPath(fileName);
    await writeFile(filePath, text, 'utf8');
    return FILE_SCHEME + encodeURI(filePath);
  },

  deleteTemporaryFiles,
};
