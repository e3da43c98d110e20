import { useEffect, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { FilterChips, FormField, FormScreen, IconButton, Stack } from '../../../components';
import { getDecimalRules, limitLength, NAME_RULES, requireValue } from '../../../lib/fieldRules';
import { parseDecimal } from '../../../lib/numbers';
import { useSession } from '../../../runtime';
import { useMaterialChanges } from '../hooks/useMaterialChanges';
import { UNIT_SUGGESTIONS } from '../lib/labels';
import { QUANTITY_SCALE, UNIT_COST_SCALE } from '../lib/stock';

const UNIT_OPTIONS = UNIT_SUGGESTIONS.map((unit) => ({ value: unit, label: unit }));
const UNIT_RULES = requireValue('Enter a unit, such as bags.', limitLength(20));
const BARCODE_RULES = limitLength(100);

function getDefaultValues(material) {
  if (!material) return { name: '', unit: '', quantity: '', minQuantity: '', unitCost: '', barcode: '' };
  const { name, unit, minQuantity, unitCost } = material;
  return { name, unit, minQuantity, unitCost, barcode: material.barcode ?? '' };
}

const SET_AS_USER_INPUT = { shouldDirty: true, shouldValidate: true };

/** Edits `material`, or creates one. Each new `scan` object puts its `code` into the barcode field. */
export function MaterialForm({ material: currentMaterial, scan, onScanPress }) {
  const { company } = useSession();
  const { createMaterial, updateMaterial } = useMaterialChanges();
  // An edit is compared with what the user saw, so it never undoes a colleague's change to another field.
  const [material] = useState(currentMaterial);
  const form = useForm({ defaultValues: getDefaultValues(material) });
  const unit = useWatch({ control: form.control, name: 'unit' });

  useEffect(() => {
    if (scan) form.setValue('barcode', scan.code, SET_AS_USER_INPUT);
  }, [form, scan]);

  function handleSubmit(input) {
    const values = {
      name: input.name.trim(),
      unit: input.unit.trim(),
      minQuantity: parseDecimal(input.minQuantity, QUANTITY_SCALE) ?? '0',
      unitCost: parseDecimal(input.unitCost, UNIT_COST_SCALE) ?? '0',
      barcode: input.barcode.trim() || null,
    };
    if (material) return updateMaterial(material, values);
    return createMaterial({ ...values, quantity: parseDecimal(input.quantity, QUANTITY_SCALE) ?? '0' });
  }

  const getDecimalProps = (scale) => ({
    form,
    kind: 'decimal',
    placeholder: '0',
    rules: getDecimalRules(scale),
  });
  return (
    <FormScreen title={material ? 'Edit material' : 'New material'} form={form} onSubmit={handleSubmit}>
      <FormField
        form={form}
        name="name"
        label="Name"
        placeholder="Cement 25 kg"
        rules={requireValue('Enter a name.', NAME_RULES)}
      />
      <Stack gap={4}>
        <FormField
          form={form}
          name="unit"
          label="Unit"
          placeholder="Type one, or choose below"
          autoCapitalize="none"
          rules={UNIT_RULES}
        />
        <FilterChips
          options={UNIT_OPTIONS}
          value={unit}
          onChange={(value) => form.setValue('unit', value, SET_AS_USER_INPUT)}
        />
      </Stack>
      {!material && <FormField {...getDecimalProps(QUANTITY_SCALE)} name="quantity" label="In stock now" />}
      <FormField
        {...getDecimalProps(QUANTITY_SCALE)}
        name="minQuantity"
        label="Minimum"
        hint="Managers are notified when stock falls to this."
      />
      <FormField
        {...getDecimalProps(UNIT_COST_SCALE)}
        name="unitCost"
        label={`Unit cost (${company.currency})`}
        hint={material ? 'Past usage keeps the old price.' : 'Employees never see costs.'}
      />
      <FormField
        form={form}
        name="barcode"
        label="Barcode"
        isOptional
        autoCapitalize="none"
        autoCorrect={false}
        rules={BARCODE_RULES}
        trailing={
          <IconButton
            variant="plain"
            icon="barcode-outline"
            label="Scan barcode"
            style={{ marginRight: -10 }}
            onPress={onScanPress}
          />
        }
      />
    </FormScreen>
  );
}
