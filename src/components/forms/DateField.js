import { formatDate } from '../../lib/dates';
import { ActionButton } from '../ActionButton';
import { ModalSheet } from '../sheets/ModalSheet';
import { useSheet } from '../sheets/useSheet';
import { RangeCalendar } from './RangeCalendar';
import { ButtonField } from './SelectField';

/** `value` is `YYYY-MM-DD` or null. An optional date can be removed again. */
export function DateField({ value, onChange, minDate, maxDate, ...fieldProps }) {
  const sheet = useSheet();

  function selectDate(date) {
    onChange(date);
    sheet.close();
  }

  return (
    <>
      <ButtonField
        icon="calendar-outline"
        text={value && formatDate(value)}
        placeholder="Choose a date"
        onPress={() => sheet.open()}
        {...fieldProps}
      />
      <ModalSheet {...sheet.props} icon="calendar" title={fieldProps.label}>
        <RangeCalendar from={value} minDate={minDate} maxDate={maxDate} onDatePress={selectDate} />
        {fieldProps.isOptional && Boolean(value) && (
          <ActionButton variant="muted" isCompact label="Remove date" onPress={() => selectDate(null)} />
        )}
      </ModalSheet>
    </>
  );
}
