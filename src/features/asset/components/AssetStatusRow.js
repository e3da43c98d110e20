import { ListRow, PickerSheet, RowGroup, showErrorToast, ToneBadge, useSheet } from '../../../components';
import { useSession } from '../../../runtime';
import { useAssetChanges } from '../hooks/useAssetChanges';
import { ASSET_STATUSES, STATUS_OPTIONS } from '../lib/appearance';

/** Shows the status. A manager changes it through a picker. */
export function AssetStatusRow({ asset }) {
  const { canManage } = useSession();
  const { updateAsset } = useAssetChanges();
  const picker = useSheet();

  function changeStatus(status) {
    const label = `Set “${asset.name}” to ${ASSET_STATUSES[status].label}`;
    updateAsset(asset, { status }, label).catch(showErrorToast);
  }

  return (
    <>
      <RowGroup>
        <ListRow
          title="Status"
          trailing={<ToneBadge {...ASSET_STATUSES[asset.status]} />}
          hasChevron={canManage}
          onPress={canManage ? () => picker.open() : undefined}
        />
      </RowGroup>
      <PickerSheet
        {...picker.props}
        title="Status"
        options={STATUS_OPTIONS}
        value={asset.status}
        onChange={changeStatus}
      />
    </>
  );
}
