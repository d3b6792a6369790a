import { createAccountStandIns } from '@pipit/dev/standIns/accountStandIns.js';
import { nanoid } from 'nanoid';
import supertest from 'supertest';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createUser } from '../../support/factories.js';
import { setUpTestServer } from '../../support/testServer.js';
import { postReset, postSocialSignIn, requestResetCode } from './requests.js';

const standIns = await createAccountStandIns();
const appleTokenClient = { exchangeCode: vi.fn(), revokeToken: vi.fn() };
const server = setUpTestServer({ ...standIns.externalServices, appleTokenClient });

beforeEach(() => {
  appleTokenClient.exchangeCode.mockImplementation(async ({ code }) => `token-for-${code}`);
  appleTokenClient.revokeToken.mockReset().mockResolvedValue();
});

async function issueProof(sub, authorizationCode) {
  return { ...(await standIns.issueProof('apple', { sub })), authorizationCode };
}

/** Signs in with Apple, and returns the function that deletes that account. */
async function signInWithApple(authorizationCode, sub = nanoid()) {
  const proof = await issueProof(sub, authorizationCode);
  const { body } = await postSocialSignIn(server, proof).expect(200);
  return () => supertest(server.url).delete('/me').auth(body.token, { type: 'bearer' }).send(proof);
}

async function createLinkedUser(authorizationCode) {
  const user = await createUser(server);
  const proof = await issueProof(nanoid(), authorizationCode);
  const reauthentication = { password: user.password };
  await user.api
    .post('/me/identities')
    .send({ ...proof, reauthentication })
    .expect(200);
  return user;
}

function listRevokedTokens() {
  return appleTokenClient.revokeToken.mock.calls.map(([{ refreshToken }]) => refreshToken);
}

describe('an Apple authorization', () => {
  test('is revoked, for the client that received it, when the account is deleted', async () => {
    const deleteAccount = await signInWithApple('first');

    await deleteAccount().expect(200);

    expect(appleTokenClient.revokeToken.mock.calls).toEqual([
      [{ clientId: 'pipit-dev', refreshToken: 'token-for-first' }],
    ]);
  });

  test('is revoked when the account is deleted with its password', async () => {
    const user = await createLinkedUser('link');

    await user.api.delete('/me').send({ password: user.password }).expect(200);

    expect(listRevokedTokens()).toEqual(['token-for-link']);
  });

  test('is revoked when Apple is unlinked', async () => {
    const user = await createLinkedUser('link');

    await user.api.delete('/me/identities/apple').expect(204);

    expect(listRevokedTokens()).toEqual(['token-for-link']);
  });

  test('is revoked when a password reset unlinks Apple', async () => {
    const { email } = await createLinkedUser('link');

    await postReset(server, email, await requestResetCode(server, standIns.inbox, email)).expect(
      200,
    );

    expect(listRevokedTokens()).toEqual(['token-for-link']);
  });

  test('stays when Google is unlinked', async () => {
    const user = await createLinkedUser('link');

    await user.api.delete('/me/identities/google').expect(204);

    expect(listRevokedTokens()).toEqual([]);
  });

  test('is stored at the next sign-in if Apple failed at the first', async () => {
    const sub = nanoid();
    appleTokenClient.exchangeCode.mockRejectedValueOnce(new Error('timeout'));
    await signInWithApple('first', sub);
    const deleteAccount = await signInWithApple('second', sub);

    await deleteAccount().expect(200);

    expect(listRevokedTokens()).toEqual(['token-for-second']);
  });

  test('does not prevent the deletion when Apple fails', async () => {
    const deleteAccount = await signInWithApple('first');
    appleTokenClient.revokeToken.mockRejectedValue(new Error('timeout'));

    expect((await deleteAccount()).status).toBe(200);
  });

  test('is left out of the export', async () => {
    const user = await createLinkedUser('link');

    expect((await user.api.get('/me/export').expect(200)).text).not.toContain('token-for-link');
  });
});
