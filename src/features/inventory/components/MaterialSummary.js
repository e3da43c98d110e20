import { AppText, Icon, PendingSyncBadge, Row, Stack, SurfaceCard, ToneBadge } from '../../../components';
import { formatMoney, formatNumber } from '../../../lib/numbers';
import { useSession } from '../../../runtime';
import { getNameVariant } from '../../../theme';
import { getStockBadge, getUnitLabel } from '../lib/labels';
import { getStockValue, UNIT_COST_SCALE } from '../lib/stock';
import { StockBar } from './StockBar';
import { StockTiles } from './StockTiles';

const MAX_DISPLAY_LENGTH = 8;

export function MaterialSummary({ material }) {
  const { company } = useSession();
  const badge = getStockBadge(material) ?? { label: 'In stock', tone: 'success' };
  const quantity = formatNumber(material.quantity);
  return (
    <>
      <SurfaceCard>
        <Stack gap={8}>
          <Row gap={8} wraps justify="space-between">
            <AppText variant={getNameVariant(material.name)} role="heading" style={{ flexShrink: 1 }}>
              {material.name}
            </AppText>
            <Row gap={8}>
              {material.isPendingSync && <PendingSyncBadge />}
              <ToneBadge {...badge} />
            </Row>
          </Row>
          <AppText
            variant={quantity.length > MAX_DISPLAY_LENGTH ? 'titleLarge' : 'display'}
            tone={material.lowStock ? badge.tone : undefined}
          >
            {quantity}{' '}
            <AppText variant="heading" weight={500} isSecondary>
              {getUnitLabel(material.quantity, material.unit)}
            </AppText>
          </AppText>
          <Row>
            <StockBar material={material} />
            <AppText variant="caption" isSecondary>
              min {formatNumber(material.minQuantity)}
            </AppText>
          </Row>
          {Boolean(material.barcode) && (
            <Row gap={6}>
              <Icon name="barcode-outline" size={18} tone="neutral" />
              <AppText variant="caption" isSecondary numberOfLines={1} style={{ flex: 1 }}>
                {material.barcode}
              </AppText>
            </Row>
          )}
        </Stack>
      </SurfaceCard>
      {material.unitCost !== undefined && (
        <StockTiles
          tiles={[
            {
              icon: 'pricetag',
              tone: 'info',
              label: 'Unit cost',
              value: formatMoney(material.unitCost, company.currency, { maxDecimals: UNIT_COST_SCALE }),
            },
            {
              icon: 'wallet',
              tone: 'success',
              label: 'Stock value',
              value: formatMoney(getStockValue(material), company.currency),
            },
          ]}
        />
      )}
    </>
  );
}
