import { RangeCalendar, RowGroup, selectRangeDate, Stack, SurfaceCard, ToggleRow } from '../../../components';
import { addDays, formatDate } from '../../../lib/dates';
import { useToday } from '../../../runtime';
import { MAX_PERIOD_DAYS } from '../lib/period';

function HalfDaySwitches({ period, onChange }) {
  const today = useToday();
  const isOneDay = period.startDate === period.endDate;
  // One day can lose its morning or its afternoon, but not both.
  const base = isOneDay ? { ...period, startsAtNoon: false, endsAtNoon: false } : period;
  return (
    <RowGroup dividerInset={16}>
      <ToggleRow
        title={isOneDay ? 'Afternoon only' : 'Start at noon'}
        subtitle={`Off from 12:00 on ${formatDate(period.startDate, today)}`}
        isOn={period.startsAtNoon}
        onChange={(startsAtNoon) => onChange({ ...base, startsAtNoon })}
      />
      <ToggleRow
        title={isOneDay ? 'Morning only' : 'End at noon'}
        subtitle={`Back at 12:00 on ${formatDate(period.endDate, today)}`}
        isOn={period.endsAtNoon}
        onChange={(endsAtNoon) => onChange({ ...base, endsAtNoon })}
      />
    </RowGroup>
  );
}

/** `value` is a period, or null before the first tap. */
export function PeriodField({ value, onChange, holidayDates }) {
  const range = { from: value?.startDate, to: value?.endDate };

  function handleDatePress(date) {
    const { from, to } = selectRangeDate(range, date);
    onChange({ startDate: from, endDate: to, startsAtNoon: false, endsAtNoon: false });
  }

  return (
    <Stack>
      <SurfaceCard style={{ padding: 12 }}>
        <RangeCalendar
          {...range}
          maxDate={range.from && addDays(range.from, MAX_PERIOD_DAYS - 1)}
          mutedDates={holidayDates}
          onDatePress={handleDatePress}
        />
      </SurfaceCard>
      {value && <HalfDaySwitches period={value} onChange={onChange} />}
    </Stack>
  );
}
