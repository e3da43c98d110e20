import { Big } from 'big.js';

import { useChanges } from '../../../offline';
import { useRuntime, useSession } from '../../../runtime';
import { COUNTS, MATERIALS, MOVEMENTS } from '../api/resources';
import { formatQuantity, MOVEMENT_KINDS } from '../lib/labels';
import { getStockChange, previewChange } from '../lib/stock';

const createMaterialPatch = (material, values) => ({ entity: MATERIALS.entity, id: material.id, values });

/** Logs and corrects movements and books stock counts, also offline. */
export function useStockChanges() {
  const { createRecord, updateRecord } = useChanges();
  const { clock } = useRuntime();
  const { member } = useSession();
  const getTimestamp = () => new Date(clock.getNow()).toISOString();

  /** `values` are `{ kind, qty, projectId }`. Resolves to `{ isSent, cancelMovement }`. */
  async function logMovement(material, values) {
    const movement = { ...values, materialId: material.id, at: getTimestamp() };
    const preview = { memberId: member.id, source: 'log' };
    const stock = previewChange(material, getStockChange(material, values));
    const { id, isSent } = await createRecord({
      ...MOVEMENTS,
      values: movement,
      preview,
      patches: [createMaterialPatch(material, stock)],
      label: `${MOVEMENT_KINDS[values.kind].label}: ${formatQuantity(values.qty, material.unit)} of ${material.name}`,
    });
    const cancelMovement = () =>
      correctMovement({ ...material, ...stock }, { id, ...movement, ...preview }, { qty: '0' });
    return { isSent, cancelMovement };
  }

  function correctMovement(material, movement, values) {
    const { kind, qty } = { ...movement, ...values };
    const isFirstCorrection = !movement.originalQty && (kind !== movement.kind || qty !== movement.qty);
    const change = getStockChange(material, { kind, qty }, movement);
    return updateRecord({
      ...MOVEMENTS,
      record: movement,
      values,
      preview: isFirstCorrection ? { originalKind: movement.kind, originalQty: movement.qty } : undefined,
      patches: [createMaterialPatch(material, previewChange(material, change))],
      label: `Correct an entry of ${material.name} to ${formatQuantity(qty, material.unit)}`,
    });
  }

  function countStock(material, countedQuantity) {
    const at = getTimestamp();
    const difference = new Big(countedQuantity).minus(material.quantity);
    return createRecord({
      ...COUNTS,
      values: { materialId: material.id, countedQuantity, at },
      preview: {
        memberId: member.id,
        source: 'count',
        kind: difference.lt(0) ? 'out' : 'in',
        qty: difference.abs().toFixed(),
      },
      patches: [createMaterialPatch(material, { ...previewChange(material, difference), countedAt: at })],
      label: `Stock count: ${formatQuantity(countedQuantity, material.unit)} of ${material.name}`,
    });
  }

  return { logMovement, correctMovement, countStock };
}
