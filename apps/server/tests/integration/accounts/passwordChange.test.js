import { createRange } from '@pipit/domain/common';
import { describe, expect, test } from 'vitest';
import { createUser } from '../../support/factories.js';
import { setUpTestServer } from '../../support/testServer.js';
import { connectSocket } from '../../support/testSockets.js';
import { getRefusal, NEW_PASSWORD, postSignIn, WAIT_OPTIONS } from './requests.js';

const server = setUpTestServer();

function putPassword(user, currentPassword = user.password) {
  return user.api.put('/me/password').send({ currentPassword, newPassword: NEW_PASSWORD });
}

async function createOtherToken(user) {
  return (await postSignIn(server, user.email, user.password).expect(200)).body.token;
}

describe('PUT /me/password', () => {
  test('sets the new password', async () => {
    const user = await createUser(server);

    await putPassword(user).expect(204);

    expect((await postSignIn(server, user.email, NEW_PASSWORD)).status).toBe(200);
  });

  test('keeps the session that made the request', async () => {
    const user = await createUser(server);

    await putPassword(user).expect(204);

    expect((await user.api.get('/me')).status).toBe(200);
  });

  test('revokes the other sessions', async () => {
    const user = await createUser(server);
    const otherToken = await createOtherToken(user);

    await putPassword(user);

    expect((await server.api.get('/me').auth(otherToken, { type: 'bearer' })).status).toBe(401);
  });

  test('disconnects the sockets of other sessions', async () => {
    const user = await createUser(server);
    const socket = await connectSocket(server, { token: await createOtherToken(user) });

    await putPassword(user);

    await expect.poll(() => socket.connected, WAIT_OPTIONS).toBe(false);
  });

  test('refuses a wrong password with a code that does not sign the app out', async () => {
    const response = await putPassword(await createUser(server), 'wrong password');

    expect(getRefusal(response)).toEqual([403, 'WRONG_PASSWORD']);
  });

  test('refuses the right password after ten wrong ones', async () => {
    const user = await createUser(server);
    await Promise.all(createRange(1, 10).map(() => putPassword(user, 'wrong password')));

    expect((await putPassword(user)).status).toBe(429);
  });
});
