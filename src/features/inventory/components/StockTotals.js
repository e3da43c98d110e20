import { Row } from '../../../components';
import { formatCount, formatMoney } from '../../../lib/numbers';
import { useSession } from '../../../runtime';
import { StockTile } from './StockTile';

export function StockTotals({ summary: { stockValue, lowStockCount } }) {
  const { canManage, company } = useSession();
  return (
    <Row wraps align="stretch">
      {canManage && (
        <StockTile
          icon="wallet"
          tone="success"
          value={formatMoney(stockValue, company.currency, { isRounded: true })}
          label="Stock value"
        />
      )}
      <StockTile
        icon={lowStockCount > 0 ? 'warning' : 'checkmark-circle'}
        tone={lowStockCount > 0 ? 'warning' : 'success'}
        value={formatCount(lowStockCount, 'item')}
        label="Low on stock"
      />
    </Row>
  );
}
