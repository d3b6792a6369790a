import {
  createTextSchema,
  hasUniqueValues,
  idSchema,
  instantSchema,
  timeZoneSchema,
} from '@pipit/domain/common';
import pTimeout from 'p-timeout';
import { z } from 'zod';
import { ConflictError, UnavailableError } from '../lib/errors.js';

// The only caller of `dependencies.bookingProvider`. docs/booking-providers.md has the interface.

/** Shorter than the app's request timeout, so that the app learns which side failed. */
const DEFAULT_TIMEOUT_MS = 10_000;
const MAX_BOOKING_COUNT = 200;
const MAX_PLAYER_COUNT = 200;

const accountSchema = z.object({
  accountName: createTextSchema(254),
  accessToken: createTextSchema(8192),
});

const bookingSchema = z.object({
  externalRef: createTextSchema(200),
  courseId: idSchema.nullable(),
  teeTime: instantSchema,
  timeZone: timeZoneSchema.optional(),
  players: z.int().min(1).max(MAX_PLAYER_COUNT),
});

/** A method returns null when the vendor refuses the credentials. */
const RESULT_SCHEMAS = {
  link: accountSchema.nullable(),
  list: z
    .array(z.unknown())
    .max(MAX_BOOKING_COUNT)
    .pipe(z.array(bookingSchema))
    .refine(
      (bookings) => hasUniqueValues(bookings, (booking) => booking.externalRef),
      'must not repeat an externalRef',
    )
    .nullable(),
};

/** Returns a loggable description of `error`. A vendor's message is omitted, as it can quote a secret. */
function describeFailure(error) {
  return error instanceof z.ZodError
    ? { invalidResult: z.prettifyError(error) }
    : { name: error?.name, code: error?.code };
}

/** Returns the validated result of the provider's `methodName`, or throws 503 if it fails or times out. */
export async function callProvider({ bookingProvider, logger }, methodName, input) {
  if (!bookingProvider) {
    throw new ConflictError('BOOKING_PROVIDER_NOT_CONFIGURED', 'No booking provider is configured');
  }

  const controller = new AbortController();
  try {
    const result = await pTimeout(
      Promise.resolve(bookingProvider[methodName]({ ...input, signal: controller.signal })),
      { milliseconds: bookingProvider.timeoutMs ?? DEFAULT_TIMEOUT_MS },
    );
    return RESULT_SCHEMAS[methodName].parse(result);
  } catch (error) {
    controller.abort();
    logger.warn({ methodName, failure: describeFailure(error) }, 'Booking provider failed');
    throw new UnavailableError(
      'BOOKING_PROVIDER_UNAVAILABLE',
      `The booking provider's ${methodName}() failed, timed out or returned invalid data`,
    );
  }
}
