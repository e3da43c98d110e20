import { FormField } from '../../../components';
import { NAME_RULES, requireValue } from '../../../lib/fieldRules';

export function NameField(props) {
  return (
    <FormField
      name="name"
      label="Name"
      icon="person-outline"
      autoCapitalize="words"
      rules={requireValue('Enter a name.', NAME_RULES)}
      {...props}
    />
  );
}
