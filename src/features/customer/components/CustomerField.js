import { InitialsAvatar, SelectField } from '../../../components';
import { useSearch } from '../../../lib/useSearch';
import { useCustomer, useCustomers } from '../hooks/useCustomers';

/** One more than a picker shows, so that it knows to suggest a search. */
const MAX_OPTION_COUNT = 41;

const toOption = ({ id, name }) => ({
  value: id,
  label: name,
  leading: <InitialsAvatar id={id} name={name} size={32} isSquare />,
});

/** A `SelectField` of the customers. `onChange` also receives the option, whose `label` is the name. */
export function CustomerField(props) {
  const search = useSearch();
  const { items = [] } = useCustomers({ search: search.term });
  const { data: selected } = useCustomer(props.value);
  return (
    <SelectField
      label="Customer"
      icon="business-outline"
      emptyText="No customers yet."
      options={items.slice(0, MAX_OPTION_COUNT).map(toOption)}
      selectedOption={selected && toOption(selected)}
      search={search}
      {...props}
    />
  );
}
