// The part of the server's stock rules that the app needs to show a change before it is sent.
import { Big } from 'big.js';

import { getDecimalRules, requireValue } from '../../../lib/fieldRules';
import { compareByName } from '../../../lib/search';

export const QUANTITY_SCALE = 3;
export const UNIT_COST_SCALE = 4;
export const QUANTITY_RULES = requireValue('Enter a quantity.', getDecimalRules(QUANTITY_SCALE));

/** Returns the signed quantity of `movement`. */
export const getChange = ({ kind, qty }) => (kind === 'in' ? new Big(qty) : new Big(qty).neg());

/** Returns the change of the stock if `values` are logged, or if they replace those of `corrected`. */
export function getStockChange(material, values, corrected) {
  if (!corrected) return getChange(values);
  return isCountedSince(material, corrected) ? new Big(0) : getChange(values).minus(getChange(corrected));
}

/** A later stock count has settled the quantity, so correcting `movement` leaves it alone. */
export const isCountedSince = (material, movement) =>
  Date.parse(material.countedAt) > Date.parse(movement.at);

export const isLowStock = ({ quantity, minQuantity, archived }) =>
  !archived && new Big(quantity).lte(minQuantity);

/** Returns the fields of `material` that differ after its quantity has grown by `change`. */
export function previewChange(material, change) {
  const quantity = change.plus(material.quantity).toFixed();
  const archived = material.archived && quantity === '0';
  return { quantity, archived, lowStock: isLowStock({ ...material, quantity, archived }) };
}

export const getStockValue = ({ quantity, unitCost = 0 }) => new Big(quantity).times(unitCost);

export function summarizeStock(materials) {
  return {
    lowStockCount: materials.filter((material) => material.lowStock).length,
    stockValue: materials.reduce((total, material) => total.plus(getStockValue(material)), new Big(0)),
  };
}

/** Low stock first and archived last, each by name. */
export const compareMaterials = (first, second) =>
  second.lowStock - first.lowStock || first.archived - second.archived || compareByName(first, second);
