/** @typedef {import('../../../api/schema').components['schemas']['Material']} Material */
/** @typedef {import('../../../api/schema').components['schemas']['StockMovement']} StockMovement */

export const MATERIALS = { entity: 'material', path: '/materials' };
export const MOVEMENTS = { entity: 'stock_movement', path: '/stock-movements' };
export const COUNTS = { entity: MOVEMENTS.entity, path: '/stock-counts' };
export const STOCK_SUMMARY = { path: '/stock-summary', entities: [MATERIALS.entity] };
export const MATERIAL_USAGE = { path: '/material-usage', entities: [MATERIALS.entity, MOVEMENTS.entity] };
