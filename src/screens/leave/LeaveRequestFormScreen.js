import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FormField, FormScreen, showToast } from '../../components';
import {
  DraftSummary,
  evaluateDraft,
  PeriodField,
  TypeField,
  useLeaveChanges,
  useOwnLeave,
} from '../../features/leave';
import { TEXT_RULES } from '../../lib/fieldRules';
import { useServices, useToday } from '../../runtime';

export function LeaveRequestFormScreen() {
  const { crypto } = useServices();
  const today = useToday();
  const { ledger } = useOwnLeave();
  const { createRequest } = useLeaveChanges();
  // With its ID known, the request is not taken for an overlap with itself while it is being sent.
  const [id] = useState(crypto.createId);
  const form = useForm({ defaultValues: { type: 'annual', period: null, note: '' } });
  const [type, period] = useWatch({ control: form.control, name: ['type', 'period'] });
  const evaluation = period && evaluateDraft({ id, type, ...period }, ledger, today);

  async function handleSubmit({ note }) {
    const { isSent } = await createRequest(
      { id, type, ...period, note: note.trim() || null },
      evaluation.days,
    );
    if (isSent) showToast('Request sent');
    else showToast('Saved on this phone. It’s sent once you’re online.', { icon: 'cloud-upload' });
  }

  return (
    <FormScreen
      title="Request leave"
      form={form}
      submitLabel="Send request"
      isSubmitDisabled={!evaluation || Boolean(evaluation.problem)}
      summary={<DraftSummary period={period} evaluation={evaluation} />}
      onSubmit={handleSubmit}
    >
      <FormField form={form} name="type" as={TypeField} />
      <FormField form={form} name="period" as={PeriodField} holidayDates={ledger.holidayDates} />
      <FormField form={form} name="note" label="Note" kind="multiline" isOptional rules={TEXT_RULES} />
    </FormScreen>
  );
}
