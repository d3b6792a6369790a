import { API_VERSION_HEADER } from '@pipit/domain/common';
import axios from 'axios';

/** Throws what a handler throws to answer with an API error. */
export function throwApiError(status, code, fieldErrors) {
  throw Object.assign(new Error(code), {
    response: { status, data: { error: { code, message: code, fieldErrors } } },
  });
}

function matchRoute(route, requestLine) {
  return new RegExp(`^${route.replaceAll(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(requestLine);
}

/**
 * Replaces the network under axios. `addRoute('GET /rounds/:id', handler)` answers with the result
 * of `handler({ params, query, body })`; the latest matching route wins. A request with no route
 * fails like an unreachable server. `transport` can be replaced to delay, repeat or drop requests.
 */
export function createFakeApi() {
  const routes = [];
  const fakeApi = {
    requests: [],
    isReachable: true,
    transport: (sendRequest) => sendRequest(),
    addRoute: (route, handler) => routes.unshift({ route, handler }),
    listRequests: (route) => fakeApi.requests.filter((request) => matchRoute(route, request.line)),
  };

  async function deliverRequest(request) {
    const { route, handler } =
      routes.find((candidate) => matchRoute(candidate.route, request.line)) ?? {};
    if (!fakeApi.isReachable || !route) {
      throw new Error(`${request.line} got no response`);
    }

    fakeApi.requests.push(request);
    const headers = { [API_VERSION_HEADER]: '1' };
    try {
      const data = await handler({ ...request, params: matchRoute(route, request.line).groups });
      return { status: 200, headers, data: JSON.stringify(data) };
    } catch (error) {
      if (!error.response) {
        throw error;
      }
      return { ...error.response, headers };
    }
  }

  axios.defaults.adapter = async ({ method, url, params = {}, data, headers }) => {
    const body = typeof data === 'string' ? JSON.parse(data) : data;
    const request = { line: `${method.toUpperCase()} ${url}`, query: params, body, headers };
    return fakeApi.transport(() => deliverRequest(request), request);
  };
  return fakeApi;
}
