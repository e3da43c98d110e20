import { PayRatesSection } from '../../features/payRate';
import { ProjectCostsSection } from '../../features/report';
import { ADMIN_ROLES, MANAGER_ROLES } from '../../runtime';
import { ReportsScreen } from './ReportsScreen';

const ACCESS = { roles: MANAGER_ROLES, modules: ['reports'] };

export const reportsArea = {
  routes: [{ name: 'Reports', title: 'Reports', Component: ReportsScreen, ...ACCESS }],
  moreLinks: [
    {
      group: 'insights',
      order: 20,
      label: 'Reports',
      icon: 'bar-chart',
      tone: 'violet',
      route: 'Reports',
      ...ACCESS,
    },
  ],
  sections: [
    { slot: 'project', key: 'costs', order: 30, roles: MANAGER_ROLES, Component: ProjectCostsSection },
    {
      slot: 'member',
      key: 'payRates',
      order: 30,
      roles: ADMIN_ROLES,
      modules: ['attendance'],
      Component: PayRatesSection,
    },
  ],
};
