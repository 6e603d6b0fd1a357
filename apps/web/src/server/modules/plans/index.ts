import type { ServerModule } from '../../platform/context';
import { recheckPurchases } from './recheck';

export const plansModule: ServerModule = {
  jobs: [recheckPurchases],
  carriedTables: { purchases: { references: { reader_id: 'readers' } } },
};
