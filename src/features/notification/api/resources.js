/** @typedef {import('../../../api/schema').components['schemas']['Notification']} Notification */

export const NOTIFICATIONS = { entity: 'notification', path: '/notifications' };
