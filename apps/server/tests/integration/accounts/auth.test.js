import { describe, expect, test } from 'vitest';
import { createUser } from '../../support/factories.js';
import { setUpTestServer } from '../../support/testServer.js';
import { connectSocket } from '../../support/testSockets.js';
import { postSignIn, WAIT_OPTIONS } from './requests.js';

const server = setUpTestServer();

function setSessionExpiry(user, interval) {
  return server.database.queryRows(
    'UPDATE sessions SET expires_at = now() + $2::interval WHERE user_id = $1',
    [user.id, interval],
  );
}

describe('POST /auth/register', () => {
  test('returns a token that opens the new account', async () => {
    const user = await createUser(server, { displayName: 'Mina Okafor' });

    const response = await user.api.get('/me');

    expect(response.body).toMatchObject({ id: user.id, displayName: 'Mina Okafor', units: 'yd' });
  });

  test('refuses an email that differs only in case and spaces', async () => {
    const user = await createUser(server);

    const response = await server.api.post('/auth/register').send({
      email: ` ${user.email.toUpperCase()} `,
      password: 'long enough',
      displayName: 'Second',
    });

    expect([response.status, response.body.error.code]).toEqual([409, 'EMAIL_TAKEN']);
  });

  test('registers 150 players from one IP address', async () => {
    const users = await Promise.all(Array.from({ length: 150 }, () => createUser(server)));

    expect(new Set(users.map((user) => user.id)).size).toBe(150);
  });

  test('names each invalid field', async () => {
    const response = await server.api
      .post('/auth/register')
      .send({ email: 'mina', password: 'short', displayName: 'Mina' })
      .expect(400);

    expect(Object.keys(response.body.error.fieldErrors)).toEqual(['email', 'password']);
  });
});

describe('POST /auth/email', () => {
  test('ignores case and surrounding spaces in the email', async () => {
    const user = await createUser(server);

    const response = await postSignIn(server, ` ${user.email.toUpperCase()}`, user.password);

    expect(response.body.user.id).toBe(user.id);
  });

  test('answers a wrong password and an unknown email alike', async () => {
    const user = await createUser(server);

    const wrongPassword = await postSignIn(server, user.email, 'wrong password').expect(401);
    const unknownEmail = await postSignIn(server, 'unknown@example.com', 'wrong password').expect(
      401,
    );

    expect(unknownEmail.body).toEqual(wrongPassword.body);
  });

  test('distinguishes passwords that differ after 72 bytes', async () => {
    const user = await createUser(server, { password: `${'a'.repeat(72)}1` });

    const response = await postSignIn(server, user.email, `${'a'.repeat(72)}2`);

    expect(response.status).toBe(401);
  });

  test('allows ten of twelve parallel wrong passwords for one email', async () => {
    const user = await createUser(server);

    const responses = await Promise.all(
      Array.from({ length: 12 }, () => postSignIn(server, user.email, 'wrong password')),
    );

    expect(responses.filter((response) => response.status === 429)).toHaveLength(2);
  });

  test('does not count successful sign-ins toward the limit', async () => {
    const user = await createUser(server);
    await Promise.all(
      Array.from({ length: 10 }, () => postSignIn(server, user.email, user.password)),
    );

    const response = await postSignIn(server, user.email, user.password);

    expect(response.status).toBe(200);
  });
});

describe('sessions', () => {
  test('sign-out revokes the token at once', async () => {
    const user = await createUser(server);

    await user.api.delete('/auth/session').expect(204);

    expect((await user.api.get('/me')).status).toBe(401);
  });

  test('sign-out disconnects the socket', async () => {
    const user = await createUser(server);
    const socket = await connectSocket(server, user);

    await user.api.delete('/auth/session');

    await expect.poll(() => socket.connected, WAIT_OPTIONS).toBe(false);
  });

  test('an expired token gets 401', async () => {
    const user = await createUser(server);
    await setSessionExpiry(user, '-1 second');

    expect((await user.api.get('/me')).status).toBe(401);
  });

  test('use extends a session to 90 days', async () => {
    const user = await createUser(server);
    await setSessionExpiry(user, '1 hour');

    await user.api.get('/me');

    const session = await server.database.queryRow(
      `SELECT expires_at > now() + interval '89 days' AS "isExtended" FROM sessions WHERE user_id = $1`,
      [user.id],
    );
    expect(session.isExtended).toBe(true);
  });

  test('the database does not hold the token', async () => {
    const user = await createUser(server);

    const sessions = await server.database.queryRows('SELECT * FROM sessions');

    expect(JSON.stringify(sessions)).not.toContain(user.token);
  });
});

describe('PATCH /me', () => {
  test('keeps the fields that the request omits', async () => {
    const user = await createUser(server);
    await user.api.patch('/me').send({ handicap: 12.4 });

    const response = await user.api.patch('/me').send({ units: 'm' });

    expect(response.body).toMatchObject({
      units: 'm',
      handicap: 12.4,
      displayName: user.displayName,
    });
  });

  test('clears the handicap with null', async () => {
    const user = await createUser(server);
    await user.api.patch('/me').send({ handicap: 12.4 });

    const response = await user.api.patch('/me').send({ handicap: null });

    expect(response.body.handicap).toBeNull();
  });
});
