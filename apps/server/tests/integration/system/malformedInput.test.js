import { gzipSync } from 'node:zlib';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { connectSocket } from '../../support/testSockets.js';
import { listStoredRows, setUpFixtureServer } from './fixtures.js';
import { listEdgeRequests, listInvalidRequests } from './mutations.js';
import { sendRequest } from './requests.js';
import { getRoute, ROUTES, SOCKET_EVENTS } from './routeTable.js';
import { TOKENS } from './samples.js';

const JSON_TYPE = 'application/json';
const FORM_TYPE = 'multipart/form-data; boundary=b';

/** `[content type, body, content encoding]` */
const UNREADABLE_BODIES = [
  [JSON_TYPE, '{"a":'],
  [JSON_TYPE, 'null'],
  [JSON_TYPE, '['.repeat(30_000) + ']'.repeat(30_000)],
  [JSON_TYPE, Buffer.from('fffe00d8', 'hex')],
  [JSON_TYPE, '{}', 'gzip'],
  [JSON_TYPE, '{}', 'br'],
  [JSON_TYPE, '{}', 'unknown'],
  [JSON_TYPE, gzipSync(' '.repeat(1_000_000)), 'gzip'],
  [`${JSON_TYPE}; charset=utf-99`, '{}'],
  ['application/x-www-form-urlencoded', 'units=m'],
  [';;', 'text'],
];

const UNREADABLE_FORMS = [
  ['multipart/form-data', 'text'],
  ['multipart/mixed; boundary=b', '--b--'],
  [FORM_TYPE, '--b\r\nbroken header\r\n\r\n\r\n--b--'],
  [FORM_TYPE, '--b\r\nContent-Disposition: form-data\r\n\r\na\r\n--b--'],
  [FORM_TYPE, '--b\r\nContent-Disposition: form-data; name="id[99999999]"\r\n\r\na\r\n--b--'],
  [FORM_TYPE, '--b\r\nContent-Disposition: form-data; name="image"; filename="a"\r\n\r\na'],
];

const INPUT_ROUTES = ROUTES.filter((route) => listInvalidRequests(route).length > 0);
const READ_ROUTES = ROUTES.filter((route) => route.method === 'GET' && route.access === 'self');

const server = setUpFixtureServer();

beforeAll(() => {
  // A 429 would keep the input from the code under test.
  vi.spyOn(server.dependencies.rateLimiter, 'consumeAttempt').mockResolvedValue();
});

const isRefusal = (status) => status >= 400 && status < 500;
const isHandled = (status) => status < 500;

/** Sends `requests`, and describes those whose status fails `isExpected`. */
async function listUnexpectedResponses(requests, isExpected) {
  const descriptions = [];
  for (const request of requests) {
    const { status } = await sendRequest(server, request, request.options);
    if (!isExpected(status)) {
      descriptions.push(`${status} for ${request.description ?? request.name}`);
    }
  }
  return descriptions;
}

async function expectRefusals(requests) {
  expect(await listUnexpectedResponses(requests, isRefusal)).toEqual([]);
  expect(await listStoredRows(server)).toEqual(server.fixtureRows);
}

function replaceBody(route, [type, rawBody, encoding = 'identity']) {
  return {
    ...route,
    description: `${type}, ${encoding}: ${rawBody.slice(0, 20)}`,
    options: { rawBody, headers: { 'content-type': type, 'content-encoding': encoding } },
  };
}

describe('an invalid field is refused and stores nothing', () => {
  test.each(INPUT_ROUTES)('in $name', ({ prerequisite, ...route }) =>
    expectRefusals(listInvalidRequests(route)),
  );

  test.each(SOCKET_EVENTS)('in the socket event $name', async (event) => {
    const socket = await connectSocket(server, { token: TOKENS.owner });

    for (const { name, body, description } of listInvalidRequests(event)) {
      expect((await socket.emitWithAck(name, body)).error.code, description).toBe('INVALID_INPUT');
    }
    expect(await listStoredRows(server)).toEqual(server.fixtureRows);
  });
});

describe('a value at the edge of its type causes no server error', () => {
  test.each(INPUT_ROUTES)('in $name, or in reading what it stored', async (route) => {
    const requests = [...listEdgeRequests(route), ...(route.body ? READ_ROUTES : [])];

    expect(await listUnexpectedResponses(requests, isHandled)).toEqual([]);
  });

  test.each(SOCKET_EVENTS)('in the socket event $name', async (event) => {
    const socket = await connectSocket(server, { token: TOKENS.owner });

    for (const { name, body, description } of listEdgeRequests(event)) {
      const { error } = await socket.emitWithAck(name, body);
      expect(error?.code, description).not.toBe('INTERNAL_ERROR');
    }
  });

  test('in a position whose projection underflows in PostgreSQL', async () => {
    const route = getRoute('POST /courses');
    const body = { ...route.body, lat: 89.9999, lng: 1e-320 };

    expect((await sendRequest(server, { ...route, body })).status).toSatisfy(isHandled);
  });
});

describe('an unreadable body is refused and stores nothing', () => {
  test.each(ROUTES.filter((route) => route.body))('in $name', (route) =>
    expectRefusals(UNREADABLE_BODIES.map((body) => replaceBody(route, body))),
  );

  test.each(ROUTES.filter((route) => route.form))('in the form of $name', (route) =>
    expectRefusals(UNREADABLE_FORMS.map((body) => replaceBody(route, body))),
  );
});
