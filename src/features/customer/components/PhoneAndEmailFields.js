import { FormField } from '../../../components';
import { EMAIL_RULES, limitLength } from '../../../lib/fieldRules';

const PHONE_RULES = limitLength(50);

/** The `phone` and `email` fields of a customer's or a contact's `form`. */
export function PhoneAndEmailFields({ form }) {
  return (
    <>
      <FormField form={form} name="phone" label="Phone" kind="phone" isOptional rules={PHONE_RULES} />
      <FormField form={form} name="email" label="E-mail" kind="email" isOptional rules={EMAIL_RULES} />
    </>
  );
}
