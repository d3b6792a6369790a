import { enqueueMediaDeletion, getUserMediaPath } from '../lib/mediaStore.js';
import { reauthenticateUser } from './credentials.service.js';
import { lockUserEvents, removeUserFromEvents } from './events.account.service.js';
import { findAppleAuthorization, revokeAppleAuthorization } from './identities.apple.service.js';
import { lockUser } from './users.service.js';

/** Deletes the courses that deleted users added and that nobody uses any longer. */
async function deleteUnusedCourses(transaction) {
  await transaction.queryRows(
    `DELETE FROM courses
     WHERE is_user_added AND author_id IS NULL
       AND NOT EXISTS (SELECT FROM rounds WHERE course_id = courses.id)
       AND NOT EXISTS (SELECT FROM events WHERE course_id = courses.id)
       AND NOT EXISTS (SELECT FROM bookings WHERE course_id = courses.id)`,
  );
}

/**
 * Locks a user and their events in the order that other requests do: a name change updates the
 * user before it locks the events, and closing an event locks it before it refers to the user.
 */
async function lockAccount(transaction, userId) {
  await transaction.queryRows('SELECT 1 FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
  await lockUserEvents(transaction, userId);
  return lockUser(transaction, userId);
}

/** Deletes a user with all their rows and files, after `proof` reauthenticates them. */
export async function deleteUser(dependencies, userId, proof) {
  const { database, jobQueue, realtime } = dependencies;
  await reauthenticateUser(dependencies, userId, proof);
  const appleAuthorization = await findAppleAuthorization(database, userId);

  const deletion = await database.runTransaction(async (transaction) => {
    const user = await lockAccount(transaction, userId);
    const eventIds = await removeUserFromEvents(transaction, userId);
    // Every table of a user's own data cascades from this row.
    await transaction.queryRows('DELETE FROM users WHERE id = $1', [userId]);
    await deleteUnusedCourses(transaction);
    await enqueueMediaDeletion(jobQueue, transaction, [getUserMediaPath(userId)]);
    return { user, eventIds };
  });

  realtime.disconnectUser(userId);
  deletion.eventIds.forEach((eventId) => realtime.publishEventChange(eventId));
  await revokeAppleAuthorization(dependencies, appleAuthorization);
  return deletion.user;
}
