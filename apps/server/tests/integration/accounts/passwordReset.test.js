import { createAccountStandIns } from '@pipit/dev/standIns/accountStandIns.js';
import { createRange } from '@pipit/domain/common';
import { afterEach, describe, expect, test, vi } from 'vitest';
import { createUser } from '../../support/factories.js';
import { setUpTestServer } from '../../support/testServer.js';
import { connectSocket } from '../../support/testSockets.js';
import {
  getRefusal,
  NEW_PASSWORD,
  postReset,
  postResetRequest,
  postSignIn,
  postSocialSignIn,
  requestResetCode,
  WAIT_OPTIONS,
} from './requests.js';

const { inbox, issueProof, externalServices } = await createAccountStandIns();
const server = setUpTestServer(externalServices);

afterEach(() => {
  vi.restoreAllMocks();
});

/** Returns a new user with their reset `code`, and a `wrongCode` that differs from it. */
async function createUserWithCode() {
  const user = await createUser(server);
  const code = await requestResetCode(server, inbox, user.email);
  return { ...user, code, wrongCode: code === '00000000' ? '11111111' : '00000000' };
}

function repeatRequest(requestCount, sendRequest) {
  return Promise.all(createRange(1, requestCount).map(sendRequest));
}

describe('POST /auth/password-reset', () => {
  test('answers a known and an unknown address alike', async () => {
    const user = await createUser(server);

    const known = await postResetRequest(server, user.email).expect(202);
    const unknown = await postResetRequest(server, 'unknown@example.com').expect(202);

    expect(unknown.text).toBe(known.text);
  });

  test('responds without waiting for the mail server', async () => {
    const { email } = await createUser(server);
    const sendMail = vi
      .spyOn(externalServices.mailer, 'sendMail')
      .mockReturnValue(new Promise(() => {}));

    await postResetRequest(server, email).expect(202);

    await expect
      .poll(() => sendMail, WAIT_OPTIONS)
      .toHaveBeenCalledWith(expect.objectContaining({ to: email }));
  });

  test('logs a mail failure instead of reporting it', async () => {
    const { email } = await createUser(server);
    vi.spyOn(externalServices.mailer, 'sendMail').mockRejectedValue(new Error('Relay denied'));

    await postResetRequest(server, email).expect(202);

    await expect.poll(() => server.logLines.join(''), WAIT_OPTIONS).toContain('Relay denied');
  });

  test('allows five requests for an address, also for an unknown one', async () => {
    await repeatRequest(5, () => postResetRequest(server, 'limited@example.com').expect(202));

    expect((await postResetRequest(server, 'limited@example.com')).status).toBe(429);
  });

  test('does not store the code', async () => {
    const { code } = await createUserWithCode();

    const resets = await server.database.queryRows('SELECT * FROM password_resets');

    expect(JSON.stringify(resets)).not.toContain(code);
  });
});

describe('POST /auth/password-reset/confirm', () => {
  test('returns a new session', async () => {
    const { id, email, code } = await createUserWithCode();

    const { token } = (await postReset(server, email, code)).body;

    expect((await server.api.get('/me').auth(token, { type: 'bearer' })).body.id).toBe(id);
  });

  test('replaces the old password', async () => {
    const { email, password, code } = await createUserWithCode();

    await postReset(server, email, code);

    expect((await postSignIn(server, email, password)).status).toBe(401);
  });

  test('revokes earlier sessions', async () => {
    const { api, email, code } = await createUserWithCode();

    await postReset(server, email, code);

    expect((await api.get('/me')).status).toBe(401);
  });

  test('disconnects sockets', async () => {
    const { token, email, code } = await createUserWithCode();
    const socket = await connectSocket(server, { token });

    await postReset(server, email, code);

    await expect.poll(() => socket.connected, WAIT_OPTIONS).toBe(false);
  });

  test('lifts the lock after failed sign-ins', async () => {
    const { email, code } = await createUserWithCode();
    await repeatRequest(11, () => postSignIn(server, email, 'wrong password'));

    await postReset(server, email, code);

    expect((await postSignIn(server, email, NEW_PASSWORD)).status).toBe(200);
  });

  test('accepts a code once, even in parallel requests', async () => {
    const { email, code } = await createUserWithCode();

    const responses = await repeatRequest(3, () => postReset(server, email, code));

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 400, 400]);
  });

  test('refuses an expired code', async () => {
    const { id, email, code } = await createUserWithCode();
    await server.database.queryRows(
      'UPDATE password_resets SET expires_at = now() WHERE user_id = $1',
      [id],
    );

    expect(getRefusal(await postReset(server, email, code))).toEqual([400, 'INVALID_RESET_CODE']);
  });

  test('refuses a code that a newer one replaced', async () => {
    const { email, code } = await createUserWithCode();
    await requestResetCode(server, inbox, email);

    expect((await postReset(server, email, code)).status).toBe(400);
  });

  test('refuses a code from before a password change', async () => {
    const { api, email, password, code } = await createUserWithCode();
    await api
      .put('/me/password')
      .send({ currentPassword: password, newPassword: 'changed password' });

    expect((await postReset(server, email, code)).status).toBe(400);
  });

  test('refuses the right code after five wrong ones', async () => {
    const { email, code, wrongCode } = await createUserWithCode();
    await repeatRequest(5, () => postReset(server, email, wrongCode).expect(400));

    expect((await postReset(server, email, code)).status).toBe(429);
  });

  test('gives a new code its own attempts', async () => {
    const { email, wrongCode } = await createUserWithCode();
    await repeatRequest(5, () => postReset(server, email, wrongCode));

    const newCode = await requestResetCode(server, inbox, email);

    expect((await postReset(server, email, newCode)).status).toBe(200);
  });

  test('answers a wrong code and an unknown address alike', async () => {
    const { email, wrongCode } = await createUserWithCode();

    const known = await postReset(server, email, wrongCode).expect(400);
    const unknown = await postReset(server, 'unknown@example.com', wrongCode).expect(400);

    expect(unknown.body).toEqual(known.body);
  });
});

describe('a linked identity after a reset', () => {
  async function resetLinkedAccount(user, identityEmail) {
    const proof = await issueProof('google', { sub: user.id, email: identityEmail });
    const reauthentication = { password: user.password };
    await user.api
      .post('/me/identities')
      .send({ ...proof, reauthentication })
      .expect(200);
    await postReset(server, user.email, user.code).expect(200);
    return proof;
  }

  test('no longer opens the account if it has another email', async () => {
    const user = await createUserWithCode();

    const proof = await resetLinkedAccount(user, 'someone.else@example.com');

    expect((await postSocialSignIn(server, proof)).body.user.id).not.toBe(user.id);
  });

  test("still opens the account if it has the account's email", async () => {
    const user = await createUserWithCode();

    const proof = await resetLinkedAccount(user, user.email);

    expect((await postSocialSignIn(server, proof)).body.user.id).toBe(user.id);
  });
});
