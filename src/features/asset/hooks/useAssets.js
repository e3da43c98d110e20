import { useRecord, useRecordList } from '../../../api';
import { compareByName } from '../../../lib/search';
import { useSession } from '../../../runtime';
import { ASSET_RESOURCE } from '../api/assetResource';

/** Every asset by name, retired ones included. Nothing is read while the `assets` module is off. */
export function useAssets() {
  const isEnabled = useSession().hasModule('assets');
  return useRecordList({ ...ASSET_RESOURCE, compare: compareByName, loadsAllPages: true, isEnabled });
}

/** @returns {{ data?: import('../api/assetResource').Asset }} */
export const useAsset = (id) => useRecord({ ...ASSET_RESOURCE, id });
