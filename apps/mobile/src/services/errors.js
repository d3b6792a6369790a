/**
 * A failure that `getErrorMessage` can explain to the user by its `code`. `status` is the HTTP
 * status of an API response, or null when the API did not answer.
 */
export class AppError extends Error {
  constructor(code, message, { status = null, fieldErrors = {}, cause } = {}) {
    super(message, { cause });
    this.name = 'AppError';
    this.code = code;
    this.status = status;
    this.fieldErrors = fieldErrors;
  }
}

/** Returns whether the API refused a request for a reason that an identical retry cannot change. */
export function isRefusal(error) {
  return error.status >= 400 && error.status < 500 && ![408, 429].includes(error.status);
}
