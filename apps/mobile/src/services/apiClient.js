import { API_VERSION_HEADER } from '@pipit/domain/common';
import axios from 'axios';
import { AppError } from './errors.js';

const REQUEST_TIMEOUT_MS = 15_000;

/**
 * Returns an axios client whose requests resolve to the response body and reject with an
 * `AppError`. `onSessionExpired` is called when the server no longer accepts `token`. After
 * `close()`, every response counts as a network error, so a late one cannot change stored records.
 */
export function createApiClient({ apiUrl, token, onSessionExpired }) {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    validateStatus: null,
  });
  let isClosed = false;

  function unwrapResponse({ status, headers, data }) {
    if (isClosed) {
      throw new AppError('NETWORK_ERROR', `Response with status ${status} arrived after close`);
    }
    if (!headers[API_VERSION_HEADER]) {
      throw new AppError(
        'NETWORK_ERROR',
        `Response with status ${status} did not come from the API`,
      );
    }
    if (status < 400) {
      return data;
    }

    const { code, message, fieldErrors } = data.error;
    if (code === 'UNAUTHENTICATED') {
      onSessionExpired?.();
    }
    throw new AppError(code, message, { status, fieldErrors });
  }

  client.interceptors.response.use(unwrapResponse, (cause) => {
    throw new AppError('NETWORK_ERROR', cause.message, { cause });
  });
  client.close = () => {
    isClosed = true;
  };
  return client;
}
