import { eq, inArray } from 'drizzle-orm';
import type { ServerModule } from '../../platform/context';
import { deleteBatchBy, type DeleteBatch } from '../../platform/db/deleteBatch';
import { coverHeirs, covers } from '../../platform/db/tables/media';
import { COVERS_PER_TRANSACTION, deleteUnusedCovers } from './coverCleanup';
import { addCoverHeirs } from './coverHeirs';
import { markReleasedCovers } from './pictureUsage';
import { deleteExpiredShelfPhotos } from './shelfPhotos';
import { deleteCovers, deleteUnusedPictures } from './storedPictures';

const deleteCoverBatch: DeleteBatch = (tx, readerId) => {
  const theirs = tx.select({ id: covers.id }).from(covers).where(eq(covers.readerId, readerId));
  return deleteCovers(tx, inArray(covers.id, theirs.limit(COVERS_PER_TRANSACTION)));
};

export const mediaModule: ServerModule = {
  jobs: [deleteExpiredShelfPhotos, deleteUnusedCovers],
  async afterWrite(tx, write) {
    await markReleasedCovers(tx, write);
    if (write.householdId !== null) await addCoverHeirs(tx, write);
  },
  bulkRows: [deleteCoverBatch, deleteBatchBy(coverHeirs.readerId)],
  async beforeAccountDelete(tx, readerId) {
    await deleteCovers(tx, eq(covers.readerId, readerId));
  },
  carriedTables: {
    covers: { references: { reader_id: 'readers' } },
    pictures: {},
    cover_heirs: { references: { cover_id: 'covers', reader_id: 'readers' } },
  },
  afterRestore: (tx) => deleteUnusedPictures(tx),
};
