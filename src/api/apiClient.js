import { ApiError } from './ApiError';

/**
 * Returns the client that features call. It signs requests as the current member, and refreshes an
 * expired token once. Every method takes an axios `config` last, and resolves to the response body.
 */
export function createApiClient(sendRequest, session) {
  async function request({ memberId = session.getMemberId(), ...config }) {
    function sendAs(accessToken) {
      // A request is never sent as someone who signed in after it was made.
      if (memberId !== session.getMemberId()) throw new ApiError(401);
      const headers = accessToken
        ? { ...config.headers, Authorization: `Bearer ${accessToken}` }
        : config.headers;
      return sendRequest({ ...config, headers });
    }

    const accessToken = session.getAccessToken();
    try {
      return await sendAs(accessToken);
    } catch (error) {
      if (error.status !== 401 || !accessToken) throw error;
      return sendAs(await session.refreshAccessToken(accessToken));
    }
  }

  return {
    request,
    get: (url, config) => request({ ...config, method: 'GET', url }),
    post: (url, data, config) => request({ ...config, method: 'POST', url, data }),
    patch: (url, data, config) => request({ ...config, method: 'PATCH', url, data }),
    delete: (url, config) => request({ ...config, method: 'DELETE', url }),
  };
}
