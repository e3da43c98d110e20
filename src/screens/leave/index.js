import { HolidaysSection, LeavePreloader, MemberLeaveSection } from '../../features/leave';
import { formatDateAs, toLocalDate } from '../../lib/dates';
import { ADMIN_ROLES, MANAGER_ROLES } from '../../runtime';
import { LeaveRequestDetailScreen } from './LeaveRequestDetailScreen';
import { LeaveRequestFormScreen } from './LeaveRequestFormScreen';
import { LeaveScreen } from './LeaveScreen';
import { TeamLeaveScreen } from './TeamLeaveScreen';

const modules = ['leave'];

function getApprovalsTile({ leave }, { timeZone }) {
  if (!leave?.oldestCreatedAt) return undefined;
  return {
    count: leave.approvalCount,
    icon: 'checkmark-done-circle',
    tone: 'info',
    label: 'Leave approvals',
    caption: `Oldest from ${formatDateAs(toLocalDate(leave.oldestCreatedAt, timeZone), 'ddd D MMM')}`,
    open: (navigation) => navigation.navigate('Leave', { tab: 'approvals' }),
  };
}

export const leaveArea = {
  routes: [
    { name: 'Leave', title: 'Leave', modules, Component: LeaveScreen },
    { name: 'LeaveRequestDetail', title: 'Leave request', modules, Component: LeaveRequestDetailScreen },
    {
      name: 'LeaveRequestForm',
      title: 'Request leave',
      modules,
      isModal: true,
      Component: LeaveRequestFormScreen,
    },
    { name: 'TeamLeave', title: 'Team leave', modules, roles: MANAGER_ROLES, Component: TeamLeaveScreen },
  ],
  moreLinks: [
    {
      group: 'records',
      order: 20,
      label: 'Leave',
      icon: 'sunny',
      tone: 'warning',
      route: 'Leave',
      modules,
      getBadge: ({ leave }) =>
        leave?.approvalCount > 0 && { label: `${leave.approvalCount} to approve`, tone: 'info' },
    },
  ],
  attentionTiles: [{ order: 10, modules, roles: MANAGER_ROLES, getTile: getApprovalsTile }],
  sections: [
    { slot: 'company', key: 'holidays', order: 10, modules, roles: ADMIN_ROLES, Component: HolidaysSection },
    { slot: 'member', key: 'leave', order: 20, modules, roles: ADMIN_ROLES, Component: MemberLeaveSection },
    { slot: 'preload', key: 'leave', order: 40, modules, Component: LeavePreloader },
  ],
};
