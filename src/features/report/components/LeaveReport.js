import { useNavigation } from '@react-navigation/native';

import { IconTile, InitialsAvatar, ListRow, useSheet } from '../../../components';
import { formatDateRange } from '../../../lib/dates';
import { formatCount, formatNumber } from '../../../lib/numbers';
import { useToday } from '../../../runtime';
import { LEAVE_TYPES } from '../../leave';
import { useApprovedLeave, useReport } from '../hooks/useReport';
import { MemberSheet, SheetRows } from './MemberSheet';
import { ReportLayout } from './ReportLayout';
import { ReportRow } from './ReportRow';

const EMPTY = { icon: 'sunny', title: 'No leave in this period', text: 'Approved days appear here.' };

function describeDays({ annualDays, sickDays, unpaidDays }) {
  return Object.entries({ annual: annualDays, sick: sickDays, unpaid: unpaidDays })
    .filter(([, days]) => days > 0)
    .map(([type, days]) => `${formatNumber(days)} ${type}`)
    .join(' · ');
}

function ApprovedLeaveSheet({ row, range, ...sheetProps }) {
  const navigation = useNavigation();
  const today = useToday();
  const query = useApprovedLeave(row.id, range);

  function openRequest(id) {
    sheetProps.onClose();
    navigation.navigate('LeaveRequestDetail', { id });
  }

  return (
    <MemberSheet {...sheetProps} row={row} range={range}>
      <SheetRows query={query} subject="their leave">
        {({ items }) =>
          items.map(({ id, type, startDate, endDate, days }) => (
            <ListRow
              key={id}
              leading={<IconTile icon={LEAVE_TYPES[type].icon} tone={LEAVE_TYPES[type].tone} />}
              title={formatDateRange(startDate, endDate, today)}
              subtitle={`${LEAVE_TYPES[type].label} · ${formatCount(days, 'day')} in all`}
              hasChevron
              onPress={() => openRequest(id)}
            />
          ))
        }
      </SheetRows>
    </MemberSheet>
  );
}

export function LeaveReport(props) {
  const sheet = useSheet();
  const query = useReport('leave', props.range);
  const report = query.data;
  return (
    <>
      <ReportLayout
        {...props}
        name="leave"
        query={query}
        totalLabel="Leave used"
        total={report && formatCount(report.totalDays, 'day')}
        empty={EMPTY}
        renderRow={(row) => (
          <ReportRow
            leading={<InitialsAvatar id={row.id} name={row.name} />}
            name={row.name}
            value={formatCount(row.totalDays, 'day')}
            fraction={row.totalDays / report.rows[0].totalDays}
            tone="info"
            caption={describeDays(row)}
            onPress={() => sheet.open(row)}
          />
        )}
      />
      {sheet.value && <ApprovedLeaveSheet {...sheet.props} row={sheet.value} range={props.range} />}
    </>
  );
}
