import { formatNumber } from '../../../lib/numbers';
import { getChange } from './stock';

export const UNIT_SUGGESTIONS = [
  'pcs',
  'bags',
  'sheets',
  'rolls',
  'boxes',
  'kg',
  't',
  'm',
  'm²',
  'm³',
  'litres',
];

const SINGULAR_UNITS = new Map(
  Object.entries({
    bags: 'bag',
    bars: 'bar',
    boxes: 'box',
    litres: 'litre',
    packs: 'pack',
    pallets: 'pallet',
    pcs: 'pc',
    rolls: 'roll',
    sheets: 'sheet',
  }),
);

export const MOVEMENT_KINDS = {
  used: { label: 'Used', icon: 'hammer', tone: 'info' },
  in: { label: 'Stock in', icon: 'arrow-down', tone: 'success' },
  out: { label: 'Stock out', icon: 'arrow-up', tone: 'neutral' },
};

const MOVEMENT_SOURCES = {
  opening: { label: 'Opening stock', icon: 'cube', tone: 'teal' },
  count: { label: 'Stock count', icon: 'clipboard', tone: 'violet' },
};

export const getMovementAppearance = ({ source, kind }) => MOVEMENT_SOURCES[source] ?? MOVEMENT_KINDS[kind];

/** A unit is free text, so only the common ones have a singular. */
export const getUnitLabel = (quantity, unit) => (Number(quantity) === 1 && SINGULAR_UNITS.get(unit)) || unit;

/** "1 bag" or "7.5 t". */
export const formatQuantity = (quantity, unit) => `${formatNumber(quantity)} ${getUnitLabel(quantity, unit)}`;

/** "+40", "−6" or "0". */
export function formatChange(movement) {
  const change = getChange(movement);
  return change.eq(0) ? '0' : `${change.gt(0) ? '+' : '−'}${formatNumber(movement.qty)}`;
}

/** Returns the props of the material's `ToneBadge`, or null while there is enough of it. */
export function getStockBadge({ archived, lowStock, quantity }) {
  if (archived) return { label: 'Archived', tone: 'neutral', icon: 'archive' };
  if (!lowStock) return null;
  return Number(quantity) === 0
    ? { label: 'Out of stock', tone: 'danger', icon: 'alert-circle' }
    : { label: 'Low stock', tone: 'warning', icon: 'warning' };
}
