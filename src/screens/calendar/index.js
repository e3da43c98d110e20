import {
  AssetBookings,
  CalendarPreloader,
  ProjectResourceCards,
  ProjectResourcePreloader,
  TodayShifts,
} from '../../features/schedule';
import { CalendarScreen } from './CalendarScreen';

const modules = ['resources'];

export const calendarArea = {
  tabs: [
    {
      name: 'Calendar',
      icon: 'calendar',
      order: 30,
      modules: ['calendar', 'resources'],
      Component: CalendarScreen,
    },
  ],
  sections: [
    { slot: 'home', key: 'shifts', order: 50, modules, Component: TodayShifts },
    { slot: 'project', key: 'resources', order: 10, modules, Component: ProjectResourceCards },
    { slot: 'projectPreload', key: 'resources', order: 20, modules, Component: ProjectResourcePreloader },
    { slot: 'asset', key: 'bookings', order: 10, modules, Component: AssetBookings },
    {
      slot: 'preload',
      key: 'calendar',
      order: 20,
      roles: ['employee'],
      modules: ['calendar', 'resources'],
      Component: CalendarPreloader,
    },
  ],
};
