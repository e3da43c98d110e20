import { useNavigation } from '@react-navigation/native';

import { formatShortDate } from '../../../lib/dates';
import { formatMoney, formatNumber } from '../../../lib/numbers';
import { useSession, useToday } from '../../../runtime';
import { useReport } from '../hooks/useReport';
import { ReportLayout } from './ReportLayout';
import { ReportRow } from './ReportRow';

const EMPTY = {
  icon: 'layers',
  title: 'No stock in this period',
  text: 'Add materials under Materials & stock.',
};

function describeStock({ quantity, unit, usedQuantity }) {
  const stock = `${formatNumber(quantity)} ${unit}`;
  return Number(usedQuantity) > 0 ? `${stock} · ${formatNumber(usedQuantity)} used in this period` : stock;
}

export function StockReport(props) {
  const { range } = props;
  const navigation = useNavigation();
  const today = useToday();
  const { currency } = useSession().company;
  const query = useReport('stock', range);
  const report = query.data;
  return (
    <ReportLayout
      {...props}
      name="stock"
      query={query}
      totalLabel={range.to < today ? `Stock value on ${formatShortDate(range.to, today)}` : 'Stock value now'}
      total={report && formatMoney(report.totalValue, currency)}
      empty={EMPTY}
      renderRow={(row) => (
        <ReportRow
          name={row.name}
          value={formatMoney(row.value, currency)}
          fraction={row.value / report.rows[0].value}
          tone="teal"
          caption={describeStock(row)}
          onPress={() => navigation.navigate('MaterialDetail', { id: row.id })}
        />
      )}
    />
  );
}
