import { useMemo } from 'react';

import { useApiQuery, useRecord, useRecordList } from '../../../api';
import { matchesSearch } from '../../../lib/search';
import { MATERIAL_USAGE, MATERIALS, STOCK_SUMMARY } from '../api/resources';
import { compareMaterials, summarizeStock } from '../lib/stock';

/** About as many materials as one entry of the stored cache holds. */
const MAX_OFFLINE_MATERIAL_COUNT = 2000;

const matchesMaterial = (material, { search }) => matchesSearch(search, [material.name, material.barcode]);

/**
 * The materials and their `summary`. A catalogue that fits the phone is loaded whole, and its summary
 * then includes the waiting changes; a larger one is loaded page by page.
 */
export function useMaterials() {
  const { data: serverSummary, error: summaryError } = useApiQuery(STOCK_SUMMARY);
  const list = useRecordList({
    ...MATERIALS,
    compare: compareMaterials,
    loadsAllPages: serverSummary?.materialCount <= MAX_OFFLINE_MATERIAL_COUNT,
    isEnabled: Boolean(serverSummary || summaryError),
  });
  const { items, hasMore } = list;
  const summary = useMemo(
    () => (items && !hasMore ? summarizeStock(items) : serverSummary),
    [hasMore, items, serverSummary],
  );
  return { ...list, summary };
}

/** Returns the list of the materials that match `term`; without a term, that is `materials` itself. */
export function useMaterialSearch(materials, term) {
  const isOnServer = Boolean(term) && materials.hasMore;
  const serverResults = useRecordList({
    ...MATERIALS,
    params: { search: term ?? '' },
    matches: matchesMaterial,
    compare: compareMaterials,
    isEnabled: isOnServer,
  });
  const items = useMemo(
    () => materials.items?.filter((material) => matchesMaterial(material, { search: term })),
    [materials.items, term],
  );
  return isOnServer ? serverResults : { ...materials, items };
}

export const useMaterial = (id) => useRecord({ ...MATERIALS, id });

export const useMaterialUsage = (projectId) => useApiQuery({ ...MATERIAL_USAGE, params: { projectId } });
