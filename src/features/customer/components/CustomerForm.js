import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { FieldFrame, FormField, FormScreen, SegmentedControl } from '../../../components';
import { limitLength, NAME_RULES, requireValue } from '../../../lib/fieldRules';
import { useCustomerChanges } from '../hooks/useCustomerChanges';
import { trimValues } from '../lib/formValues';
import { OPEN_STAGES, toStageOption } from '../lib/stages';
import { PhoneAndEmailFields } from './PhoneAndEmailFields';

const ADDRESS_RULES = limitLength(500);
const STAGE_OPTIONS = OPEN_STAGES.map(toStageOption);

function StageField({ value, onChange }) {
  return (
    <FieldFrame label="Stage">
      <SegmentedControl options={STAGE_OPTIONS} value={value} onChange={onChange} isOnBackground />
    </FieldFrame>
  );
}

/** Edits `customer`, or without one creates a customer and calls `onCreated({ id })`. */
export function CustomerForm({ customer, onCreated }) {
  // An edit is compared with what the user saw, so it leaves a colleague's later changes alone.
  const [original] = useState(customer);
  const { createCustomer, updateCustomer } = useCustomerChanges();
  const form = useForm({
    defaultValues: {
      name: original?.name ?? '',
      phone: original?.phone ?? '',
      email: original?.email ?? '',
      address: original?.address ?? '',
      stage: original?.stage ?? 'lead',
    },
  });
  const saveCustomer = (values) =>
    original ? updateCustomer(original, trimValues(values)) : createCustomer(trimValues(values));

  return (
    <FormScreen
      title={original ? 'Edit customer' : 'New customer'}
      form={form}
      onSubmit={saveCustomer}
      onSaved={original ? undefined : onCreated}
    >
      <FormField
        form={form}
        name="name"
        label="Name"
        placeholder="Firm or person"
        autoCapitalize="words"
        rules={requireValue('Enter the customer’s name.', NAME_RULES)}
      />
      <PhoneAndEmailFields form={form} />
      <FormField
        form={form}
        name="address"
        label="Address"
        kind="multiline"
        isOptional
        rules={ADDRESS_RULES}
      />
      {!original && <FormField form={form} name="stage" as={StageField} />}
    </FormScreen>
  );
}
