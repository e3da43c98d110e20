import {
  ClockHero,
  OnSiteCard,
  ScanResultRecorder,
  TimesheetLink,
  TimesheetPreloader,
} from '../../features/attendance';
import { getRequestTile, getUnconfirmedTile } from '../../features/correction';
import { ADMIN_ROLES, MANAGER_ROLES } from '../../runtime';
import { OnSiteNowScreen } from './OnSiteNowScreen';
import { ScanConfirmationScreen } from './ScanConfirmationScreen';
import { ScanScreen } from './ScanScreen';
import { SiteDisplayScreen } from './SiteDisplayScreen';
import { SiteQrScreen } from './SiteQrScreen';
import { SitesTab } from './SitesTab';
import { TimesheetReviewScreen } from './TimesheetReviewScreen';
import { TimesheetScreen } from './TimesheetScreen';

const forEveryone = { modules: ['attendance'] };
const forManagers = { ...forEveryone, roles: MANAGER_ROLES };
const forAdmins = { ...forEveryone, roles: ADMIN_ROLES };

export const attendanceArea = {
  routes: [
    { ...forEveryone, name: 'Scan', title: 'Scan', isModal: true, Component: ScanScreen },
    {
      ...forEveryone,
      name: 'ScanConfirmation',
      title: 'Scan',
      isModal: true,
      Component: ScanConfirmationScreen,
    },
    { ...forEveryone, name: 'Timesheet', title: 'Timesheet', Component: TimesheetScreen },
    { ...forManagers, name: 'TimesheetReview', title: 'Timesheet review', Component: TimesheetReviewScreen },
    { ...forManagers, name: 'OnSiteNow', title: 'On site now', Component: OnSiteNowScreen },
    { ...forAdmins, name: 'SiteQr', title: 'Site code', isModal: true, Component: SiteQrScreen },
    { authStatus: 'siteDisplay', name: 'SiteDisplay', Component: SiteDisplayScreen },
  ],
  moreLinks: [
    {
      ...forEveryone,
      group: 'insights',
      order: 10,
      label: 'Timesheet',
      icon: 'time',
      tone: 'info',
      route: 'Timesheet',
    },
  ],
  adminTabs: [{ ...forAdmins, value: 'sites', label: 'Sites', order: 30, Component: SitesTab }],
  attentionTiles: [
    { ...forManagers, order: 50, getTile: getUnconfirmedTile },
    { ...forManagers, order: 60, getTile: getRequestTile },
  ],
  sections: [
    { ...forEveryone, slot: 'home', key: 'clock', order: 10, Component: ClockHero },
    { ...forManagers, slot: 'home', key: 'onSite', order: 40, Component: OnSiteCard },
    { ...forManagers, slot: 'member', key: 'timesheet', order: 30, Component: TimesheetLink },
    { ...forEveryone, slot: 'root', key: 'scanResults', order: 20, Component: ScanResultRecorder },
    { ...forEveryone, slot: 'preload', key: 'timesheet', order: 10, Component: TimesheetPreloader },
  ],
};
