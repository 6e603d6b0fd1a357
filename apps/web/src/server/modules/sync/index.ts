import { eq } from 'drizzle-orm';
import type { ServerModule } from '../../platform/context';
import type { Queries, Row } from '../../platform/db/database';
import { deleteBatchBy } from '../../platform/db/deleteBatch';
import { readers } from '../../platform/db/tables/account';
import { sentBackRecords } from '../../platform/db/tables/rollbacks';
import {
  appliedChanges,
  libraries,
  libraryWrites,
  recordReferences,
  records,
} from '../../platform/db/tables/sync';
import { lockLibrary } from './storeWrite';
import { renewEpoch } from './cursor';
import { resumeDetaching } from './detaching';
import { pruneHistory } from './pruneHistory';

/** Release 0.1's records have no seals, but the replaced database shows how many were lost. */
async function countUnsealedLoss(tx: Queries, replaced: Row): Promise<void> {
  const readerId = String(replaced.reader_id);
  const accepted = Number(replaced.unsealed_sequence) + Number(replaced.unsealed_lost);
  if (accepted === 0 || (await tx.$count(readers, eq(readers.id, readerId))) === 0) return;
  const unsealedLost = accepted - (await lockLibrary(tx, readerId)).unsealedSequence;
  if (unsealedLost <= 0) return;
  await tx.update(libraries).set({ unsealedLost }).where(eq(libraries.readerId, readerId));
}

export const syncModule: ServerModule = {
  jobs: [resumeDetaching, pruneHistory],
  bulkRows: [
    deleteBatchBy(libraryWrites.readerId),
    deleteBatchBy(appliedChanges.readerId),
    deleteBatchBy(sentBackRecords.readerId),
    deleteBatchBy(recordReferences.readerId),
    deleteBatchBy(records.readerId, records.sequence),
  ],
  carriedTables: { seal_keys: {} },
  restoreReads: ['libraries'],
  async afterRestore(tx, _context, replaced) {
    await renewEpoch(tx);
    for (const library of replaced?.libraries ?? []) await countUnsealedLoss(tx, library);
  },
};
