import {
  ActionButton,
  IconButton,
  QueryContent,
  Screen,
  ScreenScroll,
  SectionSlot,
  useSheet,
} from '../../components';
import { AssetStatusRow, AssetSummary, MarkServicedSheet, useAsset } from '../../features/asset';
import { useSession } from '../../runtime';

export function AssetDetailScreen({ navigation, route }) {
  const { id } = route.params;
  const { canManage } = useSession();
  const query = useAsset(id);
  const serviceSheet = useSheet();
  const canEdit = canManage && query.data !== undefined;
  const canService = canEdit && query.data.status !== 'retired';

  return (
    <Screen
      title="Asset"
      query={query}
      subject="this asset"
      actions={
        canEdit && (
          <IconButton
            icon="pencil"
            label="Edit asset"
            onPress={() => navigation.navigate('AssetForm', { id })}
          />
        )
      }
      footer={
        canService && (
          <ActionButton icon="build-outline" label="Mark serviced" onPress={() => serviceSheet.open()} />
        )
      }
    >
      <QueryContent query={query}>
        {(asset) => (
          <ScreenScroll query={query}>
            <AssetSummary asset={asset} />
            <AssetStatusRow asset={asset} />
            <SectionSlot name="asset" asset={asset} />
            <MarkServicedSheet key={serviceSheet.key} {...serviceSheet.props} asset={asset} />
          </ScreenScroll>
        )}
      </QueryContent>
    </Screen>
  );
}
