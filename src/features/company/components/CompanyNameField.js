import { FormField } from '../../../components';
import { NAME_RULES, requireValue } from '../../../lib/fieldRules';

export function CompanyNameField(props) {
  return (
    <FormField
      label="Company name"
      icon="business-outline"
      autoCapitalize="words"
      rules={requireValue('Enter your company’s name.', NAME_RULES)}
      {...props}
    />
  );
}
