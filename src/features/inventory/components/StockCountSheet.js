import { Big } from 'big.js';
import { useForm, useWatch } from 'react-hook-form';

import { FormField, FormSheet, InlineBanner, QuantityStepper, showToast } from '../../../components';
import { parseDecimal } from '../../../lib/numbers';
import { useSheetMaterial } from '../hooks/useSheetMaterial';
import { useStockChanges } from '../hooks/useStockChanges';
import { formatQuantity, getUnitLabel } from '../lib/labels';
import { QUANTITY_RULES, QUANTITY_SCALE } from '../lib/stock';

function describeDifference({ quantity, unit }, countedQuantity) {
  const recorded = `The app has ${formatQuantity(quantity, unit)}.`;
  if (countedQuantity === null) return { tone: 'neutral', title: 'Enter what you counted', text: recorded };
  const difference = new Big(countedQuantity).minus(quantity);
  if (difference.eq(0)) return { tone: 'success', title: 'No difference', text: recorded };
  return {
    tone: difference.lt(0) ? 'warning' : 'info',
    title: `${formatQuantity(difference.abs(), unit)} ${difference.lt(0) ? 'missing' : 'extra'}`,
    text: `${recorded} The difference goes into the history.`,
  };
}

export function StockCountSheet({ material: initialMaterial, ...sheetProps }) {
  const { countStock } = useStockChanges();
  const form = useForm({ defaultValues: { countedQuantity: initialMaterial.quantity } });
  const material = useSheetMaterial(initialMaterial, form, sheetProps.isVisible);
  const countedQuantity = parseDecimal(
    useWatch({ control: form.control, name: 'countedQuantity' }),
    QUANTITY_SCALE,
  );

  async function handleSubmit() {
    await countStock(material, countedQuantity);
    showToast(`Counted ${formatQuantity(countedQuantity, material.unit)}`);
  }

  return (
    <FormSheet
      form={form}
      icon="clipboard"
      tone="violet"
      title="Stock count"
      subtitle={material.name}
      submitLabel="Save count"
      onSubmit={handleSubmit}
      {...sheetProps}
    >
      <FormField
        form={form}
        name="countedQuantity"
        as={QuantityStepper}
        label="Counted quantity"
        unit={`${getUnitLabel(countedQuantity, material.unit)} counted`}
        scale={QUANTITY_SCALE}
        rules={QUANTITY_RULES}
      />
      <InlineBanner {...describeDifference(material, countedQuantity)} />
    </FormSheet>
  );
}
