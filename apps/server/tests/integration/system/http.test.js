import { describe, expect, test } from 'vitest';
import { setUpTestServer } from '../../support/testServer.js';

const server = setUpTestServer();

describe('HTTP layer', () => {
  test('reports health when the database answers', async () => {
    expect((await server.api.get('/health')).status).toBe(200);
  });

  test('reports optional capabilities as off by default', async () => {
    expect((await server.api.get('/config')).body).toMatchObject({
      hasPasswordReset: false,
      socialProviders: [],
      hasBookingProvider: false,
    });
  });

  test('answers an unknown route with a JSON error', async () => {
    const { body } = await server.api.get('/unknown').expect(404);

    expect(body.error.code).toBe('ROUTE_NOT_FOUND');
  });

  test('answers malformed JSON without quoting it', async () => {
    const { text } = await server.api
      .post('/auth/email')
      .type('json')
      .send('{"password": secret')
      .expect(400);

    expect(text).not.toContain('secret');
  });

  test('names the limit when a body exceeds 64 kB', async () => {
    const { body } = await server.api
      .post('/auth/email')
      .send({ email: 'a'.repeat(70_000) })
      .expect(413);

    expect(body.error.message).toContain('64 kB');
  });
});
