import { generateKeyPairSync } from 'node:crypto';
import { jwtVerify } from 'jose';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { createAppleTokenClient } from '../../../lib/appleTokenClient.js';

const clientId = 'app.pipit';
const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const client = createAppleTokenClient({ teamId: 'TEAM', keyId: 'KEY', privateKey });

beforeEach(() => {
  vi.stubGlobal(
    'fetch',
    vi.fn(async () => Response.json({ refresh_token: 'refresh' })),
  );
});

afterEach(() => {
  vi.unstubAllGlobals();
});

function getRequest() {
  const [url, { body }] = fetch.mock.lastCall;
  return { url, ...Object.fromEntries(body) };
}

describe('the Apple token client', () => {
  test('posts an authorization code to the token endpoint', async () => {
    await client.exchangeCode({ clientId, code: 'code' });

    expect(getRequest()).toMatchObject({
      url: 'https://appleid.apple.com/auth/token',
      client_id: clientId,
      grant_type: 'authorization_code',
      code: 'code',
    });
  });

  test('returns the refresh token of the response', async () => {
    expect(await client.exchangeCode({ clientId, code: 'code' })).toBe('refresh');
  });

  test('posts a refresh token to the revocation endpoint', async () => {
    fetch.mockResolvedValue(new Response());

    await client.revokeToken({ clientId, refreshToken: 'refresh' });

    expect(getRequest()).toMatchObject({
      url: 'https://appleid.apple.com/auth/revoke',
      client_id: clientId,
      token: 'refresh',
      token_type_hint: 'refresh_token',
    });
  });

  test("signs the client secret with the team's key", async () => {
    await client.exchangeCode({ clientId, code: 'code' });

    expect(await jwtVerify(getRequest().client_secret, publicKey)).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'KEY' },
      payload: { iss: 'TEAM', sub: clientId, aud: 'https://appleid.apple.com' },
    });
  });

  test("rejects with Apple's reason for a refusal", async () => {
    fetch.mockResolvedValue(Response.json({ error: 'invalid_client' }, { status: 400 }));

    await expect(client.exchangeCode({ clientId, code: 'code' })).rejects.toThrow('invalid_client');
  });
});
