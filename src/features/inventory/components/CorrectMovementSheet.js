import { useForm } from 'react-hook-form';

import { showToast } from '../../../components';
import { formatMoment } from '../../../lib/dates';
import { useSession, useToday } from '../../../runtime';
import { useSheetMaterial } from '../hooks/useSheetMaterial';
import { useStockChanges } from '../hooks/useStockChanges';
import { MovementFormSheet } from './MovementFormSheet';

export function CorrectMovementSheet({ material: initialMaterial, movement, ...sheetProps }) {
  const { timeZone } = useSession();
  const today = useToday();
  const { correctMovement } = useStockChanges();
  const form = useForm({
    defaultValues: { kind: movement.kind, qty: movement.qty, projectId: movement.projectId },
  });
  const material = useSheetMaterial(initialMaterial, form, sheetProps.isVisible);

  async function handleSubmit(values) {
    await correctMovement(material, movement, values);
    showToast(values.qty === '0' ? 'Entry cancelled' : 'Entry corrected');
  }

  return (
    <MovementFormSheet
      form={form}
      material={material}
      corrected={movement}
      icon="create"
      title="Correct entry"
      subtitle={`${formatMoment(movement.at, timeZone, today)} · set it to 0 to cancel it`}
      getSubmitLabel={(quantity) => `Save ${quantity}`}
      onSubmit={handleSubmit}
      {...sheetProps}
    />
  );
}
