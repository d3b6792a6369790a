import { createAccountStandIns } from '@pipit/dev/standIns/accountStandIns.js';
import { nanoid } from 'nanoid';
import { describe, expect, test } from 'vitest';
import { createUser } from '../../support/factories.js';
import { setUpTestServer } from '../../support/testServer.js';
import { createSocialUser, getRefusal, postSocialSignIn } from './requests.js';

const standIns = await createAccountStandIns();
const server = setUpTestServer(standIns.externalServices);

function issueProof(claims, provider = 'google') {
  return standIns.issueProof(provider, { sub: nanoid(), ...claims });
}

function postLink(user, proof, reauthentication = { password: user.password }) {
  return user.api.post('/me/identities').send({ ...proof, reauthentication });
}

async function listProviders(user) {
  return (await user.api.get('/me/identities')).body.items.map((identity) => identity.provider);
}

describe('POST /auth/social', () => {
  test('creates an account with the name in the token', async () => {
    const { body } = await postSocialSignIn(server, await issueProof({ name: 'Inês Duarte' }));

    expect(body.user).toMatchObject({ displayName: 'Inês Duarte', hasPassword: false });
  });

  test('takes the name from the request when the token has none', async () => {
    const proof = await issueProof({}, 'apple');

    const { body } = await postSocialSignIn(server, { ...proof, displayName: 'Owen Pryce' });

    expect(body.user.displayName).toBe('Owen Pryce');
  });

  test('replaces a name that cannot be stored', async () => {
    const { body } = await postSocialSignIn(server, await issueProof({ name: 'NUL\0' }));

    expect(body.user.displayName).toBe('Golfer');
  });

  test('opens one account for parallel first sign-ins', async () => {
    const proof = await issueProof();

    const responses = await Promise.all(
      [1, 2, 3].map(() => postSocialSignIn(server, proof).expect(200)),
    );

    expect(new Set(responses.map(({ body }) => body.user.id)).size).toBe(1);
  });

  test('does not merge into the account that has the same email', async () => {
    const user = await createUser(server);

    const response = await postSocialSignIn(
      server,
      await issueProof({ email: user.email.toUpperCase() }),
    );

    expect(getRefusal(response)).toEqual([409, 'LINK_REQUIRED']);
  });

  test('ignores an email that the provider has not verified', async () => {
    const user = await createUser(server);
    const proof = await issueProof({ email: user.email, email_verified: false });

    const { body } = await postSocialSignIn(server, proof).expect(200);

    expect(body.user.id).not.toBe(user.id);
  });

  test('refuses a forged token', async () => {
    const otherStandIns = await createAccountStandIns();

    const response = await postSocialSignIn(
      server,
      await otherStandIns.issueProof('google', { sub: 'a' }),
    );

    expect(getRefusal(response)).toEqual([401, 'INVALID_ID_TOKEN']);
  });

  test.each([{ provider: 'constructor' }, { idToken: 7 }, { nonce: {} }])(
    'refuses %j with 400',
    async (fields) => {
      const response = await postSocialSignIn(server, { ...(await issueProof()), ...fields });

      expect(getRefusal(response)).toEqual([400, 'INVALID_INPUT']);
    },
  );
});

describe('POST /me/identities', () => {
  test('lets the identity sign in to the account', async () => {
    const user = await createUser(server);
    const proof = await issueProof({ email: user.email });
    await postLink(user, proof).expect(200);

    const { body } = await postSocialSignIn(server, proof);

    expect(body.user.id).toBe(user.id);
  });

  test('accepts a repeated request', async () => {
    const user = await createUser(server);
    const proof = await issueProof({ email: 'ines@example.com' });
    await postLink(user, proof);

    const { body } = await postLink(user, proof);

    expect(body).toMatchObject({ provider: 'google', email: 'ines@example.com' });
  });

  test('refuses a session that lacks the password', async () => {
    const user = await createUser(server);

    const response = await postLink(user, await issueProof(), { password: 'wrong password' });

    expect(getRefusal(response)).toEqual([403, 'WRONG_PASSWORD']);
  });

  test("refuses another account's identity", async () => {
    const { sub } = await createSocialUser(server, standIns);

    const response = await postLink(await createUser(server), await issueProof({ sub }));

    expect(getRefusal(response)).toEqual([409, 'IDENTITY_TAKEN']);
  });

  test('refuses a second identity of one provider', async () => {
    const user = await createUser(server);
    await postLink(user, await issueProof());

    const response = await postLink(user, await issueProof());

    expect(getRefusal(response)).toEqual([409, 'PROVIDER_ALREADY_LINKED']);
  });
});

describe('DELETE /me/identities/:provider', () => {
  test('unlinks from an account that has a password', async () => {
    const user = await createUser(server);
    await postLink(user, await issueProof()).expect(200);

    await user.api.delete('/me/identities/google').expect(204);

    expect(await listProviders(user)).toEqual([]);
  });

  test('refuses to remove the only way to sign in', async () => {
    const user = await createSocialUser(server, standIns);

    const response = await user.api.delete('/me/identities/google');

    expect(getRefusal(response)).toEqual([409, 'LAST_SIGN_IN_METHOD']);
  });

  test('keeps one identity when both are unlinked in parallel', async () => {
    const user = await createSocialUser(server, standIns);
    const reauthentication = await issueProof({ sub: user.sub });
    await postLink(user, await issueProof({}, 'apple'), reauthentication).expect(200);

    await Promise.all(
      ['apple', 'google'].map((provider) => user.api.delete(`/me/identities/${provider}`)),
    );

    expect(await listProviders(user)).toHaveLength(1);
  });
});
