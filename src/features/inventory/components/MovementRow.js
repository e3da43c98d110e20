import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Icon, Row, TimelineEvent } from '../../../components';
import { formatMoment } from '../../../lib/dates';
import { useSession } from '../../../runtime';
import { formatChange, formatQuantity, getMovementAppearance } from '../lib/labels';

function describeDetail({ countedQuantity, originalKind, originalQty, qty }, unit) {
  if (countedQuantity) return `Counted ${formatQuantity(countedQuantity, unit)}`;
  if (!originalQty) return null;
  const original = formatChange({ kind: originalKind, qty: originalQty });
  return Number(qty) === 0 ? `Cancelled, was ${original}` : `Corrected, was ${original}`;
}

/** `onCorrect` is undefined for a movement that the member may not correct. */
export const MovementRow = memo(function MovementRow({
  movement,
  unit,
  memberName,
  projectName,
  today,
  isFirst,
  isLast,
  onCorrect,
}) {
  const { timeZone } = useSession();
  const { label, icon, tone } = getMovementAppearance(movement);
  const origin = [
    memberName,
    formatMoment(movement.at, timeZone, today),
    movement.isPendingSync && 'To sync',
  ];
  const lines = [origin.filter(Boolean).join(' · '), describeDetail(movement, unit)];
  const isIncrease = movement.kind === 'in' && Number(movement.qty) > 0;
  return (
    <TimelineEvent
      icon={movement.isPendingSync ? 'cloud-upload' : icon}
      tone={tone}
      title={movement.kind === 'used' && projectName ? `Used on ${projectName}` : label}
      text={lines.filter(Boolean).join('\n')}
      trailing={
        <Row gap={6}>
          <AppText
            variant="bodyStrong"
            weight={700}
            tone={isIncrease ? 'success' : undefined}
            style={styles.change}
          >
            {formatChange(movement)}
          </AppText>
          {onCorrect && <Icon name="create-outline" size={18} tone="neutral" />}
        </Row>
      }
      isLast={isLast}
      onPress={onCorrect && (() => onCorrect(movement))}
      style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}
    />
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: 16 },
  firstRow: { paddingTop: 16 },
  lastRow: { paddingBottom: 16 },
  change: { lineHeight: 18 },
});
