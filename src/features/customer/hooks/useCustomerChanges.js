import { useChanges } from '../../../offline';
import { CUSTOMERS } from '../api/resources';
import { STAGE_BADGES } from '../lib/stages';

export function useCustomerChanges() {
  const { createRecord, updateRecord, deleteRecord } = useChanges();
  return {
    createCustomer: (values) =>
      createRecord({ ...CUSTOMERS, values, label: `Add customer “${values.name}”` }),
    updateCustomer: (customer, values) =>
      updateRecord({ ...CUSTOMERS, record: customer, values, label: `Edit “${customer.name}”` }),
    setStage: (customer, stage) =>
      updateRecord({
        ...CUSTOMERS,
        record: customer,
        values: { stage },
        label: `Set “${customer.name}” to ${STAGE_BADGES[stage].label}`,
      }),
    deleteCustomer: ({ id, name }) => deleteRecord({ ...CUSTOMERS, id, label: `Delete customer “${name}”` }),
  };
}
