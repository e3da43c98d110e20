import { MaterialPreloader, MaterialUsagePreloader, ProjectMaterialsSection } from '../../features/inventory';
import { formatNumber } from '../../lib/numbers';
import { MANAGER_ROLES } from '../../runtime';
import { BarcodeCaptureScreen } from './BarcodeCaptureScreen';
import { MaterialDetailScreen } from './MaterialDetailScreen';
import { MaterialFormScreen } from './MaterialFormScreen';
import { MaterialScanScreen } from './MaterialScanScreen';
import { MaterialsScreen } from './MaterialsScreen';

const modules = ['inventory'];

export const materialsArea = {
  routes: [
    { name: 'Materials', title: 'Materials & stock', modules, Component: MaterialsScreen },
    { name: 'MaterialDetail', title: 'Material', modules, Component: MaterialDetailScreen },
    {
      name: 'MaterialForm',
      title: 'Material',
      modules,
      roles: MANAGER_ROLES,
      isModal: true,
      Component: MaterialFormScreen,
    },
    { name: 'MaterialScan', title: 'Scan barcode', modules, isModal: true, Component: MaterialScanScreen },
    {
      name: 'BarcodeCapture',
      title: 'Scan barcode',
      modules,
      roles: MANAGER_ROLES,
      isModal: true,
      Component: BarcodeCaptureScreen,
    },
  ],
  moreLinks: [
    {
      group: 'records',
      order: 40,
      label: 'Materials & stock',
      icon: 'cube',
      tone: 'teal',
      route: 'Materials',
      modules,
      getBadge: ({ inventory }) =>
        inventory?.lowStockCount > 0 && {
          label: `${formatNumber(inventory.lowStockCount)} low`,
          tone: 'warning',
        },
    },
  ],
  attentionTiles: [
    {
      order: 30,
      modules,
      getTile: ({ inventory }) =>
        inventory && {
          count: inventory.lowStockCount,
          icon: 'cube',
          tone: 'warning',
          label: 'Low on stock',
          caption: inventory.lowStockNames.join(', '),
          open: (navigation) => navigation.navigate('Materials'),
        },
    },
  ],
  sections: [
    { slot: 'project', key: 'materialsUsed', order: 20, modules, Component: ProjectMaterialsSection },
    { slot: 'preload', key: 'materials', order: 60, modules, Component: MaterialPreloader },
    { slot: 'projectPreload', key: 'materialsUsed', order: 30, modules, Component: MaterialUsagePreloader },
  ],
};
