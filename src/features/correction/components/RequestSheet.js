import { useForm } from 'react-hook-form';

import { DateField, FormField, FormSheet, showToast } from '../../../components';
import { requireValue, TEXT_RULES } from '../../../lib/fieldRules';
import { useToday } from '../../../runtime';
import { useCorrectionActions } from '../hooks/useCorrections';

export function RequestSheet({ date, ...sheetProps }) {
  const today = useToday();
  const { createRequest } = useCorrectionActions();
  const form = useForm({ defaultValues: { date, message: '' } });

  async function handleSubmit(values) {
    const { isSent } = await createRequest(values);
    showToast(isSent ? 'Request sent to your managers' : 'Saved on this phone');
  }

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      icon="create"
      title="Request a correction"
      subtitle="A manager checks it and changes your hours"
      submitLabel="Send request"
      onSubmit={handleSubmit}
    >
      <FormField form={form} name="date" as={DateField} label="Day" maxDate={today} />
      <FormField
        form={form}
        name="message"
        kind="multiline"
        label="What should it say?"
        placeholder="I forgot to clock out. I left at 15:30."
        rules={requireValue('Say what is wrong, and the right times.', TEXT_RULES)}
      />
    </FormSheet>
  );
}
