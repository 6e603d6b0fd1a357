import type { SyncRoutes } from '@/routes/sync';
import { SyncScreen } from '@/screens/account/SyncScreen';
import type { ScreenTable } from '../screenTable';

export const syncScreens: ScreenTable<SyncRoutes> = {
  Sync: { component: SyncScreen, path: 'sync', tab: 'Me' },
};
