export { ChangeRow } from './components/ChangeRow';
export { SyncToast } from './components/SyncToast';
