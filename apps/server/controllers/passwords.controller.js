import {
  passwordChangeSchema,
  passwordResetSchema,
  resetRequestSchema,
} from '@pipit/domain/accounts';
import { parseInput } from '../lib/validation.js';
import {
  changePassword,
  requestPasswordReset,
  resetPassword,
} from '../services/passwords.service.js';

export async function handleRequestPasswordReset(request, response) {
  const { email } = parseInput(resetRequestSchema, request.body);
  await requestPasswordReset(request.dependencies, email, request.ip);
  response.status(202).end();
}

export async function handleResetPassword(request, response) {
  const reset = parseInput(passwordResetSchema, request.body);
  response.json(await resetPassword(request.dependencies, reset, request.ip));
}

export async function handleChangePassword(request, response) {
  const { dependencies, userId, tokenHash } = request;
  const passwords = parseInput(passwordChangeSchema, request.body);
  await changePassword(dependencies, { userId, tokenHash }, passwords);
  response.status(204).end();
}
