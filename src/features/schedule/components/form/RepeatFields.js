import { useWatch } from 'react-hook-form';

import { Chip, DateField, FieldFrame, FormField, Row, ToggleRow } from '../../../../components';
import { addDays, getWeekdayIndex, getWeekStart, listDates } from '../../../../lib/dates';

const WEEKDAY_LABELS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
const MAX_REPEAT_DAYS = 366;
/** This week and the next. */
const SUGGESTED_DAY_COUNT = 14;

const RepeatToggle = ({ value, onChange }) => (
  <ToggleRow
    title="Repeat"
    isOn={value}
    onChange={onChange}
    style={{ minHeight: 48, paddingHorizontal: 2 }}
  />
);

/** `value` holds ISO weekdays: 1 is Monday. */
function WeekdayField({ value, onChange, error }) {
  const toggleWeekday = (weekday) =>
    onChange(
      value.includes(weekday) ? value.filter((other) => other !== weekday) : [...value, weekday].sort(),
    );
  return (
    <FieldFrame label="On" error={error}>
      <Row gap={8} wraps>
        {WEEKDAY_LABELS.map((label, index) => (
          <Chip
            key={label}
            role="checkbox"
            label={label}
            isSelected={value.includes(index + 1)}
            onPress={() => toggleWeekday(index + 1)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const validateWeekdays = (weekdays, { isRepeated }) =>
  !isRepeated || weekdays.length > 0 || 'Choose at least one day.';

function validateUntil(until, { isRepeated, date, weekdays }) {
  if (!isRepeated) return true;
  if (until > addDays(date, MAX_REPEAT_DAYS)) return 'An assignment can repeat for a year at most.';
  const hasOccurrence = listDates(date, until).some((day) => weekdays.includes(getWeekdayIndex(day) + 1));
  return hasOccurrence || 'None of the chosen weekdays is between the first and the last day.';
}

export function RepeatFields({ form }) {
  const [isRepeated, date, endDate] = useWatch({
    control: form.control,
    name: ['isRepeated', 'date', 'endDate'],
  });
  if (endDate) return null;

  function suggestUntil() {
    const until = form.getValues('until');
    if (!until || until < date) form.setValue('until', addDays(getWeekStart(date), SUGGESTED_DAY_COUNT - 1));
  }

  return (
    <>
      <FormField form={form} name="isRepeated" as={RepeatToggle} rules={{ onChange: suggestUntil }} />
      {isRepeated && (
        <>
          <FormField form={form} name="weekdays" as={WeekdayField} rules={{ validate: validateWeekdays }} />
          <FormField
            form={form}
            name="until"
            as={DateField}
            label="Until"
            minDate={date}
            maxDate={addDays(date, MAX_REPEAT_DAYS)}
            rules={{ validate: validateUntil }}
          />
        </>
      )}
    </>
  );
}
