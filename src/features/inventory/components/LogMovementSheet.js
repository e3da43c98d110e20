import { useEffect } from 'react';
import { useForm } from 'react-hook-form';

import { showErrorToast, showToast } from '../../../components';
import { formatNumber } from '../../../lib/numbers';
import { useServices, useSession } from '../../../runtime';
import { useProjectSuggestion } from '../hooks/useProjectSuggestion';
import { useSheetMaterial } from '../hooks/useSheetMaterial';
import { useStockChanges } from '../hooks/useStockChanges';
import { formatQuantity } from '../lib/labels';
import { MovementFormSheet } from './MovementFormSheet';

/** Logs a movement of `material`. `projectId`, if given, replaces the suggested project. */
export function LogMovementSheet({ material: initialMaterial, projectId, ...sheetProps }) {
  const { hasModule } = useSession();
  const { haptics } = useServices();
  const { logMovement } = useStockChanges();
  const { suggestedProjectId, rememberProject } = useProjectSuggestion();
  const defaultProjectId = hasModule('projects') ? (projectId ?? suggestedProjectId) : null;
  const form = useForm({
    defaultValues: {
      kind: Number(initialMaterial.quantity) > 0 ? 'used' : 'in',
      qty: '1',
      projectId: defaultProjectId,
    },
  });
  const material = useSheetMaterial(initialMaterial, form, sheetProps.isVisible);

  // The projects can finish loading after the sheet has opened.
  useEffect(() => {
    if (defaultProjectId && !form.getValues('projectId')) form.setValue('projectId', defaultProjectId);
  }, [defaultProjectId, form]);

  async function handleSubmit(values) {
    const { isSent, cancelMovement } = await logMovement(material, values);
    if (values.projectId) rememberProject(values.projectId);
    haptics.signalSuccess();
    const quantity = formatQuantity(values.qty, material.unit);
    showToast(isSent ? `Logged ${quantity}` : `${quantity} saved on this phone`, {
      icon: isSent ? 'checkmark-circle' : 'cloud-upload',
      action: { label: 'Undo', onPress: () => cancelMovement().catch(showErrorToast) },
    });
  }

  return (
    <MovementFormSheet
      form={form}
      material={material}
      icon="cube"
      title={material.name}
      subtitle={`${formatQuantity(material.quantity, material.unit)} in stock · minimum ${formatNumber(material.minQuantity)}`}
      getSubmitLabel={(quantity) => `Log ${quantity}`}
      onSubmit={handleSubmit}
      {...sheetProps}
    />
  );
}
