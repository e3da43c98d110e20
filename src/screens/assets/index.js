import { AssetPreloader } from '../../features/asset';
import { MANAGER_ROLES } from '../../runtime';
import { AssetDetailScreen } from './AssetDetailScreen';
import { AssetFormScreen } from './AssetFormScreen';
import { AssetsScreen } from './AssetsScreen';

const modules = ['assets'];
const appearance = { icon: 'construct', tone: 'violet' };

export const assetsArea = {
  routes: [
    { name: 'Assets', title: 'Assets', modules, Component: AssetsScreen },
    { name: 'AssetDetail', title: 'Asset', modules, Component: AssetDetailScreen },
    {
      name: 'AssetForm',
      title: 'Asset',
      modules,
      roles: MANAGER_ROLES,
      isModal: true,
      Component: AssetFormScreen,
    },
  ],
  moreLinks: [
    {
      ...appearance,
      group: 'records',
      order: 30,
      label: 'Assets',
      route: 'Assets',
      modules,
      getBadge: ({ assets }) =>
        assets?.serviceDueCount > 0 && { label: `${assets.serviceDueCount} service due`, tone: 'warning' },
    },
  ],
  attentionTiles: [
    {
      order: 40,
      modules,
      roles: MANAGER_ROLES,
      getTile: ({ assets }) =>
        assets && {
          ...appearance,
          count: assets.serviceDueCount,
          label: 'Service due',
          caption: assets.serviceDueNames.join(', '),
          open: (navigation) => navigation.navigate('Assets'),
        },
    },
  ],
  sections: [{ slot: 'preload', key: 'assets', order: 50, modules, Component: AssetPreloader }],
};
