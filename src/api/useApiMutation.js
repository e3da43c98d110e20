import { useRuntime } from '../runtime/RuntimeContext';
import { ApiError } from './ApiError';
import { matchEntities } from './queryClient';

const OFFLINE_BODY = { message: 'You’re offline. This needs a connection.' };

/**
 * For writes that need a connection: sign-in, the Admin area and decisions. Returns
 * `mutate({ method, url, data, entities })`, which resolves to the response body once the queries
 * that show `entities` are current. Writes that work offline use `useChanges`.
 */
export function useApiMutation() {
  const { api, queryClient, store } = useRuntime();

  return async function mutate({ entities = [], ...config }) {
    if (!store.getState().network.isOnline) throw new ApiError(0, OFFLINE_BODY);
    const body = await api.request(config);
    if (entities.length > 0) await queryClient.invalidateQueries(matchEntities(entities));
    return body;
  };
}
