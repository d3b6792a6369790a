import { isDatabaseUnavailable } from './database.js';
import { ApiError } from './errors.js';

const STORAGE_FULL = [503, 'MEDIA_STORAGE_FULL', 'The media volume is full; nothing was stored'];

/** The `[status, code, message]` of each system error code or SQLSTATE that any request can meet. */
const RESPONSES_BY_ERROR_CODE = {
  ENOSPC: STORAGE_FULL,
  EDQUOT: STORAGE_FULL,
  22003: [400, 'INVALID_INPUT', 'A number overflows or underflows in the database'],
  // Services check each reference first, so a foreign key fails only in a race with a deletion.
  23503: [409, 'REFERENCE_DELETED', 'A record that the request refers to was deleted while it ran'],
};

/** Describes an error of Express or its body parser, whose own message can quote the request. */
function convertRequestError({ status, type, name }) {
  return status === 416
    ? new ApiError(status, 'RANGE_NOT_SATISFIABLE', 'The Range header is outside the file')
    : new ApiError(status, 'MALFORMED_REQUEST', `Request is malformed (${type ?? name})`);
}

/** Returns the `ApiError` that reports `error` to an HTTP or socket client, and logs a server fault. */
export function convertToApiError(error, logger) {
  if (error instanceof ApiError) {
    return error;
  }
  // Only `response.sendFile` fails with status 404: the database names a file that the volume lacks.
  const isFileMissing = error.status === 404;
  if (error.status >= 400 && error.status < 500 && !isFileMissing) {
    return convertRequestError(error);
  }

  logger.error({ error }, 'Request failed');
  if (isFileMissing) {
    return new ApiError(404, 'MEDIA_FILE_MISSING', 'The file is missing from the media volume');
  }
  if (isDatabaseUnavailable(error)) {
    return new ApiError(
      503,
      'DATABASE_UNAVAILABLE',
      'The database is unavailable; retry the request',
    );
  }
  return new ApiError(
    ...(RESPONSES_BY_ERROR_CODE[error.code] ?? [500, 'INTERNAL_ERROR', 'Internal server error']),
  );
}
