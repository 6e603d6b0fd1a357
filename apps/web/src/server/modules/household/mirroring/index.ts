// Each member's library holds its own copy of every shared record. See docs/household.md.
import { eq, inArray } from 'drizzle-orm';
import type { ServerContext, ServerModule, TransactionContext } from '../../../platform/context';
import type { Queries } from '../../../platform/db/database';
import { deleteBatchBy } from '../../../platform/db/deleteBatch';
import { hiddenBooks, withdrawnBooks } from '../../../platform/db/tables/household';
import { libraries } from '../../../platform/db/tables/sync';
import { findJoinedLibraries } from '../../sync/joinedLibraries';
import { lockLibrary } from '../../sync/storeWrite';
import { hideCarriedBooks, indexHiddenBooks } from './hiddenBooks';
import { forgetWithdrawnBooks, keepBooksWorkedIn } from './lateWork';
import { mirrorWrite } from './mirrorWrite';
import { finishSettling, resumeSettling, UNSETTLED } from './settling';
import { refreshRosters, settleRoster } from './shownRecords';

const JOB_INTERVAL_MS = 5000;
/** For how long a request waits for its libraries to settle. A job does the rest. */
const TURN_MS = 8000;

/** Adds the library of a reader who lives alone to a household's. */
export async function joinLibraries(
  tx: Queries,
  householdId: string,
  readerId: string,
  { clock, modules }: TransactionContext,
): Promise<void> {
  const last = (await findJoinedLibraries(tx, householdId)).at(-1)?.library;
  if (last) await lockLibrary(tx, last.readerId);
  await lockLibrary(tx, readerId);
  const householdRank = (last?.householdRank ?? 0) + 1;
  await tx
    .update(libraries)
    .set({ householdId, householdRank })
    .where(eq(libraries.readerId, readerId));
  await tx
    .update(libraries)
    .set({ settling: UNSETTLED })
    .where(eq(libraries.householdId, householdId));
  await settleRoster(tx, readerId, clock.now(), modules);
}

/** From here on nothing passes between the reader and the others. */
export async function partLibraries(
  tx: Queries,
  readerId: string,
  { clock, modules }: TransactionContext,
): Promise<void> {
  const { householdId } = await lockLibrary(tx, readerId);
  if (householdId === null) return;
  const everyone = (await findJoinedLibraries(tx, householdId)).map(({ reader }) => reader.id);
  const staying = everyone.filter((id) => id !== readerId);
  await tx
    .update(libraries)
    .set({ settling: UNSETTLED })
    .where(eq(libraries.householdId, householdId));
  await tx
    .update(libraries)
    .set({ householdId: null, householdRank: null })
    .where(inArray(libraries.readerId, staying.length > 1 ? [readerId] : everyone));
  for (const id of [readerId, ...staying.slice(0, 1)])
    await settleRoster(tx, id, clock.now(), modules);
}

/** Finishes a joining or parting of this reader's. A pull and a job do so too. */
export async function settleLibraries(context: ServerContext, readerId: string): Promise<void> {
  await finishSettling(context, readerId, performance.now() + TURN_MS);
}

export const mirroringModule: ServerModule = {
  jobs: [
    { name: 'resume-settling', everyMs: JOB_INTERVAL_MS, run: resumeSettling },
    { name: 'refresh-housemates', everyMs: JOB_INTERVAL_MS, run: refreshRosters },
    forgetWithdrawnBooks,
  ],
  beforeLateChanges: keepBooksWorkedIn,
  async afterWrite(tx, write, modules) {
    await indexHiddenBooks(tx, write);
    await mirrorWrite(tx, write, modules);
  },
  async beforePull(context, { readerId, householdId, settling }) {
    // However the libraries were parted, what may no longer be seen leaves with this pull.
    if (settling !== null) await settleLibraries(context, readerId);
    if (householdId !== null) await refreshRosters(context, eq(libraries.householdId, householdId));
  },
  bulkRows: [deleteBatchBy(withdrawnBooks.readerId), deleteBatchBy(hiddenBooks.readerId)],
  carriedTables: {
    hidden_books: { references: { reader_id: 'readers' }, ownerColumn: 'reader_id' },
  },
  afterRestore: hideCarriedBooks,
};
