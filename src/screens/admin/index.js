import { ADMIN_ROLES } from '../../runtime';
import { AdminScreen } from './AdminScreen';

export const adminArea = {
  routes: [{ name: 'Admin', title: 'Admin', roles: ADMIN_ROLES, Component: AdminScreen }],
  moreLinks: [
    {
      group: 'settings',
      order: 10,
      label: 'Admin',
      icon: 'shield-checkmark',
      tone: 'neutral',
      route: 'Admin',
      roles: ADMIN_ROLES,
    },
  ],
};
