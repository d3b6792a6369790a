import { readBearerToken } from '../lib/bearerToken.js';
import { verifySessionToken } from '../services/sessions.service.js';

/** Requires a bearer token, and sets `request.userId` and `request.tokenHash`. */
export async function requireSession(request, response, next) {
  const token = readBearerToken(request);
  const { userId, tokenHash } = await verifySessionToken(request.dependencies, token);
  request.userId = userId;
  request.tokenHash = tokenHash;
  next();
}
