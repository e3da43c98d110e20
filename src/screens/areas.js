import { accountArea } from './account';
import { adminArea } from './admin';
import { assetsArea } from './assets';
import { attendanceArea } from './attendance';
import { authArea } from './auth';
import { calendarArea } from './calendar';
import { customersArea } from './customers';
import { homeArea } from './home';
import { importArea } from './import';
import { leaveArea } from './leave';
import { materialsArea } from './materials';
import { moreArea } from './more';
import { notificationsArea } from './notifications';
import { pointsArea } from './points';
import { privacyArea } from './privacy';
import { projectsArea } from './projects';
import { reportsArea } from './reports';
import { syncArea } from './sync';

/** Each area's manifest declares what it adds to the app. docs/app.md describes the format. */
export const AREAS = [
  homeArea,
  moreArea,
  adminArea,
  syncArea,
  authArea,
  accountArea,
  privacyArea,
  attendanceArea,
  projectsArea,
  pointsArea,
  customersArea,
  importArea,
  leaveArea,
  assetsArea,
  calendarArea,
  materialsArea,
  notificationsArea,
  reportsArea,
];
