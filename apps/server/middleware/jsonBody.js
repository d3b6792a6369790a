import express from 'express';
import { TooLargeError } from '../lib/errors.js';
import { limitBodySize } from './bodyLimit.js';

const MAX_SIZE_BYTES = 64 * 1024;

function createTooLargeError() {
  return new TooLargeError(
    'BODY_TOO_LARGE',
    `Request body exceeds the limit of ${MAX_SIZE_BYTES / 1024} kB`,
  );
}

const parseJson = limitBodySize(
  express.json({ limit: MAX_SIZE_BYTES, type: () => true }),
  MAX_SIZE_BYTES,
  createTooLargeError,
);

/** Parses any body but a multipart form as JSON, so that a mislabelled one is never ignored. */
export function parseJsonBody(request, response, next) {
  if (request.is('multipart')) {
    next();
    return;
  }
  // A compressed body exceeds the limit only inside the parser.
  parseJson(request, response, (error) =>
    next(error?.type === 'entity.too.large' ? createTooLargeError() : error),
  );
}
