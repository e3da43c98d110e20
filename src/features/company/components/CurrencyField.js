import { SelectField } from '../../../components';
import { CURRENCY_OPTIONS, formatCurrency } from '../lib/region';

export function CurrencyField(props) {
  const selectedOption = { value: props.value, label: formatCurrency(props.value) };
  return (
    <SelectField
      label="Currency"
      icon="cash-outline"
      options={CURRENCY_OPTIONS}
      selectedOption={selectedOption}
      {...props}
    />
  );
}
