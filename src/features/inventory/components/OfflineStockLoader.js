import { useMaterials } from '../hooks/useMaterials';

const MAX_AGE_MS = 60 * 60 * 1000;

const isOutdated = (query) => Date.now() - query.state.dataUpdatedAt > MAX_AGE_MS;

/** Keeps the materials on the phone, so that logging works where the signal is gone before the list is opened. */
export function OfflineStockLoader() {
  useMaterials({ isEnabled: isOutdated });
  return null;
}
