import { emailSignInSchema, registrationSchema } from '@pipit/domain/accounts';
import { parseInput } from '../lib/validation.js';
import { registerUser, signInWithEmail } from '../services/auth.service.js';
import { revokeSession } from '../services/sessions.service.js';

export async function handleRegister(request, response) {
  const registration = parseInput(registrationSchema, request.body);
  response.status(201).json(await registerUser(request.dependencies, registration, request.ip));
}

export async function handleEmailSignIn(request, response) {
  const credentials = parseInput(emailSignInSchema, request.body);
  response.json(await signInWithEmail(request.dependencies, credentials, request.ip));
}

export async function handleSignOut(request, response) {
  await revokeSession(request.dependencies, request.tokenHash);
  response.status(204).end();
}
