import { useWatch } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import { FormField, FormSheet, InlineBanner, QuantityStepper, SegmentedControl } from '../../../components';
import { requireValue } from '../../../lib/fieldRules';
import { parseDecimal } from '../../../lib/numbers';
import { useSession } from '../../../runtime';
import { ProjectField } from '../../project';
import { formatQuantity, getUnitLabel, MOVEMENT_KINDS } from '../lib/labels';
import { describeOutcome } from '../lib/movementOutcome';
import { getStockChange, isCountedSince, QUANTITY_RULES, QUANTITY_SCALE } from '../lib/stock';

/** Below this height, a banner that warns of nothing gives its room to the button. */
const SHORT_SCREEN_HEIGHT = 640;

const KIND_OPTIONS = Object.entries(MOVEMENT_KINDS).map(([value, { label }]) => ({ value, label }));

const COUNTED_SINCE_BANNER = {
  title: 'The stock stays as it is',
  text: 'It has been counted since, so this only corrects the history.',
};

/**
 * The form of a new movement, or of the correction of `corrected`. `onSubmit` receives `{ kind, qty,
 * projectId }`, and `getSubmitLabel` the formatted quantity. Other props go to `FormSheet`.
 */
export function MovementFormSheet({ form, material, corrected, getSubmitLabel, onSubmit, ...sheetProps }) {
  const { hasModule } = useSession();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const [kind, quantityText] = useWatch({ control: form.control, name: ['kind', 'qty'] });
  const qty = parseDecimal(quantityText, QUANTITY_SCALE);

  const outcome =
    corrected && isCountedSince(material, corrected)
      ? COUNTED_SINCE_BANNER
      : describeOutcome(material, getStockChange(material, { kind, qty: qty ?? '0' }, corrected));

  return (
    <FormSheet
      form={form}
      onSubmit={({ projectId }) => onSubmit({ kind, qty, projectId: kind === 'used' ? projectId : null })}
      submitLabel={getSubmitLabel(formatQuantity(qty ?? 0, material.unit))}
      isSubmitDisabled={outcome.tone === 'danger' || (!corrected && qty === '0')}
      {...sheetProps}
    >
      {corrected?.source !== 'opening' && (
        <FormField form={form} name="kind" as={SegmentedControl} options={KIND_OPTIONS} />
      )}
      <FormField
        form={form}
        name="qty"
        as={QuantityStepper}
        label="Quantity"
        unit={getUnitLabel(qty, material.unit)}
        scale={QUANTITY_SCALE}
        rules={QUANTITY_RULES}
      />
      {kind === 'used' && hasModule('projects') && (
        <FormField
          form={form}
          name="projectId"
          as={ProjectField}
          label="Used on project"
          rules={requireValue('Choose the project that this was used on.')}
        />
      )}
      {!(isShortScreen && outcome.tone === 'neutral') && <InlineBanner {...outcome} />}
    </FormSheet>
  );
}
