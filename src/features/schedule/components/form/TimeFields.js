import { useWatch } from 'react-hook-form';

import { DateField, FormField, Row, TimeField } from '../../../../components';
import { addDays } from '../../../../lib/dates';
import { endsOnNextDay } from '../../lib/assignmentForm';

/** The server accepts 31 days, which any times on dates this far apart stay within. */
const MAX_EXTRA_DAYS = 30;
const HALF_WIDTH = { flex: 1 };

function validateEndDate(endDate, { date, startTime, endTime }) {
  if (!endDate) return true;
  if (`${endDate} ${endTime}` <= `${date} ${startTime}`) return 'The end must be after the start.';
  return endDate <= addDays(date, MAX_EXTRA_DAYS) || 'One assignment can last 31 days at most.';
}

export function TimeFields({ form }) {
  const values = useWatch({ control: form.control });
  // An asset can stay on a site overnight; people work one shift a day, which is a repeat.
  const hasEndDate = Boolean(values.endDate) || (values.kind === 'asset' && !values.isRepeated);
  return (
    <>
      <FormField form={form} name="date" as={DateField} label="Date" />
      <Row align="flex-start">
        <FormField form={form} name="startTime" as={TimeField} label="From" style={HALF_WIDTH} />
        <FormField
          form={form}
          name="endTime"
          as={TimeField}
          label="To"
          hint={endsOnNextDay(values) && 'On the next day'}
          style={HALF_WIDTH}
        />
      </Row>
      {hasEndDate && (
        <FormField
          form={form}
          name="endDate"
          as={DateField}
          label="Last day"
          placeholder="Same day"
          isOptional
          minDate={values.date}
          maxDate={addDays(values.date, MAX_EXTRA_DAYS)}
          rules={{ validate: validateEndDate }}
        />
      )}
    </>
  );
}
