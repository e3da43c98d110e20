import { StyleSheet } from 'react-native';

import { AppText, ColumnChart, IconButton, Row, Stack, SurfaceCard, ToneBadge } from '../../../components';
import { addDays, countDaysBetween, formatDateAs, formatDuration, getWeekStart } from '../../../lib/dates';
import { useToday } from '../../../runtime';

const HOUR_SECONDS = 3600;

/** "4–10 January", or "28 Dec – 3 Jan" across two months. The year is added unless it is that of `today`. */
function formatWeek(weekStart, today) {
  const weekEnd = addDays(weekStart, 6);
  const year = weekEnd.slice(0, 4) === today.slice(0, 4) ? '' : ' YYYY';
  return weekStart.slice(0, 7) === weekEnd.slice(0, 7)
    ? `${formatDateAs(weekStart, 'D')}–${formatDateAs(weekEnd, `D MMMM${year}`)}`
    : `${formatDateAs(weekStart, 'D MMM')} – ${formatDateAs(weekEnd, `D MMM${year}`)}`;
}

function PunctualityBadge({ workSessions }) {
  const arrivals = workSessions.filter((session) => session.isOnTime !== undefined);
  if (arrivals.length === 0) return null;
  const onTimeCount = arrivals.filter((session) => session.isOnTime).length;
  const tone = onTimeCount * 2 >= arrivals.length ? 'success' : 'warning';
  return <ToneBadge tone={tone} label={`${onTimeCount} of ${arrivals.length} on time`} />;
}

function Hours({ timesheet }) {
  const columns = timesheet.days.map(({ date, durationSeconds, unconfirmedSeconds }) => ({
    key: date,
    label: formatDateAs(date, 'ddd'),
    value: durationSeconds,
    valueLabel: (durationSeconds / HOUR_SECONDS).toFixed(1),
    isHatched: unconfirmedSeconds > 0,
  }));
  return (
    <>
      <Stack gap={0}>
        <Row justify="space-between" wraps gap={4}>
          <AppText variant="titleLarge">{formatDuration(timesheet.totalSeconds)}</AppText>
          <PunctualityBadge workSessions={timesheet.workSessions} />
        </Row>
        {timesheet.unconfirmedSeconds > 0 && (
          <AppText variant="caption" tone="warning">
            Includes {formatDuration(timesheet.unconfirmedSeconds)} not yet confirmed
          </AppText>
        )}
      </Stack>
      {timesheet.totalSeconds > 0 && <ColumnChart columns={columns} />}
    </>
  );
}

/** Pages through the weeks, and shows the hours of `timesheet` once it has loaded. */
export function WeekCard({ weekStart, timesheet, onWeekChange }) {
  const today = useToday();
  const weeksAgo = countDaysBetween(weekStart, getWeekStart(today)) / 7;
  return (
    <SurfaceCard style={styles.card}>
      <Row gap={8}>
        <IconButton
          variant="muted"
          icon="chevron-back"
          label="Previous week"
          onPress={() => onWeekChange(addDays(weekStart, -7))}
        />
        <Stack gap={0} isFlexible aria-live="polite">
          <AppText variant="bodyStrong" align="center">
            {formatWeek(weekStart, today)}
          </AppText>
          <AppText variant="caption" isSecondary align="center">
            {['This week', 'Last week'][weeksAgo] ?? `${weeksAgo} weeks ago`}
          </AppText>
        </Stack>
        <IconButton
          variant="muted"
          icon="chevron-forward"
          label="Next week"
          isDisabled={weeksAgo <= 0}
          onPress={() => onWeekChange(addDays(weekStart, 7))}
        />
      </Row>
      {timesheet && <Hours timesheet={timesheet} />}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({ card: { gap: 10, paddingTop: 12 } });
