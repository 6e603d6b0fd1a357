import { lazy } from 'react';
import type { TransferRoutes } from '@/routes/transfer';
import type { ScreenTable } from '../screenTable';

export const transferScreens: ScreenTable<TransferRoutes> = {
  Import: {
    component: lazy(() => import('@/screens/transfer/ImportScreen')),
    path: 'import',
    tab: 'Me',
  },
  Export: {
    component: lazy(() => import('@/screens/transfer/ExportScreen')),
    path: 'export',
    tab: 'Me',
  },
};
