import { ProjectCustomerPreloader } from '../../features/customer';
import { MANAGER_ROLES } from '../../runtime';
import { CustomerActivityScreen } from './CustomerActivityScreen';
import { CustomerDetailScreen } from './CustomerDetailScreen';
import { CustomerFormScreen } from './CustomerFormScreen';
import { CustomersScreen } from './CustomersScreen';

const modules = ['crm'];

export const customersArea = {
  routes: [
    { name: 'Customers', title: 'Customers', Component: CustomersScreen, modules },
    { name: 'CustomerDetail', title: 'Customer', Component: CustomerDetailScreen, modules },
    { name: 'CustomerActivity', title: 'Activity', Component: CustomerActivityScreen, modules },
    {
      name: 'CustomerForm',
      title: 'Customer',
      Component: CustomerFormScreen,
      isModal: true,
      modules,
      roles: MANAGER_ROLES,
    },
  ],
  moreLinks: [
    {
      group: 'records',
      order: 10,
      label: 'Customers',
      icon: 'people',
      tone: 'info',
      route: 'Customers',
      modules,
    },
  ],
  sections: [
    { slot: 'projectPreload', key: 'customer', order: 10, modules, Component: ProjectCustomerPreloader },
  ],
};
