import { MANAGER_ROLES } from '../../runtime';
import { ImportScreen } from './ImportScreen';

export const importArea = {
  routes: [
    {
      name: 'Import',
      title: 'Import',
      Component: ImportScreen,
      isModal: true,
      roles: MANAGER_ROLES,
      modules: ['crm', 'inventory', 'assets'],
    },
  ],
};
