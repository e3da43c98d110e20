import { useProjects } from '../../project';
import { useMaterials } from '../hooks/useMaterials';

const MAX_AGE_MS = 60 * 60 * 1000;

const isOutdated = (query) => Date.now() - query.state.dataUpdatedAt > MAX_AGE_MS;

/** Keeps materials and projects on the phone, so that logging works offline without an earlier visit. */
export function OfflineStockLoader() {
  useMaterials({ isEnabled: isOutdated });
  useProjects();
  return null;
}
