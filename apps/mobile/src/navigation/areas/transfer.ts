import { lazyScreen, type ScreenTable } from '../screenTable';

export const transferScreens = {
  Import: {
    component: lazyScreen(() => import('@/screens/transfer/ImportScreen'), 'ImportScreen'),
    path: 'import',
    tab: 'Me',
  },
  Export: {
    component: lazyScreen(() => import('@/screens/transfer/ExportScreen'), 'ExportScreen'),
    path: 'export',
    tab: 'Me',
  },
} satisfies ScreenTable;
