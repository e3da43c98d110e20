export { GreetingBar } from './components/GreetingBar';
export { NeedsAttention } from './components/NeedsAttention';
export { SetupChecklist } from './components/SetupChecklist';
export { useHome } from './hooks/useHome';
