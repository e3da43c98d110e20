import { SyncToast } from '../../features/sync';
import { WaitingChangesScreen } from './WaitingChangesScreen';

export const syncArea = {
  routes: [{ name: 'WaitingChanges', Component: WaitingChangesScreen }],
  moreLinks: [
    {
      group: 'settings',
      order: 20,
      label: 'Waiting changes',
      icon: 'cloud-upload',
      tone: 'neutral',
      route: 'WaitingChanges',
    },
  ],
  sections: [{ slot: 'root', key: 'syncToast', order: 10, Component: SyncToast }],
};
