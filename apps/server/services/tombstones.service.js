import { GoneError } from '../lib/errors.js';

/** Serializes the transactions that create or delete one record, whether or not its row exists. */
export async function lockRecordId(transaction, recordId) {
  await transaction.queryRows('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [recordId]);
}

export async function createTombstone(transaction, { userId, recordType, recordId }) {
  await transaction.queryRows(
    `INSERT INTO tombstones (user_id, record_type, record_id) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    [userId, recordType, recordId],
  );
}

/** Throws a `GoneError` when `userId` has deleted the record. */
export async function assertNotDeleted(transaction, { userId, recordType, recordId }) {
  const tombstone = await transaction.queryRow(
    'SELECT 1 FROM tombstones WHERE user_id = $1 AND record_type = $2 AND record_id = $3',
    [userId, recordType, recordId],
  );
  if (tombstone) {
    throw new GoneError(
      `${recordType.toUpperCase()}_DELETED`,
      `${recordType} ${recordId} was deleted`,
    );
  }
}
