import { SignJWT } from 'jose';

const APPLE_URL = 'https://appleid.apple.com';

/** Well below the app's request timeout, because a sign-in or a deletion waits for the request. */
const REQUEST_TIMEOUT_MS = 5000;

/** Returns a client of Apple's token endpoints. `privateKey` is the team's Sign in with Apple key. */
export function createAppleTokenClient({ teamId, keyId, privateKey }) {
  function signClientSecret(clientId) {
    return new SignJWT({ iss: teamId, sub: clientId, aud: APPLE_URL })
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(privateKey);
  }

  async function postForm(path, clientId, fields) {
    const response = await fetch(APPLE_URL + path, {
      method: 'POST',
      body: new URLSearchParams({
        ...fields,
        client_id: clientId,
        client_secret: await signClientSecret(clientId),
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new Error(`POST ${path} returned status ${response.status}: ${await response.text()}`);
    }
    return response;
  }

  return {
    /** Returns the refresh token for the single-use authorization `code` of a sign-in. */
    async exchangeCode({ clientId, code }) {
      const fields = { grant_type: 'authorization_code', code };
      const response = await postForm('/auth/token', clientId, fields);
      return (await response.json()).refresh_token;
    },

    async revokeToken({ clientId, refreshToken }) {
      const fields = { token: refreshToken, token_type_hint: 'refresh_token' };
      await postForm('/auth/revoke', clientId, fields);
    },
  };
}
