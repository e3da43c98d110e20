import { compareText, matchesSearch } from '../../../lib/search';
import { STATUS_OPTIONS } from './appearance';
import { getServiceState } from './service';

/** `assets` are sorted by name. Due services move to the top, by date, and retired assets to the end. */
function sortByAttention(assets, today) {
  const dueAssets = [];
  const activeAssets = [];
  const retiredAssets = [];
  for (const asset of assets) {
    if (getServiceState(asset, today) !== 'ok') dueAssets.push(asset);
    else if (asset.status === 'retired') retiredAssets.push(asset);
    else activeAssets.push(asset);
  }
  dueAssets.sort((first, second) => compareText(first.serviceDue, second.serviceDue));
  return [...dueAssets, ...activeAssets, ...retiredAssets];
}

/** Returns the `items` that match `term` and `status` (null for all), and the status `chips` with their counts. */
export function filterAssets(assets, { term, status }, today) {
  const matching = assets.filter((asset) => matchesSearch(term, [asset.name, asset.tag]));
  const selectStatus = (value) => matching.filter((asset) => !value || asset.status === value);
  return {
    items: sortByAttention(selectStatus(status), today),
    chips: [{ value: null, label: 'All' }, ...STATUS_OPTIONS].map((option) => ({
      ...option,
      count: selectStatus(option.value).length,
    })),
  };
}
