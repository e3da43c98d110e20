/**
 * The effect of a change on one record, drawn over the cached data until the server has the change.
 *
 * @typedef {object} Patch
 * @property {string} entity
 * @property {string} id
 * @property {object} [values] Absolute values, so applying a patch twice is harmless.
 * @property {object} [base] The record to start from in a list that does not hold it; `{}` for a new one.
 * @property {boolean} [isDeleted]
 * @property {string} [syncedAt] How current the data was from which `values` were estimated. Once the
 *   change is sent, lists sync again from there, so the server's values replace the estimate.
 */

/** Returns `records` with `patches` applied in order. A record with an unsent patch has `isPendingSync`. */
export function applyPatches(records, patches) {
  if (patches.length === 0) return records;
  const recordsById = new Map(records.map((record) => [record.id, record]));
  for (const { id, values, base, isDeleted, isPendingSync } of patches) {
    const record = recordsById.get(id) ?? base;
    if (isDeleted) recordsById.delete(id);
    else if (record) recordsById.set(id, { ...record, ...values, isPendingSync });
  }
  return [...recordsById.values()];
}
