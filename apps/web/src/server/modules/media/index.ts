import type { ServerModule } from '../../platform/context';
import { deleteUnusedCovers } from './coverCleanup';
import { deleteExpiredShelfPhotos } from './shelfPhotos';

export const mediaModule: ServerModule = {
  jobs: [deleteExpiredShelfPhotos, deleteUnusedCovers],
  carriedTables: { covers: { references: { reader_id: 'readers' } } },
};
