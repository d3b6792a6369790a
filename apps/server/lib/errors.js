/* eslint-disable max-classes-per-file -- one small class for each HTTP status of the API */

/** An error whose `code` and `message` are safe to send to the client. */
export class ApiError extends Error {
  constructor(status, code, message, fieldErrors) {
    super(message);
    this.name = this.constructor.name;
    this.status = status;
    this.code = code;
    this.fieldErrors = fieldErrors;
  }

  /** Attributes the error to the request field `field`, and returns the error. */
  attachField(field) {
    this.fieldErrors = { [field]: [this.message] };
    return this;
  }

  toJSON() {
    return { code: this.code, message: this.message, fieldErrors: this.fieldErrors };
  }
}

export class ValidationError extends ApiError {
  /** `fieldErrors` maps each invalid field's path to its messages. */
  constructor(fieldErrors, code = 'INVALID_INPUT') {
    const descriptions = Object.entries(fieldErrors).map(
      ([field, [message]]) => `${field}: ${message}`,
    );
    super(400, code, descriptions.join('; '), fieldErrors);
  }
}

export class UnauthorizedError extends ApiError {
  constructor(code, message) {
    super(401, code, message);
  }
}

export class ForbiddenError extends ApiError {
  constructor(code, message) {
    super(403, code, message);
  }
}

export class NotFoundError extends ApiError {
  constructor(code, message) {
    super(404, code, message);
  }
}

export class ConflictError extends ApiError {
  constructor(code, message) {
    super(409, code, message);
  }
}

export class GoneError extends ApiError {
  constructor(code, message) {
    super(410, code, message);
  }
}

export class TooLargeError extends ApiError {
  constructor(code, message) {
    super(413, code, message);
  }
}

export class RateLimitError extends ApiError {
  constructor(message, retryAfterSeconds) {
    super(429, 'RATE_LIMITED', message);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

export class UnavailableError extends ApiError {
  constructor(code, message) {
    super(503, code, message);
  }
}
