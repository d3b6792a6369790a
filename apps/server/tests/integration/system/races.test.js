import { createRange } from '@pipit/domain/common';
import { describe, expect, test } from 'vitest';
import { lockEvent } from '../../../services/events.read.service.js';
import { lockUser } from '../../../services/users.service.js';
import { waitUntil } from '../../support/testSockets.js';
import { setUpFixtureServer } from './fixtures.js';
import { sendRequest } from './requests.js';
import { getRoute, ROUTES } from './routeTable.js';
import { EVENT_ID } from './samples.js';

const server = setUpFixtureServer();

function waitForBlockedQuery() {
  return waitUntil(async () => {
    const blockedQueries = await server.database.queryRows(
      `SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    expect(blockedQueries).not.toEqual([]);
  });
}

/**
 * Calls `takeLock` in a transaction, sends the request of `routeName`, and calls
 * `continueTransaction` once that request waits for the lock. Resolves to the response.
 */
async function sendDuringTransaction(routeName, takeLock, continueTransaction) {
  let responsePromise;
  await server.database.runTransaction(async (transaction) => {
    await takeLock(transaction);
    // This callback runs again if PostgreSQL rolls it back after a deadlock.
    if (!responsePromise) {
      responsePromise = sendRequest(server, getRoute(routeName));
      await waitForBlockedQuery();
    }
    await continueTransaction(transaction);
  });
  return responsePromise;
}

const lockOwner = (transaction) => lockUser(transaction, 'owner');
const lockOwnerEvent = (transaction) => lockEvent(transaction, EVENT_ID);

test('both transactions of a deadlock succeed', async () => {
  const response = await sendDuringTransaction('PATCH /events/:id', lockOwner, lockOwnerEvent);

  expect(response.status).toBe(200);
});

test('a write that races the deletion of its user is refused', async () => {
  const response = await sendDuringTransaction('POST /courses', lockOwner, (transaction) =>
    transaction.queryRows(`DELETE FROM users WHERE id = 'owner'`),
  );

  expect(response).toMatchObject({ status: 409, code: 'REFERENCE_DELETED' });
});

describe('while it waits for the lock of an event', () => {
  test('an account deletion lets the holder refer to the user', async () => {
    await sendDuringTransaction('DELETE /me', lockOwnerEvent, async (transaction) => {
      const lockableUser = await transaction.queryRow(
        `SELECT id FROM users WHERE id = 'owner' FOR KEY SHARE SKIP LOCKED`,
      );

      expect(lockableUser).toEqual({ id: 'owner' });
    });
  });

  test('a name change holds no lock of an event with a later ID', async () => {
    await Promise.all(createRange(1, 8).map(() => sendRequest(server, getRoute('POST /events'))));
    const events = await server.database.queryRows('SELECT id FROM events ORDER BY id');
    const lockFirstEvent = (transaction) => lockEvent(transaction, events[0].id);

    await sendDuringTransaction('PATCH /me', lockFirstEvent, async (transaction) => {
      const lockableEvents = await transaction.queryRows(
        'SELECT id FROM events ORDER BY id FOR UPDATE SKIP LOCKED',
      );

      expect(lockableEvents).toEqual(events);
    });
  });
});

test('every write of one user at the same time causes no server error', async () => {
  const writeRoutes = ROUTES.filter((route) => route.method !== 'GET');

  const responses = await Promise.all(writeRoutes.map((route) => sendRequest(server, route)));

  expect(writeRoutes.filter((route, index) => responses[index].status === 500)).toEqual([]);
});
