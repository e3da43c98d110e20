/** @typedef {import('../../../api/schema').components['schemas']['Asset']} Asset */

export const ASSET_RESOURCE = { entity: 'asset', path: '/assets' };
export const NEXT_BOOKINGS_PATH = '/asset-bookings';
