import { useRecordList } from '../../../api';
import { compareByName } from '../../../lib/search';
import { useChanges } from '../../../offline';
import { CONTACTS } from '../api/resources';
import { belongsToCustomer } from '../lib/filters';

export function useContacts(customerId) {
  return useRecordList({
    ...CONTACTS,
    params: { customerId },
    matches: belongsToCustomer,
    compare: compareByName,
    loadsAllPages: true,
  });
}

export function useContactChanges(customerId) {
  const { createRecord, updateRecord, deleteRecord } = useChanges();
  return {
    createContact: (values) =>
      createRecord({ ...CONTACTS, values: { ...values, customerId }, label: `Add contact “${values.name}”` }),
    updateContact: (contact, values) =>
      updateRecord({ ...CONTACTS, record: contact, values, label: `Edit contact “${contact.name}”` }),
    deleteContact: ({ id, name }) => deleteRecord({ ...CONTACTS, id, label: `Delete contact “${name}”` }),
  };
}
