import { RESET_CODE_LENGTH, RESET_CODE_LIFETIME_MINUTES } from '@pipit/domain/accounts';
import { ConflictError, ForbiddenError, ValidationError } from '../lib/errors.js';
import { generateNumericCode, hashPassword, verifyPassword } from '../lib/secrets.js';
import { FAILED_SIGN_INS_BY_EMAIL, lockPassword, signInUser } from './auth.service.js';
import { verifyCurrentPassword, WRONG_PASSWORDS_BY_USER } from './credentials.service.js';
import { revokeAppleAuthorization } from './identities.apple.service.js';
import { unlinkIdentitiesWithOtherEmail } from './identities.service.js';
import { deleteUserSessions } from './sessions.service.js';

// These count by address and not by account, so they behave alike for an unknown address.
const RESETS_BY_IP = { name: 'password-resets-by-ip', attemptCount: 300, windowSeconds: 3600 };
const RESET_CODES_BY_EMAIL = { name: 'reset-codes-by-email', attemptCount: 5, windowSeconds: 3600 };
const CODE_ATTEMPTS_BY_EMAIL = {
  name: 'reset-code-attempts-by-email',
  attemptCount: 5,
  windowSeconds: RESET_CODE_LIFETIME_MINUTES * 60,
};

function buildResetMessage(email, code) {
  return {
    to: email,
    subject: 'Your Pipit password reset code',
    text: [
      `Your code is ${code}`,
      `Enter it in Pipit within ${RESET_CODE_LIFETIME_MINUTES} minutes to choose a new password.`,
      'If you linked Apple or Google under a different email address, link it again in Settings afterward.',
      "If you didn't ask for it, ignore this email. Your password hasn't changed.",
    ].join('\n\n'),
  };
}

async function sendResetCode({ database, mailer, rateLimiter }, email) {
  const code = generateNumericCode(RESET_CODE_LENGTH);
  const hasAccount = await database.queryRow(
    `INSERT INTO password_resets (user_id, code_hash, expires_at)
     SELECT id, $2, now() + make_interval(mins => $3) FROM users WHERE email = $1
     ON CONFLICT (user_id)
       DO UPDATE SET code_hash = excluded.code_hash, expires_at = excluded.expires_at
     RETURNING 1`,
    [email, await hashPassword(code), RESET_CODE_LIFETIME_MINUTES],
  );
  await rateLimiter.clearAttempts(CODE_ATTEMPTS_BY_EMAIL, email);

  if (hasAccount) {
    await mailer.sendMail(buildResetMessage(email, code));
  }
}

/** Mails a new reset code to `email` if it has an account. The code replaces any earlier one. */
export async function requestPasswordReset(dependencies, email, ipAddress) {
  const { logger, mailer, rateLimiter } = dependencies;
  if (!mailer) {
    throw new ConflictError('PASSWORD_RESET_NOT_CONFIGURED', 'This server has no SMTP_URL');
  }
  await rateLimiter.consumeAttempt(RESETS_BY_IP, ipAddress);
  await rateLimiter.consumeAttempt(RESET_CODES_BY_EMAIL, email);

  // Not awaited: its duration and its failure would both reveal that `email` has an account.
  sendResetCode(dependencies, email).catch((error) =>
    logger.error({ error }, 'Password reset mail failed'),
  );
}

/** Stores `passwordHash` and deletes the user's reset code. Returns that code's hash, or null. */
async function savePassword(transaction, userId, passwordHash) {
  await transaction.queryRows('UPDATE users SET password_hash = $2 WHERE id = $1', [
    userId,
    passwordHash,
  ]);
  const reset = await transaction.queryRow(
    'DELETE FROM password_resets WHERE user_id = $1 RETURNING code_hash AS "codeHash"',
    [userId],
  );
  return reset?.codeHash ?? null;
}

function throwInvalidCode() {
  throw new ValidationError({ code: ['is wrong, expired or already used'] }, 'INVALID_RESET_CODE');
}

/**
 * Sets a new password with a reset code, revokes every session and returns a new one. Identities
 * with another email are unlinked, because whoever knew the old password may have linked them.
 */
export async function resetPassword(dependencies, { email, code, newPassword }, ipAddress) {
  const { database, rateLimiter, realtime } = dependencies;
  await rateLimiter.consumeAttempt(RESETS_BY_IP, ipAddress);
  await rateLimiter.consumeAttempt(CODE_ATTEMPTS_BY_EMAIL, email);

  const reset = await database.queryRow(
    `SELECT user_id AS "userId", code_hash AS "codeHash"
     FROM password_resets JOIN users ON users.id = user_id
     WHERE email = $1 AND expires_at > now()`,
    [email],
  );
  if (!(await verifyPassword(code, reset?.codeHash ?? null))) {
    throwInvalidCode();
  }
  await rateLimiter.clearAttempts(FAILED_SIGN_INS_BY_EMAIL, email);
  await rateLimiter.clearAttempts(WRONG_PASSWORDS_BY_USER, reset.userId);

  const passwordHash = await hashPassword(newPassword);
  const { credentials, appleAuthorization } = await database.runTransaction(async (transaction) => {
    const deletedCodeHash = await savePassword(transaction, reset.userId, passwordHash);
    // A parallel request has used or replaced the code, so this one rolls back.
    if (deletedCodeHash !== reset.codeHash) {
      throwInvalidCode();
    }
    const authorization = await unlinkIdentitiesWithOtherEmail(transaction, reset.userId, email);
    await deleteUserSessions(transaction, reset.userId);
    return {
      credentials: await signInUser(transaction, reset.userId),
      appleAuthorization: authorization,
    };
  });
  realtime.disconnectUser(reset.userId);
  await revokeAppleAuthorization(dependencies, appleAuthorization);
  return credentials;
}

/** Changes the password of `userId`, and revokes every session but the one with `tokenHash`. */
export async function changePassword(dependencies, { userId, tokenHash }, passwords) {
  const currentHash = await verifyCurrentPassword(dependencies, userId, passwords.currentPassword);
  const newHash = await hashPassword(passwords.newPassword);

  const revokedHashes = await dependencies.database.runTransaction(async (transaction) => {
    if (!(await lockPassword(transaction, userId, currentHash))) {
      throw new ForbiddenError('WRONG_PASSWORD', 'currentPassword was changed by another request');
    }
    await savePassword(transaction, userId, newHash);
    return deleteUserSessions(transaction, userId, tokenHash);
  });
  revokedHashes.forEach((revokedHash) => dependencies.realtime.disconnectSession(revokedHash));
}
