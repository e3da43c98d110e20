import { useForm } from 'react-hook-form';

import { AppText, FormField, FormSheet, InsetPanel, showToast } from '../../../components';
import { formatDate } from '../../../lib/dates';
import { requireValue, TEXT_RULES } from '../../../lib/fieldRules';
import { useToday } from '../../../runtime';
import { useMemberNames } from '../../member';
import { useCorrectionActions } from '../hooks/useCorrections';

export function CloseRequestSheet({ request, isDeclined, ...sheetProps }) {
  const today = useToday();
  const getMemberName = useMemberNames();
  const { closeRequest } = useCorrectionActions();
  const form = useForm({ defaultValues: { reply: '' } });
  const label = isDeclined ? 'Decline request' : 'Mark as resolved';

  async function handleSubmit({ reply }) {
    await closeRequest(request.id, { isDeclined, reply });
    showToast(isDeclined ? 'Request declined' : 'Request resolved');
  }

  return (
    <FormSheet
      {...sheetProps}
      form={form}
      icon={isDeclined ? 'close-circle' : 'checkmark-circle'}
      tone={isDeclined ? 'danger' : 'success'}
      title={label}
      subtitle={`${getMemberName(request.memberId)} · ${formatDate(request.date, today)}`}
      submitLabel={label}
      submitVariant={isDeclined ? 'destructive' : 'primary'}
      onSubmit={handleSubmit}
    >
      <InsetPanel>
        <AppText>{request.message}</AppText>
      </InsetPanel>
      <FormField
        form={form}
        name="reply"
        label="Reply"
        hint="This changes no hours."
        isOptional={!isDeclined}
        rules={isDeclined ? requireValue('Say why you’re declining this.', TEXT_RULES) : TEXT_RULES}
      />
    </FormSheet>
  );
}
