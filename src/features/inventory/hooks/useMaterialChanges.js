import { useChanges } from '../../../offline';
import { useRuntime } from '../../../runtime';
import { MATERIALS } from '../api/resources';
import { isLowStock } from '../lib/stock';

/** Creates and edits materials, also offline. */
export function useMaterialChanges() {
  const { createRecord, updateRecord } = useChanges();
  const { clock } = useRuntime();

  function createMaterial(values) {
    return createRecord({
      ...MATERIALS,
      values: { ...values, at: new Date(clock.getNow()).toISOString() },
      preview: { archived: false, lowStock: isLowStock(values) },
      label: `Add material “${values.name}”`,
    });
  }

  function updateMaterial(material, values) {
    // The quantity may change while a form is open, so the flag is previewed only if this edit moves it.
    const lowStock = isLowStock({ ...material, ...values });
    return updateRecord({
      ...MATERIALS,
      record: material,
      values,
      preview: lowStock === material.lowStock ? undefined : { lowStock },
      label: `Edit material “${material.name}”`,
    });
  }

  return { createMaterial, updateMaterial };
}
