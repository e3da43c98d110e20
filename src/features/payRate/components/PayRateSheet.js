import { Big } from 'big.js';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { ActionButton, ConfirmSheet, DateField, FormField, FormSheet, useSheet } from '../../../components';
import { getDecimalRules, requireValue } from '../../../lib/fieldRules';
import { parseDecimal } from '../../../lib/numbers';
import { useServices, useSession, useToday } from '../../../runtime';
import { usePayRateActions } from '../hooks/usePayRates';

const MONEY_SCALE = 2;
const HOURLY_COST_RULES = requireValue('Enter the cost of one hour.', getDecimalRules(MONEY_SCALE));

/** Adds a pay rate for `member`, or edits `rate`. */
export function PayRateSheet({ member, rate, ...sheetProps }) {
  const { currency } = useSession().company;
  const today = useToday();
  const deleteSheet = useSheet();
  const { createPayRate, updatePayRate, deletePayRate } = usePayRateActions();
  const { crypto } = useServices();
  // The ID outlives a failed attempt, so that a retry after a lost response adds no second rate.
  const [newRateId] = useState(() => crypto.createId());
  const form = useForm({
    defaultValues: {
      hourlyCost: rate ? new Big(rate.hourlyCost).toFixed(MONEY_SCALE) : '',
      validFrom: rate?.validFrom ?? today,
    },
  });

  function handleSubmit({ hourlyCost, validFrom }) {
    const values = { hourlyCost: parseDecimal(hourlyCost, MONEY_SCALE), validFrom };
    return rate
      ? updatePayRate(rate.id, values)
      : createPayRate({ id: newRateId, memberId: member.id, ...values });
  }

  async function handleDelete() {
    await deletePayRate(rate.id);
    sheetProps.onClose();
  }

  return (
    <>
      <FormSheet
        {...sheetProps}
        form={form}
        icon="cash"
        tone="success"
        title={rate ? 'Edit pay rate' : 'New pay rate'}
        subtitle={member.name}
        onSubmit={handleSubmit}
        footer={
          rate && (
            <ActionButton
              variant="text"
              tone="danger"
              isCompact
              label="Delete rate"
              onPress={() => deleteSheet.open()}
            />
          )
        }
      >
        <FormField
          form={form}
          name="hourlyCost"
          rules={HOURLY_COST_RULES}
          kind="decimal"
          label={`Cost per hour (${currency})`}
        />
        <FormField
          form={form}
          name="validFrom"
          as={DateField}
          label="Applies from"
          hint="Project costs use it from this day until the next rate."
        />
      </FormSheet>
      <ConfirmSheet
        {...deleteSheet.props}
        icon="trash"
        title="Delete this pay rate?"
        text="Project costs for its days will use the rate before it, or show as hours without a rate."
        confirmLabel="Delete"
        isDestructive
        onConfirm={handleDelete}
      />
    </>
  );
}
