import { create, isCancel } from 'axios';

import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

/** An error body arrives as bytes when the request asked for a file. */
function readErrorBody({ data, headers }) {
  const isJsonBytes = data?.byteLength !== undefined && headers['content-type']?.includes('json');
  return isJsonBytes ? JSON.parse(new TextDecoder().decode(data)) : data;
}

/** Returns `sendRequest(config)`, which resolves to the response body and rejects with an `ApiError`. */
export function createHttpClient({ apiUrl, httpAdapter }, clock) {
  const instance = create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: null,
    paramsSerializer: { indexes: null },
  });

  return async function sendRequest(config) {
    const sentAt = Date.now();
    const response = await instance.request(config).catch((error) => {
      throw isCancel(error) ? error : new ApiError(0);
    });
    clock.recordServerTime(Number(response.headers['x-server-time']), sentAt);
    if (response.status < 200 || response.status >= 300)
      throw new ApiError(response.status, readErrorBody(response));
    return response.data;
  };
}
