export { GreetingBar } from './components/GreetingBar';
export { HomeShortcuts } from './components/HomeShortcuts';
export { NeedsAttention } from './components/NeedsAttention';
export { SetupChecklist } from './components/SetupChecklist';
export { useHome } from './hooks/useHome';
