import { QueryCache, QueryClient } from '@tanstack/react-query';

export const PROFILE_QUERY_KEY = ['profile'];

export function createQueryClient() {
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      onError(error) {
        // A 403 means that the role or the modules have changed.
        if (error.status === 403) queryClient.invalidateQueries({ queryKey: PROFILE_QUERY_KEY });
      },
    }),
    // Entries stay for offline reading; src/offline/cacheStorage.js bounds what survives a restart.
    defaultOptions: { queries: { retry: false, gcTime: Infinity } },
  });
  return queryClient;
}

/** Returns a query filter for everything that shows one of `entities`. */
export function matchEntities(entities) {
  return {
    predicate: ({ meta }) =>
      meta?.entities === 'all' || entities.some((entity) => meta?.entities?.includes(entity)),
  };
}
