import { SelectField } from '../../../components';
import { useAssets } from '../hooks/useAssets';
import { ASSET_STATUSES } from '../lib/appearance';
import { AssetTile } from './AssetTile';

/** A `SelectField` of the assets that are not retired. */
export function AssetField(props) {
  const { items = [] } = useAssets();
  const selectedIds = [props.value].flat();
  const options = items
    .filter((asset) => asset.status !== 'retired' || selectedIds.includes(asset.id))
    .map(({ id, name, tag, kind, status }) => ({
      value: id,
      label: name,
      caption: [ASSET_STATUSES[status].label, tag].filter(Boolean).join(' · '),
      leading: <AssetTile kind={kind} size={32} />,
    }));
  return (
    <SelectField
      label="Asset"
      icon="construct-outline"
      options={options}
      emptyText="No assets yet."
      {...props}
    />
  );
}
