import { formatCount, formatMoney } from '../../../lib/numbers';
import { useSession } from '../../../runtime';
import { StockTiles } from './StockTiles';

export function StockTotals({ summary: { stockValue, lowStockCount } }) {
  const { canManage, company } = useSession();
  const valueTile = canManage && {
    icon: 'wallet',
    tone: 'success',
    value: formatMoney(stockValue, company.currency, { isRounded: true }),
    label: 'Stock value',
  };
  const lowStockTile = {
    icon: lowStockCount > 0 ? 'warning' : 'checkmark-circle',
    tone: lowStockCount > 0 ? 'warning' : 'success',
    value: formatCount(lowStockCount, 'item'),
    label: 'Low on stock',
  };
  return <StockTiles tiles={[valueTile, lowStockTile].filter(Boolean)} />;
}
