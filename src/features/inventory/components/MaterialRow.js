import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, PendingSyncBadge, Row, ToneBadge, Touchable } from '../../../components';
import { formatNumber } from '../../../lib/numbers';
import { getStockBadge, getUnitLabel } from '../lib/labels';
import { StockBar } from './StockBar';

export const MaterialRow = memo(function MaterialRow({ material, onPress }) {
  const badge = getStockBadge(material);
  return (
    <Touchable onPress={() => onPress(material)} style={styles.row}>
      <Row gap={8} align="flex-start">
        <Row gap={8} wraps isFlexible style={styles.heading}>
          <AppText variant="bodyStrong" numberOfLines={2} style={styles.name}>
            {material.name}
          </AppText>
          {badge && <ToneBadge {...badge} />}
          {material.isPendingSync && <PendingSyncBadge />}
        </Row>
        <AppText variant="heading" tone={badge?.tone} align="right" style={styles.quantity}>
          {formatNumber(material.quantity)}{' '}
          <AppText variant="caption" isSecondary>
            {getUnitLabel(material.quantity, material.unit)}
          </AppText>
        </AppText>
      </Row>
      <Row>
        <StockBar material={material} />
        <AppText variant="caption" isSecondary align="right" style={styles.minimum}>
          min {formatNumber(material.minQuantity)}
        </AppText>
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { gap: 4, paddingHorizontal: 16, paddingVertical: 14 },
  heading: { minHeight: 24, rowGap: 2 },
  name: { flexShrink: 1 },
  quantity: { maxWidth: '45%' },
  minimum: { minWidth: 58 },
});
