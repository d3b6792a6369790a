import pino from 'pino';

/** Keeps the fields that cannot hold user data. A PostgreSQL error's `detail` quotes row values. */
function serializeError({ name, code, message, stack }) {
  return { name, code, message, stack };
}

/** Returns a JSON logger. Pass an error as `{ error }`. */
export function createLogger(level, destination = pino.destination({ sync: false })) {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
