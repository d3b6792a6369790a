import { readdir } from 'node:fs/promises';
import { createAccountStandIns } from '@pipit/dev/standIns/accountStandIns.js';
import { describe, expect, onTestFinished, test } from 'vitest';
import { startWorker } from '../../../jobs/index.js';
import { enterStrokes, fetchRows, patchEventStatus } from '../../support/eventFactories.js';
import { createFinishedRound, createUser } from '../../support/factories.js';
import { setUpTestServer } from '../../support/testServer.js';
import { connectSocket } from '../../support/testSockets.js';
import { createUserWithData } from './factories.js';
import { createSocialUser, getRefusal, requestResetCode, WAIT_OPTIONS } from './requests.js';

const standIns = await createAccountStandIns();
const server = setUpTestServer(standIns.externalServices);

function deleteAccount(user, proof = { password: user.password }) {
  return user.api.delete('/me').send(proof);
}

/** Returns the names of all tables, in any schema, with a row that contains one of `texts`. */
async function findTablesContaining(texts) {
  const tables = await server.database.queryRows(
    `SELECT oid::regclass::text AS name FROM pg_class
     WHERE relkind IN ('r', 'p') AND NOT relispartition
       AND relnamespace::regnamespace::text NOT IN ('pg_catalog', 'information_schema')`,
  );
  const tableNames = [];
  for (const { name } of tables) {
    const content = JSON.stringify(await server.database.queryRows(`SELECT * FROM ${name}`));
    if (texts.some((text) => content.includes(text))) {
      tableNames.push(name);
    }
  }
  return tableNames;
}

function findCourse(courseId) {
  return server.database.queryRow('SELECT author_id AS "authorId" FROM courses WHERE id = $1', [
    courseId,
  ]);
}

describe('DELETE /me', () => {
  test('requires a password or an ID token', async () => {
    const response = await deleteAccount(await createUser(server), { provider: 'google' });

    expect(getRefusal(response)).toEqual([400, 'INVALID_INPUT']);
  });

  test('keeps the account after a wrong password', async () => {
    const user = await createUser(server);

    await deleteAccount(user, { password: 'wrong password' }).expect(403);

    expect((await user.api.get('/me')).status).toBe(200);
  });

  test('accepts a fresh ID token, and revokes the session', async () => {
    const user = await createSocialUser(server, standIns);

    await deleteAccount(user, await standIns.issueProof('google', { sub: user.sub })).expect(200);

    expect((await user.api.get('/me')).status).toBe(401);
  });

  test('refuses an ID token issued 15 minutes ago', async () => {
    const user = await createSocialUser(server, standIns);
    const iat = Math.floor(Date.now() / 1000) - 900;

    const response = await deleteAccount(
      user,
      await standIns.issueProof('google', { sub: user.sub, iat }),
    );

    expect(getRefusal(response)).toEqual([401, 'INVALID_ID_TOKEN']);
  });

  test("refuses another user's ID token", async () => {
    const { sub } = await createSocialUser(server, standIns);

    const response = await deleteAccount(
      await createUser(server),
      await standIns.issueProof('google', { sub }),
    );

    expect(getRefusal(response)).toEqual([403, 'WRONG_IDENTITY']);
  });

  test('disconnects sockets', async () => {
    const user = await createUser(server);
    const socket = await connectSocket(server, user);

    await deleteAccount(user);

    await expect.poll(() => socket.connected, WAIT_OPTIONS).toBe(false);
  });
});

describe("a deleted user's data", () => {
  test.each(['open', 'closed'])(
    'leaves no name, email or message while their event is %s',
    async (status) => {
      const { user, privateText, event } = await createUserWithData(server);
      const proof = await standIns.issueProof('google', { sub: privateText, email: user.email });
      await user.api
        .post('/me/identities')
        .send({ ...proof, reauthentication: { password: user.password } })
        .expect(200);
      await patchEventStatus(user, event, status).expect(200);

      await deleteAccount(user).expect(200);

      expect(await findTablesContaining([user.email, privateText])).toEqual([]);
    },
  );

  test('leaves their ID in no table once the worker has run', async () => {
    const { user, event } = await createUserWithData(server);
    await requestResetCode(server, standIns.inbox, user.email);
    await patchEventStatus(user, event, 'closed').expect(200);

    await deleteAccount(user).expect(200);

    onTestFinished((await startWorker(server.dependencies)).close);
    await expect.poll(() => findTablesContaining([user.id]), WAIT_OPTIONS).toEqual([]);
  });

  test('leaves no file', async () => {
    const { user } = await createUserWithData(server);
    const worker = await startWorker(server.dependencies);
    onTestFinished(worker.close);

    await deleteAccount(user).expect(200);

    const listPaths = async () =>
      (await readdir(server.config.mediaDirectory, { recursive: true })).join();
    await expect.poll(listPaths, WAIT_OPTIONS).not.toContain(user.id);
  });

  test('includes a course that nobody else uses', async () => {
    const user = await createUser(server);
    const { courseId } = await createFinishedRound(user);

    await deleteAccount(user);

    expect(await findCourse(courseId)).toBeNull();
  });

  test('excludes a course that another player uses, which loses its author', async () => {
    const { user, event } = await createUserWithData(server);

    await deleteAccount(user);

    expect(await findCourse(event.courseId)).toEqual({ authorId: null });
  });

  test('includes an authorless course of which they were the last player', async () => {
    const { user, event, member } = await createUserWithData(server);
    await deleteAccount(user);

    await deleteAccount(member);

    expect(await findCourse(event.courseId)).toBeNull();
  });
});

describe('the event of a deleted organizer', () => {
  test("still counts another player's scores", async () => {
    const { user, event, member, memberRound } = await createUserWithData(server);
    await deleteAccount(user).expect(200);

    await enterStrokes(member, memberRound, [5, 6]);

    expect(await fetchRows(member, event)).toMatchObject([{ userId: member.id, toPar: 3 }]);
  });
});
