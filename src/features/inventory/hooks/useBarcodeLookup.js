import { useQueryClient } from '@tanstack/react-query';

import { getRecordKey } from '../../../api/recordCache';
import { useIsOnline } from '../../../offline';
import { useRuntime } from '../../../runtime';
import { MATERIALS } from '../api/resources';
import { hasBarcode, normalizeBarcode } from '../lib/barcode';
import { useMaterials } from './useMaterials';

const MAX_SEARCH_LENGTH = 200;

/** Returns `findMaterial(code)`, which asks the server only if the phone does not know the code. */
export function useBarcodeLookup() {
  const { api } = useRuntime();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const { items = [] } = useMaterials();

  return async function findMaterial(code) {
    const matchesCode = (material) => hasBarcode(material, code);
    const cached = items.find(matchesCode);
    if (cached || !isOnline) return cached;
    // A search, unlike the barcode filter, also finds the code with a leading zero.
    const search = normalizeBarcode(code).slice(0, MAX_SEARCH_LENGTH);
    const material = (await api.get(MATERIALS.path, { params: { search } })).items.find(matchesCode);
    if (material) queryClient.setQueryData(getRecordKey(MATERIALS.entity, material.id), material);
    return material;
  };
}
