import { IconTile } from '../../../components';
import { ASSET_KINDS } from '../lib/appearance';

export function AssetTile({ kind, size }) {
  return <IconTile icon={ASSET_KINDS[kind].icon} tone={ASSET_KINDS[kind].tone} size={size} />;
}
