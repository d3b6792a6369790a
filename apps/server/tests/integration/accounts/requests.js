import { nanoid } from 'nanoid';
import supertest from 'supertest';
import { vi } from 'vitest';

export const WAIT_OPTIONS = { timeout: 60_000 };

export const NEW_PASSWORD = 'a brand new password';

export function postSignIn(server, email, password) {
  return server.api.post('/auth/email').send({ email, password });
}

export function postSocialSignIn(server, proof) {
  return server.api.post('/auth/social').send(proof);
}

export function postResetRequest(server, email) {
  return server.api.post('/auth/password-reset').send({ email });
}

export function postReset(server, email, code) {
  return server.api
    .post('/auth/password-reset/confirm')
    .send({ email, code, newPassword: NEW_PASSWORD });
}

/** Returns a response's `[status, error code]`. */
export function getRefusal({ status, body }) {
  return [status, body.error?.code];
}

/** Requests a reset code, and reads it from `inbox`, a list of `{ to, text }` with the newest first. */
export async function requestResetCode(server, inbox, email) {
  const listMessages = () => inbox.filter((message) => message.to === email);
  const earlierCount = listMessages().length;
  await postResetRequest(server, email).expect(202);
  await vi.waitUntil(() => listMessages().length > earlierCount, WAIT_OPTIONS);
  return listMessages()[0].text.match(/code is (\d+)/)[1];
}

/** Signs up through a stand-in provider. The result is the user with `sub` and `api`. */
export async function createSocialUser(server, standIns, provider = 'google') {
  const sub = nanoid();
  const proof = await standIns.issueProof(provider, { sub });
  const { body } = await postSocialSignIn(server, proof).expect(200);
  return {
    ...body.user,
    sub,
    api: supertest.agent(server.url).auth(body.token, { type: 'bearer' }),
  };
}
