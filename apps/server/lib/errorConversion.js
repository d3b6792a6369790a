import { isDatabaseUnavailable } from './database.js';
import { ApiError, TooLargeError, UnavailableError } from './errors.js';

const DISK_FULL_CODES = ['ENOSPC', 'EDQUOT'];

/** Returns the `ApiError` that reports `error` to an HTTP or socket client, and logs a server fault. */
export function convertToApiError(error, logger) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.type === 'entity.too.large') {
    return new TooLargeError(
      'BODY_TOO_LARGE',
      `Request body exceeds the limit of ${error.limit / 1024} kB`,
    );
  }
  // Express and its body parser set `status`. Their messages can quote the body, so none is relayed.
  if (error.status >= 400 && error.status < 500) {
    return new ApiError(
      error.status,
      'MALFORMED_REQUEST',
      `Request is malformed (${error.type ?? error.name})`,
    );
  }

  logger.error({ error }, 'Request failed');
  if (isDatabaseUnavailable(error)) {
    return new UnavailableError(
      'DATABASE_UNAVAILABLE',
      'The database is unavailable; retry the request',
    );
  }
  if (DISK_FULL_CODES.includes(error.code)) {
    return new UnavailableError(
      'MEDIA_STORAGE_FULL',
      'The media volume is full; nothing was stored',
    );
  }
  return new ApiError(500, 'INTERNAL_ERROR', 'Internal server error');
}
