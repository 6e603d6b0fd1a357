import type { ServerModule } from '../../platform/context';
import { deleteBatchBy } from '../../platform/db/deleteBatch';
import { ownedCopies } from '../../platform/db/tables/catalogue';
import { learnEditions } from './own/learnEditions';

export const catalogueModule: ServerModule = {
  bulkRows: [deleteBatchBy(ownedCopies.readerId)],
  jobs: [learnEditions],
};
