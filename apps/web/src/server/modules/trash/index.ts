import type { ServerModule } from '../../platform/context';
import { deleteBatchBy } from '../../platform/db/deleteBatch';
import { trashedRecords } from '../../platform/db/tables/trash';
import { correctTrash } from './correctTrash';
import { postponeOverduePurges, postponePurges, purgeTrash, schedulePurges } from './purge';

export const trashModule: ServerModule = {
  jobs: [purgeTrash],
  onStart: postponeOverduePurges,
  beforeWrite: correctTrash,
  afterWrite: schedulePurges,
  onRollback: postponePurges,
  bulkRows: [deleteBatchBy(trashedRecords.readerId)],
  afterRestore: (tx, context) => postponePurges(tx, context),
};
