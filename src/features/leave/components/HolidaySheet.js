import { useForm } from 'react-hook-form';

import { DateField, FormField, FormSheet } from '../../../components';
import { NAME_RULES, requireValue } from '../../../lib/fieldRules';
import { useHolidayChanges } from '../hooks/useHolidays';

export function HolidaySheet(sheetProps) {
  const { createHoliday } = useHolidayChanges();
  const form = useForm({ defaultValues: { name: '', date: null } });
  return (
    <FormSheet
      {...sheetProps}
      icon="flag"
      title="New holiday"
      subtitle="Leave that includes it is counted again."
      form={form}
      submitLabel="Add holiday"
      onSubmit={createHoliday}
    >
      <FormField
        form={form}
        name="name"
        label="Holiday name"
        placeholder="Good Friday"
        rules={requireValue('Enter a name.', NAME_RULES)}
      />
      <FormField form={form} name="date" as={DateField} label="Date" rules={requireValue('Choose a date.')} />
    </FormSheet>
  );
}
