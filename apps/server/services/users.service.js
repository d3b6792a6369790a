import { UnauthorizedError } from '../lib/errors.js';

const USER_COLUMNS = `
  id, email, display_name AS "displayName", units, handicap,
  password_hash IS NOT NULL AS "hasPassword", created_at AS "createdAt"`;

export async function getUser({ database }, userId) {
  const user = await database.queryRow(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [userId]);
  if (!user) {
    throw new UnauthorizedError('UNAUTHENTICATED', `User ${userId} was deleted`);
  }
  return user;
}

/** Returns a user as `getUser` does. Until `transaction` ends, no new row can refer to the user. */
export async function lockUser(transaction, userId) {
  await transaction.queryRows('SELECT 1 FROM users WHERE id = $1 FOR UPDATE', [userId]);
  return getUser({ database: transaction }, userId);
}

/** Applies the fields that `changes` has. A null `handicap` clears it. */
export async function updateUser({ database }, userId, changes) {
  await database.queryRows(
    `UPDATE users
     SET display_name = coalesce($2, display_name),
         units = coalesce($3, units),
         handicap = CASE WHEN $4 THEN $5 ELSE handicap END
     WHERE id = $1`,
    [userId, changes.displayName, changes.units, changes.handicap !== undefined, changes.handicap],
  );
  return getUser({ database }, userId);
}
