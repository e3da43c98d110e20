import { memo } from 'react';
import { StyleSheet } from 'react-native';

import {
  AppText,
  Chevron,
  Icon,
  ListRow,
  PendingSyncBadge,
  Row,
  RowDivider,
  Stack,
  SurfaceCard,
  ToneBadge,
} from '../../../components';
import { ASSET_KINDS, ASSET_STATUSES } from '../lib/appearance';
import { describeService } from '../lib/service';
import { AssetTile } from './AssetTile';

export const AssetCard = memo(function AssetCard({ asset, bookingCaption, today, onPress }) {
  const service = describeService(asset, today);
  return (
    <SurfaceCard style={styles.card} onPress={() => onPress(asset)}>
      <ListRow
        title={asset.name}
        subtitle={bookingCaption ?? ASSET_KINDS[asset.kind].label}
        leading={<AssetTile kind={asset.kind} size={44} />}
        trailing={
          <Stack gap={4} align="flex-end">
            <ToneBadge {...ASSET_STATUSES[asset.status]} />
            {asset.isPendingSync && <PendingSyncBadge />}
          </Stack>
        }
        style={styles.summary}
      />
      <RowDivider inset={0} />
      <Row gap={6} style={styles.service}>
        <Icon name={service.icon} size={15} tone={service.tone ?? 'neutral'} />
        <AppText
          variant="caption"
          weight={service.tone ? 600 : 500}
          tone={service.tone}
          isSecondary
          style={styles.text}
        >
          {service.text}
        </AppText>
        {Boolean(asset.tag) && (
          <AppText variant="captionSmall" isSecondary numberOfLines={1} style={styles.tag}>
            {asset.tag}
          </AppText>
        )}
        <Chevron />
      </Row>
    </SurfaceCard>
  );
});

const styles = StyleSheet.create({
  card: { paddingTop: 4, paddingBottom: 0 },
  summary: { paddingHorizontal: 0 },
  service: { minHeight: 38, paddingVertical: 4 },
  text: { flex: 1 },
  tag: { maxWidth: '30%' },
});
