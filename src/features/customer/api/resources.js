/** @typedef {import('../../../api/schema').components['schemas']['Customer']} Customer */

export const CUSTOMERS = { entity: 'customer', path: '/customers' };
export const CONTACTS = { entity: 'contact', path: '/contacts' };
export const INTERACTIONS = { entity: 'interaction', path: '/interactions' };
export const CUSTOMER_COUNTS = { entities: ['customer'], path: '/customer-counts' };
