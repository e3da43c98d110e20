import { useApiQuery } from '../../../api';

const POLL_INTERVAL_MS = 30_000;

/** @returns {{ data?: import('../../../api/schema').components['schemas']['Home'] }} */
export function useHome() {
  return useApiQuery({ path: '/home', entities: 'all', pollInterval: POLL_INTERVAL_MS });
}
