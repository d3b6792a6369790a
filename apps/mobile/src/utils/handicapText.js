import { handicapSchema } from '@pipit/domain/rounds';
import { z } from 'zod';

/** Returns a handicap as golfers write it, where a negative value is a plus handicap: "+2.1". */
export function formatHandicap(handicap) {
  if (handicap === null) {
    return '';
  }
  return handicap < 0 ? `+${-handicap}` : String(handicap);
}

function parseHandicap(text) {
  const magnitude = Number(text.replace(',', '.'));
  return text.startsWith('+') ? 0 - magnitude : magnitude;
}

/** Parses a typed handicap, such as "12.4", "12,4" or "+2". Empty text is no handicap. */
export const handicapTextSchema = z
  .string()
  .trim()
  .regex(/^(\+?\d{1,2}([.,]\d?)?)?$/)
  .transform((text) => (text === '' ? null : parseHandicap(text)))
  .pipe(handicapSchema.nullable());
