import { AppText, Icon, Row, Stack, SurfaceCard, Touchable } from '../../../components';
import { useToday } from '../../../runtime';
import { makeStyles, radius, TOUCH_TARGET_SIZE } from '../../../theme';
import { formatRange } from '../lib/ranges';
import { ReportChart } from './ReportChart';

/** The card with a report's total, range and chart. `total` and `chart` are undefined until loaded. */
export function ReportSummary({ label, total, chart, range, onRangePress }) {
  const styles = useStyles();
  const rangeLabel = formatRange(range, useToday());
  return (
    <SurfaceCard style={styles.card}>
      <Row wraps gap={8} justify="space-between">
        <Stack gap={0} accessible style={styles.total}>
          <AppText variant="caption" isSecondary>
            {label}
          </AppText>
          <AppText variant="titleLarge">{total ?? '–'}</AppText>
        </Stack>
        <Touchable aria-label={`Period: ${rangeLabel}`} onPress={onRangePress} style={styles.rangeButton}>
          <Icon name="calendar-outline" size={18} />
          <AppText variant="label" style={styles.rangeLabel}>
            {rangeLabel}
          </AppText>
          <Icon name="chevron-down" size={16} />
        </Touchable>
      </Row>
      <ReportChart chart={chart} />
    </SurfaceCard>
  );
}

const useStyles = makeStyles((theme) => ({
  card: { gap: 8 },
  total: { flexShrink: 1 },
  rangeButton: {
    minHeight: TOUCH_TARGET_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.full,
    backgroundColor: theme.colorSurfaceMuted,
  },
  rangeLabel: { flexShrink: 1 },
}));
