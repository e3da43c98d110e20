import { useForm } from 'react-hook-form';

import { FormField, FormSheet } from '../../../components';
import { NAME_RULES, requireValue } from '../../../lib/fieldRules';
import { useContactChanges } from '../hooks/useContacts';
import { trimValues } from '../lib/formValues';
import { PhoneAndEmailFields } from './PhoneAndEmailFields';

/** Edits `contact`, or without one adds a contact to `customer`. */
export function ContactSheet({ customer, contact, ...sheetProps }) {
  const { createContact, updateContact } = useContactChanges(customer.id);
  const form = useForm({
    defaultValues: {
      name: contact?.name ?? '',
      jobTitle: contact?.jobTitle ?? '',
      phone: contact?.phone ?? '',
      email: contact?.email ?? '',
    },
  });
  const saveContact = (values) =>
    contact ? updateContact(contact, trimValues(values)) : createContact(trimValues(values));

  return (
    <FormSheet
      {...sheetProps}
      icon="person"
      title={contact ? 'Edit contact' : 'New contact'}
      subtitle={customer.name}
      form={form}
      onSubmit={saveContact}
    >
      <FormField
        form={form}
        name="name"
        label="Name"
        autoCapitalize="words"
        rules={requireValue('Enter the person’s name.', NAME_RULES)}
      />
      <FormField form={form} name="jobTitle" label="Job title" isOptional rules={NAME_RULES} />
      <PhoneAndEmailFields form={form} />
    </FormSheet>
  );
}
