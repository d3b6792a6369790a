import { idSchema, instantSchema } from '@pipit/domain/common';
import { z } from 'zod';

/** Returns a schema for an optional `cursor` query parameter that encodes `valueSchemas`. */
export function createCursorSchema(...valueSchemas) {
  return z
    .base64url()
    .transform((cursor) => Buffer.from(cursor, 'base64url').toString().split('|'))
    .pipe(z.tuple(valueSchemas))
    .optional();
}

/** The query of a list that is ordered by an instant and an ID. */
export const historyQuerySchema = z.object({ cursor: createCursorSchema(instantSchema, idSchema) });

/** Returns `{ items, nextCursor }` from `rows`, which were selected with `LIMIT pageSize + 1`. */
export function buildPage(rows, pageSize, getCursorValues) {
  const items = rows.slice(0, pageSize);
  if (rows.length <= pageSize) {
    return { items, nextCursor: null };
  }

  return {
    items,
    nextCursor: Buffer.from(getCursorValues(items.at(-1)).join('|')).toString('base64url'),
  };
}
