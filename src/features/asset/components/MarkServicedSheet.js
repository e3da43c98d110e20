import { useForm } from 'react-hook-form';

import {
  DateField,
  FormField,
  FormSheet,
  SegmentedControl,
  showToast,
  Stack,
  ToggleRow,
} from '../../../components';
import { addDays, addMonths } from '../../../lib/dates';
import { useToday } from '../../../runtime';
import { useAssetChanges } from '../hooks/useAssetChanges';

const INTERVAL_MONTHS = [3, 6, 12];
const DEFAULT_INTERVAL_MONTHS = 6;

function NextServiceField({ today, ...fieldProps }) {
  const presets = INTERVAL_MONTHS.map((months) => ({
    value: addMonths(today, months),
    label: `${months} months`,
  }));
  return (
    <Stack>
      <DateField label="Next service" isOptional minDate={addDays(today, 1)} {...fieldProps} />
      <SegmentedControl options={presets} value={fieldProps.value} onChange={fieldProps.onChange} />
    </Stack>
  );
}

function AvailableAgainField({ value, onChange }) {
  return (
    <ToggleRow
      title="Available again"
      subtitle="Takes it out of maintenance"
      isOn={value}
      onChange={onChange}
      style={{ paddingHorizontal: 2 }}
    />
  );
}

export function MarkServicedSheet({ asset, ...sheetProps }) {
  const today = useToday();
  const { updateAsset } = useAssetChanges();
  const isInMaintenance = asset.status === 'maintenance';
  const form = useForm({
    defaultValues: { serviceDue: addMonths(today, DEFAULT_INTERVAL_MONTHS), isAvailableAgain: true },
  });

  async function handleSubmit({ serviceDue, isAvailableAgain }) {
    const status = isInMaintenance && isAvailableAgain ? 'available' : asset.status;
    await updateAsset(asset, { lastServicedOn: today, serviceDue, status }, `Mark “${asset.name}” serviced`);
    showToast('Service recorded');
  }

  return (
    <FormSheet
      {...sheetProps}
      icon="build"
      title="Serviced today"
      subtitle={asset.name}
      form={form}
      submitLabel="Record service"
      onSubmit={handleSubmit}
    >
      <FormField form={form} name="serviceDue" as={NextServiceField} today={today} />
      {isInMaintenance && <FormField form={form} name="isAvailableAgain" as={AvailableAgainField} />}
    </FormSheet>
  );
}
