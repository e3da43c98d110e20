import { NeedsAttention, SetupChecklist } from '../../features/home';
import { ADMIN_ROLES, MANAGER_ROLES } from '../../runtime';
import { HomeScreen } from './HomeScreen';

export const homeArea = {
  tabs: [{ name: 'Home', icon: 'home', order: 10, Component: HomeScreen }],
  sections: [
    { slot: 'home', key: 'setup', order: 20, roles: ADMIN_ROLES, Component: SetupChecklist },
    { slot: 'home', key: 'attention', order: 30, roles: MANAGER_ROLES, Component: NeedsAttention },
  ],
};
