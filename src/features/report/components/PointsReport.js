import { AppText, IconTile, InitialsAvatar, ListRow, Row, useSheet } from '../../../components';
import { formatCount, formatNumber } from '../../../lib/numbers';
import { POINT_REASONS } from '../../gamification';
import { usePointsBreakdown, useReport } from '../hooks/useReport';
import { MemberSheet, SheetRows } from './MemberSheet';
import { ReportLayout } from './ReportLayout';
import { ReportRow } from './ReportRow';

const EMPTY = {
  icon: 'trophy',
  title: 'No points in this period',
  text: 'Pick another period to see earlier ones.',
};

function PointsBreakdownSheet({ row, range, ...sheetProps }) {
  const query = usePointsBreakdown(row.id, range);
  return (
    <MemberSheet {...sheetProps} row={row} range={range}>
      <SheetRows query={query} subject="their points">
        {({ rows }) =>
          rows.map(({ reason, awardCount, points }) => (
            <ListRow
              key={reason}
              leading={<IconTile icon={POINT_REASONS[reason].icon} tone={POINT_REASONS[reason].tone} />}
              title={POINT_REASONS[reason].label}
              subtitle={formatCount(awardCount, 'time')}
              trailing={<AppText variant="bodyStrong">+{formatNumber(points)}</AppText>}
            />
          ))
        }
      </SheetRows>
    </MemberSheet>
  );
}

export function PointsReport(props) {
  const sheet = useSheet();
  const query = useReport('points', props.range);
  const report = query.data;
  return (
    <>
      <ReportLayout
        {...props}
        name="points"
        query={query}
        totalLabel="Points earned"
        total={report && formatNumber(report.totalPoints)}
        empty={EMPTY}
        renderRow={(row) => (
          <ReportRow
            leading={
              <Row gap={8}>
                <AppText variant="label" isSecondary align="center" style={{ minWidth: 18 }}>
                  {row.rank}
                </AppText>
                <InitialsAvatar id={row.id} name={row.name} />
              </Row>
            }
            name={row.name}
            value={formatNumber(row.points)}
            fraction={row.points / report.rows[0].points}
            onPress={() => sheet.open(row)}
          />
        )}
      />
      {sheet.value && <PointsBreakdownSheet {...sheet.props} row={sheet.value} range={props.range} />}
    </>
  );
}
