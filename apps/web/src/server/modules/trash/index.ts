import type { ServerModule } from '../../platform/context';
import { correctTrash } from './correctTrash';
import { postponePurges, purgeTrash, schedulePurges } from './purge';

export const trashModule: ServerModule = {
  jobs: [purgeTrash],
  beforeWrite: correctTrash,
  afterWrite: schedulePurges,
  onRollback: postponePurges,
  afterRestore: (tx, context) => postponePurges(tx, context),
};
