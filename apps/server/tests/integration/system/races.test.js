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
 * Sends `route` while a transaction holds the lock that an account deletion takes on `userId`, and
 * continues that transaction with `callback` once the request waits for it.
 */
async function sendDuringDeletion(route, userId, callback) {
  let responsePromise;
  await server.database.runTransaction(async (transaction) => {
    await lockUser(transaction, userId);
    if (!responsePromise) {
      responsePromise = sendRequest(server, route);
      await waitForBlockedQuery();
    }
    await callback(transaction);
  });
  return responsePromise;
}

describe('during an account deletion', () => {
  test('closing an event of that player survives the deadlock', async () => {
    const response = await sendDuringDeletion(
      getRoute('PATCH /events/:id'),
      'player',
      (transaction) => lockEvent(transaction, EVENT_ID),
    );

    expect(response.status).toBe(200);
  });

  test("a write of that user's other phone is refused", async () => {
    const response = await sendDuringDeletion(getRoute('POST /courses'), 'owner', (transaction) =>
      transaction.queryRows(`DELETE FROM users WHERE id = 'owner'`),
    );

    expect(response).toMatchObject({ status: 409, code: 'REFERENCE_DELETED' });
  });
});

test('a name change locks its events in ID order, as an account deletion does', async () => {
  const { database } = server;
  await Promise.all(createRange(1, 8).map(() => sendRequest(server, getRoute('POST /events'))));
  const events = await database.queryRows('SELECT id FROM events ORDER BY id');
  let responsePromise;

  const lockableEvents = await database.runTransaction(async (transaction) => {
    await lockEvent(transaction, events[0].id);
    responsePromise = sendRequest(server, getRoute('PATCH /me'));
    await waitForBlockedQuery();
    return transaction.queryRows('SELECT id FROM events ORDER BY id FOR UPDATE SKIP LOCKED');
  });
  await responsePromise;

  expect(lockableEvents).toEqual(events);
});

test('every write of one user at the same time causes no server error', async () => {
  const writeRoutes = ROUTES.filter((route) => route.method !== 'GET');

  const responses = await Promise.all(writeRoutes.map((route) => sendRequest(server, route)));

  expect(writeRoutes.filter((route, index) => responses[index].status === 500)).toEqual([]);
});
