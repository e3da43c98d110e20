import { MoreScreen } from './MoreScreen';

export const moreArea = { tabs: [{ name: 'More', icon: 'grid', order: 40, Component: MoreScreen }] };
