import { HomePoints, ProfilePoints, ScanPoints } from '../../features/gamification';
import { LeaderboardScreen } from './LeaderboardScreen';
import { PointHistoryScreen } from './PointHistoryScreen';
import { PointRulesScreen } from './PointRulesScreen';

const modules = ['gamification'];

export const pointsArea = {
  routes: [
    { name: 'Leaderboard', title: 'Leaderboard', modules, Component: LeaderboardScreen },
    { name: 'PointHistory', title: 'Points', modules, Component: PointHistoryScreen },
  ],
  moreLinks: [
    {
      group: 'insights',
      order: 30,
      label: 'Leaderboard',
      icon: 'trophy',
      tone: 'primary',
      route: 'Leaderboard',
      modules,
    },
  ],
  adminTabs: [{ value: 'points', label: 'Points', order: 50, modules, Component: PointRulesScreen }],
  sections: [
    { slot: 'home', key: 'points', order: 70, modules, Component: HomePoints },
    { slot: 'profile', key: 'points', order: 10, modules, Component: ProfilePoints },
    { slot: 'scanConfirmation', key: 'points', order: 10, modules, Component: ScanPoints },
  ],
};
