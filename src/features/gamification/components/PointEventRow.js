import { memo } from 'react';

import { AppText, IconTile, ListRow, RowGroup } from '../../../components';
import { formatMoment } from '../../../lib/dates';
import { formatNumber } from '../../../lib/numbers';
import { useSession } from '../../../runtime';
import { POINT_REASONS } from '../lib/reasons';

export const PointEventRow = memo(function PointEventRow({ event, today }) {
  const { icon, tone, label, description } = POINT_REASONS[event.reason];
  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={event.taskTitle ?? description}
      subtitle={`${label} · ${formatMoment(event.at, useSession().timeZone, today)}`}
      trailing={
        <AppText variant="bodyStrong" tone="success" isTabular>
          +{formatNumber(event.points)}
        </AppText>
      }
    />
  );
});

export function NoPointEventsRow() {
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="trophy" />}
        title="No points yet"
        subtitle="Each award will be listed here."
      />
    </RowGroup>
  );
}
