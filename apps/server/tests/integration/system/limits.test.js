import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { createRange } from '@pipit/domain/common';
import supertest from 'supertest';
import { describe, expect, test } from 'vitest';
import { TEMPORARY_MEDIA_PATH } from '../../../lib/mediaStore.js';
import { createUser, signInUser } from '../../../services/auth.service.js';
import {
  createOrganizedEvent,
  fetchRows,
  playEventRound,
  postMembership,
} from '../../support/eventFactories.js';
import { setUpTestServer } from '../../support/testServer.js';
import { waitUntil } from '../../support/testSockets.js';

const IMAGE_PART = '--b\r\nContent-Disposition: form-data; name="image"; filename="a"\r\n\r\n';

const server = setUpTestServer();

/** Creates a user without the cost of hashing a password, and returns their session token. */
async function createToken() {
  const userId = await createUser(server.database, { displayName: 'Player' });
  return (await signInUser(server.database, userId)).token;
}

/** Sends the start of a body, reads the error that answers it, and hangs up. */
async function sendUnfinishedBody({ path, headers, bodyStart }) {
  const upload = request(server.url + path, {
    method: 'PUT',
    headers: { ...headers, authorization: `Bearer ${await createToken()}` },
  });
  upload.write(bodyStart);
  const [response] = await once(upload, 'response');
  const { error } = await json(response);
  upload.destroy();
  return error;
}

describe('a body past its limit', () => {
  const jsonRequest = { path: '/rounds/id', bodyStart: '{'.padEnd(70_000) };
  const formRequest = {
    path: '/photo-cards/id',
    headers: { 'content-type': 'multipart/form-data; boundary=b' },
    bodyStart: IMAGE_PART.padEnd(16_000_000),
  };

  test.each([
    ['declared JSON', { ...jsonRequest, headers: { 'content-length': 1e9 } }, '64 kB'],
    ['chunked JSON', jsonRequest, '64 kB'],
    ['a chunked form', formRequest, '15 MB'],
  ])('is refused before it ends, for %s', async (description, options, limit) => {
    expect((await sendUnfinishedBody(options)).message).toContain(`limit of ${limit}`);
  });

  test('leaves no file when the client hangs up after the refusal', async () => {
    const directory = server.dependencies.mediaStore.resolvePath(TEMPORARY_MEDIA_PATH);

    await sendUnfinishedBody(formRequest);

    await waitUntil(async () => expect(await readdir(directory)).toEqual([]));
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
