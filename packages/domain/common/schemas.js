import { z } from 'zod';

const MIN_YEAR = 1970;
const MAX_YEAR = 2199;

/** With the `u` flag, the range matches only a surrogate that is not part of a pair. */
const LONE_SURROGATE_PATTERN = /[\uD800-\uDFFF]/u;

function isStorableText(text) {
  return !text.includes('\0') && !LONE_SURROGATE_PATTERN.test(text);
}

function isSupportedYear(isoText) {
  const year = Number(isoText.slice(0, 4));
  return year >= MIN_YEAR && year <= MAX_YEAR;
}

/** Returns whether this runtime knows `timeZone`. Hermes on iOS lacks some, such as Asia/Kolkata. */
export function isTimeZone(timeZone) {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}

/** Returns the number of Unicode code points in `text`, which is what PostgreSQL counts. */
export function countCharacters(text) {
  return Array.from(text).length;
}

/** Returns a schema for trimmed user text of `minLength` to `maxLength` characters. */
export function createTextSchema(maxLength, minLength = 1) {
  return z
    .string()
    .trim()
    .min(minLength)
    .refine(
      (text) => countCharacters(text) <= maxLength,
      `must have at most ${maxLength} characters`,
    )
    .refine(isStorableText, 'must not contain NUL characters or unpaired surrogates');
}

/** Returns whether `getValue` gives a different value for each of `items`. */
export function hasUniqueValues(items, getValue) {
  return new Set(items.map(getValue)).size === items.length;
}

const YEAR_MESSAGE = `year must be from ${MIN_YEAR} to ${MAX_YEAR}`;

export const idSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/, 'must be 1 to 64 letters, digits, underscores or hyphens');

export const idParamsSchema = z.object({ id: idSchema });

/** An ISO 8601 instant, normalized to UTC with milliseconds so that instants sort as text. */
export const instantSchema = z.iso
  .datetime({ offset: true })
  .refine(isSupportedYear, YEAR_MESSAGE)
  .transform((text) => new Date(text).toISOString());

export const dateSchema = z.iso.date().refine(isSupportedYear, YEAR_MESSAGE);

export const timeZoneSchema = z.string().max(64).refine(isTimeZone, 'must be an IANA time zone');

export const latitudeSchema = z.number().min(-90).max(90);

export const longitudeSchema = z.number().min(-180).max(180);
