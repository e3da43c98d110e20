import { useCallback, useMemo, useState } from 'react';

import {
  FilterChips,
  IconButton,
  MenuSheet,
  NoResultsView,
  RecordList,
  Screen,
  SearchField,
  StateView,
  useSheet,
} from '../../components';
import { AssetCard, filterAssets, useAssets, useBookingCaptions } from '../../features/asset';
import { useSearch } from '../../lib/useSearch';
import { useSession, useToday } from '../../runtime';

export function AssetsScreen({ navigation }) {
  const { canManage } = useSession();
  const today = useToday();
  const assets = useAssets();
  const getBookingCaption = useBookingCaptions();
  const search = useSearch();
  const addMenu = useSheet();
  const [status, setStatus] = useState(null);
  const filtered = useMemo(
    () => assets.items && filterAssets(assets.items, { term: search.term, status }, today),
    [assets.items, search.term, status, today],
  );
  const hasAssets = assets.items?.length > 0;

  const openAsset = useCallback(({ id }) => navigation.navigate('AssetDetail', { id }), [navigation]);
  const renderAsset = useCallback(
    (asset) => (
      <AssetCard
        asset={asset}
        bookingCaption={getBookingCaption(asset.id)}
        today={today}
        onPress={openAsset}
      />
    ),
    [getBookingCaption, openAsset, today],
  );
  const createAction = { label: 'New asset', icon: 'add', onPress: () => navigation.navigate('AssetForm') };
  const importAction = {
    label: 'Import from a file',
    icon: 'document-attach',
    onPress: () => navigation.navigate('Import', { kind: 'assets' }),
  };

  function clearFilters() {
    search.clear();
    setStatus(null);
  }

  const emptyState = (
    <StateView
      icon="construct"
      title={canManage ? 'No assets yet — add one' : 'No assets yet'}
      text={
        canManage
          ? 'Track the bookings and service dates of your vehicles and equipment.'
          : 'Vehicles and equipment appear here once a manager adds them.'
      }
      action={canManage && { ...createAction, label: 'Create first asset' }}
      secondaryAction={canManage && importAction}
    />
  );

  return (
    <Screen
      title="Assets"
      query={assets}
      subject="assets"
      actions={
        canManage && (
          <IconButton variant="primary" icon="add" label="Add assets" onPress={() => addMenu.open()} />
        )
      }
      header={
        hasAssets && (
          <>
            <SearchField search={search} placeholder="Search vehicles and equipment" />
            <FilterChips options={filtered.chips} value={status} onChange={setStatus} />
          </>
        )
      }
    >
      <RecordList
        list={assets}
        items={filtered?.items}
        renderItem={renderAsset}
        empty={hasAssets ? <NoResultsView term={search.term} onClear={clearFilters} /> : emptyState}
      />
      <MenuSheet {...addMenu.props} title="Add assets" actions={[createAction, importAction]} />
    </Screen>
  );
}
