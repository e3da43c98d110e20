import { useRuntime } from '../runtime/RuntimeContext';
import { useScreenQuery } from './useScreenQuery';

/**
 * Reads a response that is not a list of records, such as a balance or a report. It is cached for
 * offline reading, and loaded again when one of `entities` changes.
 *
 * @returns {{ data: any, error: import('./ApiError').ApiError | null, refresh: () => Promise<unknown> }}
 */
export function useApiQuery({ path, params = {}, entities, ...options }) {
  const { api } = useRuntime();
  return useScreenQuery({
    queryKey: ['summary', path, params],
    queryFn: ({ signal }) => api.get(path, { params, signal }),
    meta: { entities },
    ...options,
  });
}
