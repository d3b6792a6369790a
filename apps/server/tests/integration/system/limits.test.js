import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { createRange } from '@pipit/domain/common';
import supertest from 'supertest';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createUser, signInUser } from '../../../services/auth.service.js';
import {
  createOrganizedEvent,
  fetchRows,
  playEventRound,
  postMembership,
} from '../../support/eventFactories.js';
import { setUpTestServer } from '../../support/testServer.js';

const FORM_HEADERS = { 'content-type': 'multipart/form-data; boundary=b' };
const JSON_HEADERS = { 'content-type': 'application/json' };
const IMAGE_PART = '--b\r\nContent-Disposition: form-data; name="image"; filename="a"\r\n\r\n';

const server = setUpTestServer();

/** Creates a user without the cost of hashing a password, and returns their session token. */
async function createToken() {
  const userId = await createUser(server.database, { displayName: 'Player' });
  return (await signInUser(server.database, userId)).token;
}

describe('a body past its limit is refused before it ends', () => {
  test.each([
    ['declared JSON', '/rounds/id', { ...JSON_HEADERS, 'content-length': 1e9 }, '{', '64 kB'],
    ['chunked JSON', '/rounds/id', JSON_HEADERS, '{'.padEnd(70_000), '64 kB'],
    ['a chunked form', '/photo-cards/id', FORM_HEADERS, IMAGE_PART.padEnd(16_000_000), '15 MB'],
  ])('for %s', async (description, path, headers, bodyStart, limit) => {
    const upload = request(server.url + path, {
      method: 'PUT',
      headers: { ...headers, authorization: `Bearer ${await createToken()}` },
    });
    onTestFinished(() => {
      upload.destroy();
    });

    upload.write(bodyStart);
    const [response] = await once(upload, 'response');

    expect((await json(response)).error.message).toContain(`limit of ${limit}`);
  });
});

test('150 players behind one IP address each mistype the event ID, join and score', async () => {
  const { organizer, event } = await createOrganizedEvent(server);
  async function enterPlayer() {
    const api = supertest.agent(server.url).auth(await createToken(), { type: 'bearer' });
    await postMembership({ api }, { id: 'UNKNOWN2' }).expect(404);
    await postMembership({ api }, event).expect(201);
    await playEventRound({ api }, event, [4]);
  }

  for (let playerCount = 0; playerCount < 150; playerCount += 10) {
    await Promise.all(createRange(1, 10).map(enterPlayer));
  }

  const rows = await fetchRows(organizer, event);
  expect(rows.filter((row) => row.playedHoleCount === 1)).toHaveLength(150);
});
