import { useForm } from 'react-hook-form';

import { FormField, FormScreen, showToast } from '../../components';
import {
  CompanyNameField,
  CurrencyField,
  TIME_ZONE_RULES,
  TimeZoneField,
  useUpdateCompany,
} from '../../features/company';
import { useSession } from '../../runtime';

const MAX_LEAVE_DAYS = 366;

const LEAVE_DAYS_RULES = {
  validate: (text) =>
    (/^\d+$/.test(text.trim()) && Number(text) <= MAX_LEAVE_DAYS) ||
    `Enter whole days, from 0 to ${MAX_LEAVE_DAYS}.`,
};

export function CompanyFormScreen() {
  const { company, hasModule } = useSession();
  const updateCompany = useUpdateCompany();
  const { name, timeZone, currency, leaveDaysPerYear } = company;
  const form = useForm({
    defaultValues: { name, timeZone, currency, leaveDaysPerYear: String(leaveDaysPerYear) },
  });

  async function handleSubmit(values) {
    await updateCompany({ ...values, leaveDaysPerYear: Number(values.leaveDaysPerYear) });
    showToast('Company settings saved');
  }

  return (
    <FormScreen title="Company settings" form={form} onSubmit={handleSubmit}>
      <CompanyNameField form={form} name="name" />
      <FormField
        form={form}
        name="timeZone"
        as={TimeZoneField}
        rules={TIME_ZONE_RULES}
        hint="Decides when a day ends, also in past timesheets."
      />
      <FormField
        form={form}
        name="currency"
        as={CurrencyField}
        hint="Amounts already entered are not converted."
      />
      {hasModule('leave') && (
        <FormField
          form={form}
          name="leaveDaysPerYear"
          label="Leave days a year"
          kind="integer"
          icon="sunny-outline"
          hint="For everyone who has no allowance of their own."
          rules={LEAVE_DAYS_RULES}
        />
      )}
    </FormScreen>
  );
}
