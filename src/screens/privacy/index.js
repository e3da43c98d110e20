import { MemberDataSection, OwnDataSection } from '../../features/privacy';
import { ADMIN_ROLES } from '../../runtime';
import { AuditLogScreen } from './AuditLogScreen';
import { PrivacyTab } from './PrivacyTab';

export const privacyArea = {
  routes: [{ name: 'AuditLog', title: 'Audit log', roles: ADMIN_ROLES, Component: AuditLogScreen }],
  adminTabs: [{ value: 'privacy', label: 'Privacy', order: 60, Component: PrivacyTab }],
  sections: [
    { slot: 'profile', key: 'ownData', order: 90, Component: OwnDataSection },
    { slot: 'member', key: 'memberData', order: 90, roles: ADMIN_ROLES, Component: MemberDataSection },
  ],
};
