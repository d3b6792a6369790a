import { rm } from 'node:fs/promises';
import { finished } from 'node:stream';
import { promisify } from 'node:util';
import multer from 'multer';
import { TooLargeError, ValidationError } from '../lib/errors.js';
import { TEMPORARY_MEDIA_PATH } from '../lib/mediaStore.js';
import { limitBodySize } from './bodyLimit.js';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const FORM_LIMITS = { files: 1, fields: 10, fieldSize: 1024, fieldNestingDepth: 0 };

/** An upper bound on the boundaries, part headers and text fields around the file. */
const MAX_FORM_OVERHEAD_BYTES = 64 * 1024;

/**
 * Returns middleware that requires a multipart form with one file in `fieldName`. It sets
 * `request.file` (`{ path, size }`) and puts the text fields in `request.body`. The file is on the
 * media volume and is deleted when the response closes, so a service keeps it by renaming it.
 */
export function createUploadMiddleware({ fieldName, maxSizeBytes }) {
  function createTooLargeError() {
    return new TooLargeError(
      'FILE_TOO_LARGE',
      `${fieldName} exceeds the limit of ${maxSizeBytes / BYTES_PER_MEGABYTE} MB`,
    ).attachField(fieldName);
  }

  const formParser = multer({
    limits: { ...FORM_LIMITS, fileSize: maxSizeBytes },
    storage: multer.diskStorage({
      flush: true,
      destination: (request, file, callback) =>
        callback(null, request.dependencies.mediaStore.resolvePath(TEMPORARY_MEDIA_PATH)),
    }),
  }).single(fieldName);
  const parseForm = promisify(
    limitBodySize(formParser, maxSizeBytes + MAX_FORM_OVERHEAD_BYTES, createTooLargeError),
  );

  function rethrowFormError(error) {
    if (error instanceof TooLargeError || error.code === 'LIMIT_FILE_SIZE') {
      throw createTooLargeError();
    }
    // A failed system call is the server's fault. Every other error describes the request.
    if (error.syscall) {
      throw error;
    }
    throw new ValidationError({
      [fieldName]: [`must be the only file of a well-formed multipart form (${error.message})`],
    });
  }

  return async function receiveUpload(request, response, next) {
    const { mediaStore, logger } = request.dependencies;
    await mediaStore.createDirectory(TEMPORARY_MEDIA_PATH);
    await parseForm(request, response).catch(rethrowFormError);
    if (!request.file) {
      throw new ValidationError({ [fieldName]: ['must be a file in a multipart form'] });
    }

    finished(response, () =>
      rm(request.file.path, { force: true }).catch((error) =>
        logger.error({ error }, 'Deleting an uploaded file failed'),
      ),
    );
    next();
  };
}
