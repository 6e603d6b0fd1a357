import type { ServerModule } from '../../platform/context';
import { correctTrash } from './correctTrash';
import { postponeOverduePurges, postponePurges, purgeTrash, schedulePurges } from './purge';

export const trashModule: ServerModule = {
  jobs: [purgeTrash],
  onStart: postponeOverduePurges,
  beforeWrite: correctTrash,
  afterWrite: schedulePurges,
  onRollback: postponePurges,
  afterRestore: (tx, context) => postponePurges(tx, context),
};
