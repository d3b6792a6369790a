import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import bcrypt from 'bcrypt';
import { beforeAll, beforeEach, expect, vi } from 'vitest';
import { hashPassword, hashToken } from '../../../lib/secrets.js';
import { getSwingMediaPaths } from '../../../services/swings.media.service.js';
import {
  getStillFileName,
  RENDITION_FILE_NAME,
  SKELETON_FILE_NAME,
} from '../../../swing-analysis/mediaFiles.js';
import { STARTED_AT } from '../../support/factories.js';
import { setUpTestServer } from '../../support/testServer.js';
import { sendRequest } from './requests.js';
import { getRoute } from './routeTable.js';
import { BARCODE, COURSE, EVENT_ID, EXTERNAL_SERVICES, SECRETS, TOKENS } from './samples.js';

const MIN_BCRYPT_COST = 4;

/** Returns every stored row, except rate limit counters, as sorted lines of text. */
export async function listStoredRows({ database }) {
  const { sql } = await database.queryRow(
    `SELECT string_agg(format('SELECT %L || t::text AS line FROM %1$I t', tablename), ' UNION ALL ') AS sql
     FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'rate_limits'`,
  );
  return (await database.queryRows(sql)).map((row) => row.line).sort();
}

async function createRecord(server, routeName, changes) {
  const route = getRoute(routeName);
  const { code } = await sendRequest(server, { ...route, body: { ...route.body, ...changes } });
  expect(code, routeName).toBeUndefined();
}

async function writeMediaFile({ dependencies: { mediaStore } }, mediaPath) {
  await mediaStore.createDirectory(path.dirname(mediaPath));
  await writeFile(mediaStore.resolvePath(mediaPath), 'owner-media');
}

async function insertUsers({ database }) {
  await database.queryRows(
    `INSERT INTO users (id, display_name, email, password_hash)
     SELECT id, id, id || '@example.com', $2 FROM unnest($1::text[]) AS id`,
    [[...Object.keys(TOKENS), 'opponent'], await hashPassword(SECRETS.password)],
  );
  await database.queryRows(
    `INSERT INTO sessions (user_id, token_hash, expires_at)
     SELECT *, 'infinity' FROM unnest($1::text[], $2::text[])`,
    [Object.keys(TOKENS), Object.values(TOKENS).map(hashToken)],
  );
  await database.queryRows(`INSERT INTO password_resets VALUES ('owner', $1, 'infinity')`, [
    await hashPassword(SECRETS.resetCode),
  ]);
}

async function createCourse(server) {
  const videoPath = 'courses/owner-course/hole.mp4';
  await createRecord(server, 'POST /courses', { id: 'owner-course', lat: null, lng: null });
  await server.database.queryRows(
    `WITH course AS (UPDATE courses SET has_map = true, has_checkin = true),
          hole AS (UPDATE course_holes SET video_path = $1)
     INSERT INTO checkin_keys VALUES ('owner-course', $2)`,
    [videoPath, hashToken(SECRETS.checkinKey)],
  );
  await writeMediaFile(server, videoPath);
}

async function insertEvent({ database }) {
  await database.queryRows(
    `INSERT INTO events (id, name, date, course_id, organizer_id, hole_count, holes)
     VALUES ($1, 'owner-cup', '2027-06-12', 'owner-course', 'owner', 9, $2)`,
    [EVENT_ID, JSON.stringify(COURSE.holes)],
  );
  await database.queryRows(
    `INSERT INTO event_members (event_id, user_id, role)
     VALUES ($1, 'owner', 'player'), ($1, 'player', 'player'), ($1, 'opponent', 'player'),
            ($1, 'gallery', 'gallery')`,
    [EVENT_ID],
  );
}

async function insertSwing(server) {
  await server.database.queryRows(
    `INSERT INTO swings (id, user_id, status, video) VALUES ('owner-swing', 'owner', 'done', '{}')`,
  );
  const { result } = getSwingMediaPaths('owner', 'owner-swing');
  for (const fileName of [RENDITION_FILE_NAME, SKELETON_FILE_NAME, getStillFileName('top')]) {
    await writeMediaFile(server, `${result}/${fileName}`);
  }
}

async function resetFixtures(server) {
  for (const tableName of ['events', 'users', 'courses']) {
    await server.database.queryRows(`DELETE FROM ${tableName}`);
  }
  await insertUsers(server);
  await createCourse(server);
  await insertEvent(server);
  await insertSwing(server);
  await createRecord(server, 'PUT /bookings/:id');
  await server.database.queryRows('UPDATE bookings SET barcode = $1', [BARCODE]);
  await createRecord(server, 'PUT /rounds/:id', { eventId: EVENT_ID });
  await createRecord(server, 'PUT /clubs/:id');
  await Promise.all([
    createRecord(server, 'PUT /shots/:id'),
    createRecord(server, 'PUT /photo-cards/:id'),
    createRecord(server, 'PUT /booking-link', { login: 'owner-login' }),
    createRecord(server, 'POST /events/:id/messages', { id: 'owner-message' }),
  ]);
}

/**
 * Runs a test server on which each test starts with the records that `ROUTES` refers to: the user
 * "owner" has one of each kind, and organizes an event that "nonmember" is not a member of.
 */
export function setUpFixtureServer() {
  const server = setUpTestServer(EXTERNAL_SERVICES);

  beforeAll(() => {
    vi.spyOn(bcrypt, 'hash').mockImplementation((data) => bcrypt.hashSync(data, MIN_BCRYPT_COST));
    vi.useFakeTimers({ now: new Date(STARTED_AT), toFake: ['Date'] });
  });

  beforeEach(async () => {
    await server.database.queryRows('DELETE FROM rate_limits');
    if (!isDeepStrictEqual(await listStoredRows(server), server.fixtureRows)) {
      await resetFixtures(server);
      server.fixtureRows = await listStoredRows(server);
    }
  });

  return server;
}
