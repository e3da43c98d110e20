import { useAssets } from '../hooks/useAssets';

export function AssetPreloader() {
  useAssets();
  return null;
}
