import { useChanges } from '../../../offline';
import { ASSET_RESOURCE } from '../api/assetResource';

/** Both writes work offline. */
export function useAssetChanges() {
  const { createRecord, updateRecord } = useChanges();
  return {
    createAsset: (values) => createRecord({ ...ASSET_RESOURCE, values, label: `Add “${values.name}”` }),
    updateAsset: (asset, values, label = `Edit “${asset.name}”`) =>
      updateRecord({ ...ASSET_RESOURCE, record: asset, values, label }),
  };
}
