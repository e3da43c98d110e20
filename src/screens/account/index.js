import { ADMIN_ROLES } from '../../runtime';
import { BulkInviteScreen } from './BulkInviteScreen';
import { CompanyFormScreen } from './CompanyFormScreen';
import { CompanyTab } from './CompanyTab';
import { MemberDetailScreen } from './MemberDetailScreen';
import { MembersTab } from './MembersTab';
import { ModulesTab } from './ModulesTab';
import { ProfileScreen } from './ProfileScreen';

export const accountArea = {
  routes: [
    { name: 'Profile', title: 'Profile', Component: ProfileScreen },
    { name: 'MemberDetail', title: 'Member', roles: ADMIN_ROLES, Component: MemberDetailScreen },
    {
      name: 'BulkInvite',
      title: 'Invite a crew',
      roles: ADMIN_ROLES,
      isModal: true,
      Component: BulkInviteScreen,
    },
    {
      name: 'CompanyForm',
      title: 'Company settings',
      roles: ADMIN_ROLES,
      isModal: true,
      Component: CompanyFormScreen,
    },
  ],
  adminTabs: [
    { value: 'modules', label: 'Modules', order: 10, Component: ModulesTab },
    { value: 'members', label: 'Members', order: 20, Component: MembersTab },
    { value: 'company', label: 'Company', order: 40, Component: CompanyTab },
  ],
};
