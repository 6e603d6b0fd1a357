import { eq } from 'drizzle-orm';
import type { ServerModule } from '../../platform/context';
import { covers } from '../../platform/db/tables/media';
import { deleteUnusedCovers } from './coverCleanup';
import { deleteExpiredShelfPhotos } from './shelfPhotos';
import { deleteCovers, deleteUnusedPictures } from './storedPictures';

export const mediaModule: ServerModule = {
  jobs: [deleteExpiredShelfPhotos, deleteUnusedCovers],
  async beforeAccountDelete(tx, readerId) {
    await deleteCovers(tx, eq(covers.readerId, readerId));
  },
  carriedTables: { covers: { references: { reader_id: 'readers' } }, pictures: {} },
  afterRestore: (tx) => deleteUnusedPictures(tx),
};
