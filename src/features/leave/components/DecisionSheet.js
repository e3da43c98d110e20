import { useForm } from 'react-hook-form';

import { FormField, FormSheet, showToast } from '../../../components';
import { requireValue, TEXT_RULES } from '../../../lib/fieldRules';
import { useMemberNames } from '../../member';
import { useLeaveChanges } from '../hooks/useLeaveChanges';
import { LEAVE_TYPES } from '../lib/appearance';
import { RequestFacts } from './RequestFacts';

const OPTIONAL_REASON = { isOptional: true, rules: TEXT_RULES };

const ACTIONS = {
  approve: {
    sheet: {
      icon: 'checkmark-circle',
      tone: 'success',
      title: 'Approve leave?',
      submitLabel: 'Approve leave',
    },
    reasonField: { ...OPTIONAL_REASON, label: 'Message' },
    toast: 'Leave approved',
  },
  reject: {
    sheet: {
      icon: 'close-circle',
      tone: 'danger',
      title: 'Reject request?',
      submitLabel: 'Reject request',
      submitVariant: 'destructive',
    },
    reasonField: { label: 'Reason', rules: requireValue('Say why, so they can plan around it.', TEXT_RULES) },
    toast: 'Request rejected',
  },
  cancel: {
    sheet: {
      icon: 'remove-circle',
      tone: 'danger',
      title: 'Cancel this leave?',
      submitLabel: 'Cancel leave',
      submitVariant: 'destructive',
    },
    reasonField: { ...OPTIONAL_REASON, label: 'Reason' },
    toast: 'Leave cancelled',
  },
};

function DecisionForm({ request, action, ...sheetProps }) {
  const { decideRequest } = useLeaveChanges();
  const getMemberName = useMemberNames();
  const form = useForm({ defaultValues: { reason: '' } });
  const { sheet, reasonField, toast } = ACTIONS[action];

  async function handleSubmit({ reason }) {
    await decideRequest(request, action, reason.trim() || null);
    showToast(toast);
  }

  return (
    <FormSheet
      {...sheetProps}
      {...sheet}
      subtitle={`${getMemberName(request.memberId)} · ${LEAVE_TYPES[request.type].label}`}
      form={form}
      onSubmit={handleSubmit}
    >
      <RequestFacts request={request} showsNote />
      <FormField
        form={form}
        name="reason"
        kind="multiline"
        hint="They see this in their timeline."
        {...reasonField}
      />
    </FormSheet>
  );
}

/** `sheet` comes from `useSheet`, opened with `{ request, action }`; `action` is approve, reject or cancel. */
export function DecisionSheet({ sheet }) {
  return sheet.value ? <DecisionForm key={sheet.key} {...sheet.props} {...sheet.value} /> : null;
}
