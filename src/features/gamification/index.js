export { BadgeSection } from './components/BadgeSection';
export { HomePoints } from './components/HomePoints';
export { LEADERBOARD_TEXT_INSET, LeaderboardRow } from './components/LeaderboardRow';
export { Podium, PODIUM_SIZE } from './components/Podium';
export { NoPointEventsRow, PointEventRow } from './components/PointEventRow';
export { POINT_VALUE_RULES, PointRuleField } from './components/PointRuleField';
export { PointsCard } from './components/PointsCard';
export { ProfilePoints } from './components/ProfilePoints';
export { ScanPoints } from './components/ScanPoints';
export {
  useLeaderboard,
  usePointEvents,
  usePointRules,
  usePointSummary,
  useSavePointRules,
} from './hooks/usePoints';
export { POINT_REASONS } from './lib/reasons';
