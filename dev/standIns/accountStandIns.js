import { createIdentityProvider } from '@pipit/server/lib/identityProviders.js';
import { generateToken, hashToken } from '@pipit/server/lib/secrets.js';
import { Router } from 'express';
import { generateKeyPair, SignJWT } from 'jose';

const ALGORITHM = 'ES256';
const CLIENT_ID = 'pipit-dev';
const TOKEN_LIFETIME_SECONDS = 3600;

function getIssuer(provider) {
  return `https://${provider}.pipit.test`;
}

/**
 * Returns a mailer that keeps its messages in `inbox`, newest first, and identity providers that
 * accept the ID tokens of `issueProof`. Their signing key exists only in this process.
 */
export async function createAccountStandIns() {
  const { publicKey, privateKey } = await generateKeyPair(ALGORITHM);
  const inbox = [];

  const createProvider = (provider) =>
    createIdentityProvider({
      issuers: [getIssuer(provider)],
      clientIds: [CLIENT_ID],
      keySet: async () => publicKey,
      algorithm: ALGORITHM,
      requiresNonce: provider === 'apple',
    });

  async function sendMail(message) {
    inbox.unshift({ id: inbox.length + 1, ...message });
  }

  /** Returns the `{ provider, idToken, nonce }` that a sign-in with `claims` gives the app. */
  async function issueProof(provider, claims) {
    const nonce = generateToken();
    const nowSeconds = Math.floor(Date.now() / 1000);
    const idToken = await new SignJWT({
      iss: getIssuer(provider),
      aud: CLIENT_ID,
      iat: nowSeconds,
      exp: nowSeconds + TOKEN_LIFETIME_SECONDS,
      nonce: hashToken(nonce),
      email_verified: true,
      ...claims,
    })
      .setProtectedHeader({ alg: ALGORITHM })
      .sign(privateKey);
    return { provider, idToken, nonce };
  }

  return {
    inbox,
    issueProof,
    externalServices: {
      mailer: { sendMail },
      identityProviders: { apple: createProvider('apple'), google: createProvider('google') },
    },
    createRouter: () =>
      Router()
        .get('/inbox', (request, response) => response.json(inbox))
        .post('/id-tokens/:provider', async (request, response) =>
          response.json(await issueProof(request.params.provider, request.body)),
        ),
  };
}
