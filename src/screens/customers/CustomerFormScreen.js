import { QueryContent, Screen } from '../../components';
import { CustomerForm, useCustomer } from '../../features/customer';

/** Edits the customer with the route's `id`, or creates one and opens it. */
export function CustomerFormScreen({ navigation, route }) {
  const id = route.params?.id;
  const query = useCustomer(id);
  if (id && !query.data) {
    return (
      <Screen title="Edit customer" kind="close" query={query} subject="this customer">
        <QueryContent query={query} />
      </Screen>
    );
  }
  return (
    <CustomerForm
      customer={query.data}
      onCreated={(created) => navigation.replace('CustomerDetail', { id: created.id })}
    />
  );
}
