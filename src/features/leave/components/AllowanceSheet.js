import { useForm } from 'react-hook-form';

import { FormField, FormSheet } from '../../../components';
import { parseDecimal } from '../../../lib/numbers';
import { useSession } from '../../../runtime';
import { useSetAllowance } from '../hooks/useLeaveBalance';
import { formatDays } from '../lib/format';

const MAX_ALLOWANCE_DAYS = 366;

/** Returns null for blank `text`, and NaN for text that is not a number. */
const parseDays = (text) => (text.trim() ? Number(parseDecimal(text, 1) ?? NaN) : null);

function validateDays(text) {
  const days = parseDays(text);
  const isValid = days === null || (days % 0.5 === 0 && days <= MAX_ALLOWANCE_DAYS);
  return isValid || `Enter whole or half days, up to ${MAX_ALLOWANCE_DAYS}.`;
}

export function AllowanceSheet({ member, balance, ...sheetProps }) {
  const { company } = useSession();
  const setAllowance = useSetAllowance(member.id);
  const form = useForm({
    defaultValues: { days: balance.hasOwnAllowance ? String(balance.allowanceDays) : '' },
  });
  return (
    <FormSheet
      {...sheetProps}
      icon="sunny"
      tone="warning"
      title="Leave allowance"
      subtitle={member.name}
      form={form}
      onSubmit={({ days }) => setAllowance(parseDays(days))}
    >
      <FormField
        form={form}
        name="days"
        kind="decimal"
        label="Days a year"
        placeholder={String(company.leaveDaysPerYear)}
        hint={`Leave it empty for the company’s ${formatDays(company.leaveDaysPerYear)}.`}
        rules={{ validate: validateDays }}
      />
    </FormSheet>
  );
}
