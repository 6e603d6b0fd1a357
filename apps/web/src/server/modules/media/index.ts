import { eq, inArray } from 'drizzle-orm';
import type { ServerModule } from '../../platform/context';
import type { DeleteBatch } from '../../platform/db/deleteBatch';
import { covers } from '../../platform/db/tables/media';
import { COVERS_PER_TRANSACTION, deleteUnusedCovers } from './coverCleanup';
import { markReleasedCovers } from './pictureUsage';
import { deleteExpiredShelfPhotos } from './shelfPhotos';
import { deleteCovers, deleteUnusedPictures } from './storedPictures';

const deleteCoverBatch: DeleteBatch = (tx, readerId) => {
  const theirs = tx.select({ id: covers.id }).from(covers).where(eq(covers.readerId, readerId));
  return deleteCovers(tx, inArray(covers.id, theirs.limit(COVERS_PER_TRANSACTION)));
};

export const mediaModule: ServerModule = {
  jobs: [deleteExpiredShelfPhotos, deleteUnusedCovers],
  afterWrite: markReleasedCovers,
  bulkRows: [deleteCoverBatch],
  async beforeAccountDelete(tx, readerId) {
    await deleteCovers(tx, eq(covers.readerId, readerId));
  },
  carriedTables: { covers: { references: { reader_id: 'readers' } }, pictures: {} },
  afterRestore: (tx) => deleteUnusedPictures(tx),
};
