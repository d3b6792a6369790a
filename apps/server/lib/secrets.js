import { hash, randomBytes, randomInt } from 'node:crypto';
import bcrypt from 'bcrypt';
import pLimit from 'p-limit';

const BCRYPT_COST = 11;

// bcrypt shares Node's four pool threads with files and new database connections, which a burst of
// sign-ins would otherwise block until they time out.
const enqueueHashing = pLimit(3);

/** Returns 256 random bits as URL-safe text. */
export function generateToken() {
  return randomBytes(32).toString('base64url');
}

export function generateNumericCode(digitCount) {
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}

export function hashToken(token) {
  return hash('sha256', token, 'hex');
}

/** bcrypt reads only 72 bytes, so it receives a digest of the whole password. */
function digestPassword(password) {
  return hash('sha384', password.normalize('NFKC'), 'base64');
}

export function hashPassword(password) {
  return enqueueHashing(() => bcrypt.hash(digestPassword(password), BCRYPT_COST));
}

/** Returns whether `password` matches. A null `passwordHash` takes the same time and never does. */
export async function verifyPassword(password, passwordHash) {
  if (passwordHash === null) {
    await hashPassword(password);
    return false;
  }
  return enqueueHashing(() => bcrypt.compare(digestPassword(password), passwordHash));
}
