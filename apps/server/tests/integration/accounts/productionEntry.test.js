import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { createAccountStandIns } from '@pipit/dev/standIns/accountStandIns.js';
import { TEST_LOGINS } from '@pipit/dev/testLogins.js';
import { SMTPServer } from 'smtp-server';
import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { createUser } from '../../support/factories.js';
import { setUpTestServer } from '../../support/testServer.js';
import {
  getRefusal,
  NEW_PASSWORD,
  postReset,
  postResetRequest,
  postSignIn,
  postSocialSignIn,
  requestResetCode,
  WAIT_OPTIONS,
} from './requests.js';

const ENTRY_PATH = fileURLToPath(new URL('../../../server.js', import.meta.url));
const SMTP_PASSWORD = 'smtp-password';

/** Without `fetch`, the process cannot request signing keys from Apple or Google. */
const NO_FETCH_OPTION = '--import=data:text/javascript,delete globalThis.fetch';

const standIns = await createAccountStandIns();
const unconfiguredServer = setUpTestServer();
const server = { output: '' };
const inbox = [];

async function startSmtpServer() {
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, session, callback) =>
      callback(null, { user: password === SMTP_PASSWORD && username }),
    async onData(stream, { envelope }, callback) {
      const message = {
        from: envelope.mailFrom.address,
        to: envelope.rcptTo[0].address,
        text: await text(stream),
      };
      inbox.unshift(message);
      callback();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  return smtpServer;
}

beforeAll(async () => {
  const smtpServer = await startSmtpServer();
  const child = spawn(process.execPath, [NO_FETCH_OPTION, ENTRY_PATH], {
    env: {
      ...process.env,
      DATABASE_URL: unconfiguredServer.config.databaseUrl,
      MEDIA_DIRECTORY: unconfiguredServer.config.mediaDirectory,
      PORT: '0',
      LOG_LEVEL: 'debug',
      SMTP_URL: `smtp://pipit:${SMTP_PASSWORD}@127.0.0.1:${smtpServer.server.address().port}`,
      MAIL_FROM: 'no-reply@example.com',
      SUPPORT_EMAIL: 'help@example.com',
      APPLE_CLIENT_IDS: 'pipit-dev',
      GOOGLE_CLIENT_IDS: 'pipit-dev',
    },
  });
  const exitPromise = once(child, 'exit');
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk) => {
      server.output += chunk;
    });
  }
  server.close = async () => {
    child.kill();
    await exitPromise;
    smtpServer.close();
  };

  const [, port] = await vi.waitUntil(() => server.output.match(/"port":(\d+),/), WAIT_OPTIONS);
  server.url = `http://127.0.0.1:${port}`;
  server.api = supertest(server.url);
});

afterAll(() => server.close());

describe('server.js', () => {
  test('reports the configured capabilities', async () => {
    expect((await server.api.get('/config')).body).toEqual({
      hasPasswordReset: true,
      socialProviders: ['apple', 'google'],
      hasBookingProvider: false,
      supportEmail: 'help@example.com',
    });
  });

  test.each(TEST_LOGINS)('refuses the dev login $email', async ({ email, password }) => {
    expect((await postSignIn(server, email, password)).status).toBe(401);
  });

  test.each(['apple', 'google'])('refuses a dev %s token', async (provider) => {
    const response = await postSocialSignIn(
      server,
      await standIns.issueProof(provider, { sub: 'a' }),
    );

    expect(getRefusal(response)).toEqual([401, 'INVALID_ID_TOKEN']);
  });

  test('has no dev routes', async () => {
    expect((await server.api.get('/dev/inbox')).status).toBe(404);
  });

  test('sends the reset code through SMTP_URL from MAIL_FROM', async () => {
    const { email } = await createUser(server);

    await requestResetCode(server, inbox, email);

    expect(inbox[0]).toMatchObject({ from: 'no-reply@example.com', to: email });
  });

  test('logs no password, token, reset code or email', async () => {
    const { email, password, token } = await createUser(server);
    const proof = await standIns.issueProof('apple', { sub: 'a' });
    await postSignIn(server, email, password).expect(200);
    await postSocialSignIn(server, proof);
    await server.api.post('/auth/email').type('json').send(`{"password": x${password}`);
    const code = await requestResetCode(server, inbox, email);
    const { body } = await postReset(server, email, code).expect(200);
    await server.api.get('/last-request').auth(body.token, { type: 'bearer' });
    await vi.waitUntil(() => server.output.includes('/last-request'), WAIT_OPTIONS);

    const secrets = [
      email,
      password,
      NEW_PASSWORD,
      SMTP_PASSWORD,
      token,
      body.token,
      proof.idToken,
      code,
    ];
    expect(secrets.filter((secret) => server.output.includes(secret))).toEqual([]);
  });
});

describe('a server without optional settings', () => {
  test('refuses social sign-in', async () => {
    const proof = await standIns.issueProof('google', { sub: 'a' });

    const response = await postSocialSignIn(unconfiguredServer, proof);

    expect(getRefusal(response)).toEqual([400, 'PROVIDER_NOT_CONFIGURED']);
  });

  test('refuses a password reset', async () => {
    const response = await postResetRequest(unconfiguredServer, 'mina@example.com');

    expect(getRefusal(response)).toEqual([409, 'PASSWORD_RESET_NOT_CONFIGURED']);
  });
});
