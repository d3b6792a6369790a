import { hash } from 'node:crypto';
import { exportJWK, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createAppleProvider, createGoogleProvider } from '../../../lib/identityProviders.js';

const CLIENT_ID = 'app.pipit';
const NONCE = 'nonce';
const INVALID_TOKEN = { status: 401, code: 'INVALID_ID_TOKEN' };

const APPLE = {
  name: 'Apple',
  createProvider: createAppleProvider,
  issuer: 'https://appleid.apple.com',
  keysUrl: 'https://appleid.apple.com/auth/keys',
};
const GOOGLE = {
  name: 'Google',
  createProvider: createGoogleProvider,
  issuer: 'https://accounts.google.com',
  keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
};

const keyPair = await generateKeyPair('RS256');
const otherKeyPair = await generateKeyPair('RS256');
const publishedKeys = { keys: [{ ...(await exportJWK(keyPair.publicKey)), kid: 'published' }] };

beforeEach(() => {
  vi.stubGlobal(
    'fetch',
    vi.fn(async () => Response.json(publishedKeys)),
  );
});

afterEach(() => {
  vi.unstubAllGlobals();
});

function buildClaims({ issuer }, claims) {
  const exp = Math.floor(Date.now() / 1000) + 3600;
  return {
    iss: issuer,
    aud: CLIENT_ID,
    sub: 'subject',
    exp,
    nonce: hash('sha256', NONCE),
    ...claims,
  };
}

function signToken(claims, { key = keyPair.privateKey, kid = 'published' } = {}) {
  return new SignJWT(claims).setProtectedHeader({ alg: 'RS256', kid }).sign(key);
}

function verifyToken({ createProvider }, idToken, fields) {
  return createProvider([CLIENT_ID]).verifyIdToken({ idToken, nonce: NONCE, ...fields });
}

describe.each([APPLE, GOOGLE])('$name ID tokens', (provider) => {
  test('are verified with the published keys', async () => {
    const identity = await verifyToken(provider, await signToken(buildClaims(provider)));

    expect([identity.subject, fetch.mock.calls[0][0]]).toEqual(['subject', provider.keysUrl]);
  });

  test.each([
    ['another audience', { aud: 'another.app' }],
    ['another issuer', { iss: 'https://example.com' }],
    ['a past expiry', { exp: 1 }],
    ['no expiry', { exp: undefined }],
    ['no subject', { sub: undefined }],
  ])('are refused with %s', async (description, claims) => {
    const idToken = await signToken(buildClaims(provider, claims));

    await expect(verifyToken(provider, idToken)).rejects.toMatchObject(INVALID_TOKEN);
  });

  test.each([
    ['signed with another key', (claims) => signToken(claims, { key: otherKeyPair.privateKey })],
    ['signed with an unpublished key', (claims) => signToken(claims, { kid: 'unpublished' })],
    ['unsigned', (claims) => new UnsecuredJWT(claims).encode()],
    ['malformed', () => '\0.\0.\0'],
  ])('are refused when %s', async (description, createToken) => {
    const idToken = await createToken(buildClaims(provider));

    await expect(verifyToken(provider, idToken)).rejects.toMatchObject(INVALID_TOKEN);
  });

  test('get 503 while the keys are unreachable', async () => {
    fetch.mockRejectedValue(new TypeError('fetch failed'));
    const idToken = await signToken(buildClaims(provider));

    await expect(verifyToken(provider, idToken)).rejects.toMatchObject({ status: 503 });
  });
});

describe('provider differences', () => {
  test.each([undefined, 'another nonce', hash('sha256', NONCE)])(
    'Apple refuses the nonce %s',
    async (nonce) => {
      const idToken = await signToken(buildClaims(APPLE));

      await expect(verifyToken(APPLE, idToken, { nonce })).rejects.toMatchObject(INVALID_TOKEN);
    },
  );

  test.each([
    ['true', 'mina@example.com'],
    ['false', null],
  ])('Apple may send email_verified as the string "%s"', async (isVerified, expectedEmail) => {
    const claims = buildClaims(APPLE, { email: 'mina@example.com', email_verified: isVerified });

    expect((await verifyToken(APPLE, await signToken(claims))).email).toBe(expectedEmail);
  });

  test('Google needs no nonce', async () => {
    const idToken = await signToken(buildClaims(GOOGLE, { nonce: undefined }));

    expect((await verifyToken(GOOGLE, idToken, { nonce: undefined })).subject).toBe('subject');
  });
});
