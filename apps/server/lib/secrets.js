import { hash, randomBytes, randomInt } from 'node:crypto';
import bcrypt from 'bcrypt';

const BCRYPT_COST = 11;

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
  return bcrypt.hash(digestPassword(password), BCRYPT_COST);
}

/** Returns whether `password` matches. A null `passwordHash` takes the same time and never does. */
export async function verifyPassword(password, passwordHash) {
  if (passwordHash === null) {
    await hashPassword(password);
    return false;
  }
  return bcrypt.compare(digestPassword(password), passwordHash);
}
