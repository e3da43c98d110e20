import { useContacts } from '../hooks/useContacts';
import { useCustomer } from '../hooks/useCustomers';

function CustomerPreloader({ id }) {
  useCustomer(id);
  useContacts(id);
  return null;
}

/** Caches the customer of `project` and its contacts. */
export function ProjectCustomerPreloader({ project }) {
  return project.customerId ? <CustomerPreloader id={project.customerId} /> : null;
}
