import { emailSchema, suggestedNameSchema } from '@pipit/domain/accounts';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { UnauthorizedError, UnavailableError } from './errors.js';
import { hashToken } from './secrets.js';

const CLOCK_TOLERANCE_SECONDS = 30;

function throwInvalidToken(reason) {
  throw new UnauthorizedError('INVALID_ID_TOKEN', `idToken is invalid: ${reason}`);
}

/** A token that names no single published key is invalid. Any other failure is the provider's. */
function throwKeySetError(error) {
  if (
    error instanceof errors.JWKSNoMatchingKey ||
    error instanceof errors.JWKSMultipleMatchingKeys
  ) {
    throw error;
  }
  throw new UnavailableError(
    'IDENTITY_PROVIDER_UNAVAILABLE',
    `The signing keys of provider are unavailable: ${error.message}`,
  );
}

/** Returns a verifier of the OpenID Connect ID tokens that `issuers` issue to `clientIds`. */
export function createIdentityProvider({ issuers, clientIds, keySet, algorithm, requiresNonce }) {
  const getKey = (header) => keySet(header).catch(throwKeySetError);

  /** Returns `{ subject, clientId, email, displayName }`. An unverified `email` is null. */
  async function verifyIdToken({ idToken, nonce, maxAgeSeconds }) {
    const { payload } = await jwtVerify(idToken, getKey, {
      algorithms: [algorithm],
      issuer: issuers,
      audience: clientIds,
      requiredClaims: ['sub', 'exp'],
      maxTokenAge: maxAgeSeconds,
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    }).catch((error) => {
      if (error instanceof errors.JOSEError) {
        throwInvalidToken(error.message);
      }
      throw error;
    });

    // The token holds the SHA-256 of a nonce that only the requesting app knows.
    if (requiresNonce && !(nonce && payload.nonce === hashToken(nonce))) {
      throwInvalidToken('nonce does not match');
    }

    // Apple sends `email_verified` as a boolean or as a string.
    const email = String(payload.email_verified) === 'true' ? payload.email : null;
    return {
      subject: payload.sub,
      clientId: payload.aud,
      email: emailSchema.safeParse(email).data ?? null,
      displayName: suggestedNameSchema.parse(payload.name),
    };
  }

  return { verifyIdToken };
}

export function createAppleProvider(clientIds) {
  return createIdentityProvider({
    issuers: ['https://appleid.apple.com'],
    clientIds,
    keySet: createRemoteJWKSet(new URL('https://appleid.apple.com/auth/keys')),
    algorithm: 'RS256',
    requiresNonce: true,
  });
}

export function createGoogleProvider(clientIds) {
  return createIdentityProvider({
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    clientIds,
    keySet: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
    algorithm: 'RS256',
    // The app's Google library has no nonce option.
    requiresNonce: false,
  });
}
